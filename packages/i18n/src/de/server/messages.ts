import type { Translation } from '../../catalogue'

export const messageRefusals: Translation<'messageRefusals'> = {
  oneCard: 'Eine Nachricht kann nur ein Arbeitsblatt, eine Datei oder ein Treffen enthalten.',
  noOriginal: 'Die zitierte Nachricht steht nicht in diesem Chat.',
  sheetsOnly: 'Im Chat lässt sich nur ein Arbeitsblatt anhängen.',
}
