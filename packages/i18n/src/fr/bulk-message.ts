import type { Translation } from '../catalogue'

export const bulkMessage: Translation<'bulkMessage'> = {
  write: 'Écrire',
  writeToAll: 'Écrire à tous',
  title_one: 'Écrire à {{count}} membre',
  title_other: 'Écrire à {{count}} membres',
  hint: 'Chaque membre le reçoit dans son propre fil de conseil. Les questions en attente le restent.',
  tag: 'Envoi groupé',
  field: 'Message',
  leftOut_one: '{{count}} membre ne le recevra pas',
  leftOut_other: '{{count}} membres ne le recevront pas',
  why: {
    gaps: 'Aucune valeur pour {{gaps, list}}',
    too_long: 'Trop long une fois complété',
    deleted: 'Compte supprimé',
  },
  showAll: 'Voir tous les noms',
  nobodyLeft: 'Personne ne recevrait ce message. Modifiez-le, ou choisissez d’autres membres.',
  textOf: '{{name}} recevra',
  position: '{{position}} sur {{total}}',
  previous: 'Membre précédent',
  next: 'Membre suivant',
  send_one: 'Envoyer à {{count}} membre',
  send_other: 'Envoyer à {{count}} membres',
  sent_one: 'Envoyé à {{count}} membre',
  sent_other: 'Envoyé à {{count}} membres',
  changedSince: 'Leur situation a changé depuis l’aperçu.',
  interrupted:
    '{{reason}} Certains membres l’ont peut-être déjà reçu. Renvoyez-le d’ici : personne ne le recevra deux fois.',
}
