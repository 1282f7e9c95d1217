import type { Translation } from '../catalogue'

export const partner: Translation<'partner'> = {
  title: 'Votre binôme',
  ended: 'Ce tandem est terminé',
  endedHint: 'Vous pouvez toujours lire votre chat.',
  blockedHint: 'Vous avez bloqué ce binôme. Vous pouvez toujours lire votre chat et le signaler.',
  message: 'Écrire',
  readChat: 'Lire le chat',
  since: 'En tandem depuis le {{date}}',
  languages: 'Langues',
  native: 'Langue maternelle',
  interests: 'Centres d’intérêt',
  sharedInterests: 'En commun : {{names}}',
  noInterests: 'Aucun pour l’instant : voilà une bonne première question.',
  goals: 'Souhaite travailler',
  time: {
    title: 'Vos créneaux communs',
    zone: 'Heure locale ({{zone}})',
    range: '{{day}} {{from}}–{{to}}',
    none: 'Vous n’avez aucun créneau en commun. Vous pouvez vous écrire à toute heure, ou convenir ensemble d’un horaire.',
    unknownZone: 'Cet appareil ne peut pas convertir vos fuseaux horaires. Convenez ensemble d’un horaire.',
  },
}
