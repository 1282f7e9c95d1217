import type { Translation } from '../catalogue'

export const me: Translation<'me'> = {
  setLevel: 'Set your level',
  addBio: 'Add a few words about yourself, so that your partner has something to ask about.',
}
