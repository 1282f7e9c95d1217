import type { Translation } from '../catalogue'

export const urgent: Translation<'urgent'> = {
  learner: {
    action: 'Es ist dringend',
    message: 'Es ist dringend.',
    title: 'Dringende Hilfe',
    told: 'Die Koordination ist benachrichtigt',
    toldHint:
      'Vielleicht sieht sie es nicht sofort, vor allem außerhalb der Bürozeiten. Wenn du kannst, schreib ihr, was passiert ist.',
    notTold: 'Die Koordination ist noch nicht benachrichtigt',
    queuedHint: 'Lass die App geöffnet. Die Nachricht geht raus, sobald eine Verbindung besteht.',
    helpNow: 'Wenn es nicht warten kann',
    contact: 'Notfallkontakt deiner Hochschule',
    call: '{{phone}} anrufen',
  },
  mark: 'Dringend',
  by: {
    learner: 'Von der Person als dringend markiert',
    wording: 'Wegen des Wortlauts als dringend markiert',
  },
  clear: 'Markierung entfernen',
  cleared: 'Die Markierung ist entfernt',
  threads: 'Dringende Gespräche',
  othersToo: 'Auch eine Nachricht ohne Markierung kann dringend sein.',
  notice: 'Ein Beratungsgespräch wurde als dringend markiert',
}
