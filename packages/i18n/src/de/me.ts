import type { Translation } from '../catalogue'

export const me: Translation<'me'> = {
  setLevel: 'Niveau angeben',
  addBio: 'Schreib ein paar Worte über dich, dann hat deine Tandemperson gleich etwas zum Nachfragen.',
}
