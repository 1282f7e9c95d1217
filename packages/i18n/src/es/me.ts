import type { Translation } from '../catalogue'

export const me: Translation<'me'> = {
  setLevel: 'Indica tu nivel',
  addBio: 'Cuenta algo sobre ti para que tu pareja de tándem tenga de qué preguntarte.',
}
