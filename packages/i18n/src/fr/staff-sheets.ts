import type { Translation } from '../catalogue'

export const staffSheets: Translation<'staffSheets'> = {
  statuses: 'Statut',
  status: { pending: 'À relire', approved: 'Validée', rejected: 'Refusée' },
  waiting: 'Fiches à relire',
  waitingHint: 'Rédigées par vos membres',
  sent: '{{authorName}} · {{when}}',
  empty: {
    pending: 'Rien à relire',
    approved: 'Aucune fiche validée',
    rejected: 'Aucune fiche refusée',
  },
  emptyHint: 'Les fiches rédigées par vos membres arrivent d’abord ici.',
  placeholder: 'Choisissez une fiche',
  placeholderHint: 'Une fois validée, elle est accessible aux membres de toutes les universités.',
  changed: 'Cette fiche a été modifiée depuis que vous l’avez ouverte.',
  readAgain: 'Lire la nouvelle version',
  reason: 'Motif',
  reasonHint: 'La personne qui a rédigé la fiche le lira, et pourra la modifier puis la renvoyer.',
  reasonFor: { reject: 'Refuser « {{title}} » ?', withdraw: 'Retirer « {{title}} » ?' },
  verdict: { approve: 'Valider', reject: 'Refuser', withdraw: 'Retirer', restore: 'Valider finalement' },
  done: {
    approve: 'Fiche validée',
    reject: 'Fiche refusée',
    withdraw: 'Fiche retirée',
    restore: 'Fiche validée',
  },
}
