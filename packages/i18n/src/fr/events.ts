import type { Translation } from '../catalogue'

export const events: Translation<'events'> = {
  title: 'Événements',
  one: 'Événement',
  next: 'Prochain événement',
  all: 'Tout voir',
  online: 'En ligne',
  inPerson: 'Sur place',
  organiserTime: '{{time}} à {{place}}',
  ownTime: '{{time}} chez vous',
  organisedBy: 'Organisation : {{name}}',
  about: 'Présentation',
  placesLeft_one: '{{count}} place restante',
  placesLeft_other: '{{count}} places restantes',
  placesTaken_one: 'Places prises : {{taken}} sur {{count}}',
  placesTaken_other: 'Places prises : {{taken}} sur {{count}}',
  tag: { registered: 'Place réservée', full: 'Complet', cancelled: 'Annulé', started: 'Commencé', over: 'Terminé' },
  empty: {
    title: 'Aucun événement à venir',
    message:
      'Les événements de votre université apparaissent ici, ainsi que ceux que ses partenaires proposent en ligne.',
    suggest: 'En suggérer un à la coordination',
  },
  wayInLater: 'Inscrivez-vous pour savoir comment participer.',
  wayInMissing: 'Les modalités d’accès ne sont pas encore annoncées.',
  cancelledNotice: 'Cet événement est annulé.',
  register: 'S’inscrire',
  registered: 'Votre place est réservée',
  fullHint: 'Une place se libère en cas de désistement.',
  cancelRegistration: 'Se désinscrire',
  registrationCancelled: 'Votre inscription est annulée',
  giveUp: {
    title: 'Libérer votre place ?',
    message: 'L’événement est complet : vous risquez de ne pas la retrouver.',
    confirm: 'La libérer',
    keep: 'Garder ma place',
  },
}
