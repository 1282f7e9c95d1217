import type { Translation } from '../../catalogue'

export const messageRefusals: Translation<'messageRefusals'> = {
  oneCard: 'Un message ne peut contenir qu’une fiche, un fichier ou une rencontre.',
  noOriginal: 'Le message cité n’est pas dans cette conversation.',
  sheetsOnly: 'Dans une conversation, on ne peut joindre qu’une fiche d’activité.',
}
