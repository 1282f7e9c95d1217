import type { Translation } from '../catalogue'

export const me: Translation<'me'> = {
  setLevel: 'Indiquer mon niveau',
  addBio: 'Présentez-vous en quelques mots : votre binôme aura de quoi engager la conversation.',
}
