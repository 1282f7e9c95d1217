import type { Translation } from '../catalogue'

export const journal: Translation<'journal'> = {
  title: 'Journal',
  private: 'Personne d’autre ne peut le lire',
  new: 'Nouvelle note',
  edit: 'Modifier la note',
  delete: 'Supprimer la note',
  deleteTitle: 'Supprimer cette note ?',
  none: {
    title: 'Votre journal est vide',
    message: 'Après une conversation, notez ce que vous avez travaillé et ce que vous essaierez la prochaine fois.',
  },
  date: 'Jour',
  body: 'Votre note',
  placeholder: 'De quoi avez-vous parlé ? Qu’avez-vous appris, et qu’essaierez-vous la prochaine fois ?',
  skills: 'Compétences travaillées',
  mood: 'Comment cela s’est-il passé ?',
  moods: { awful: 'Très mal', hard: 'Difficile', okay: 'Moyen', good: 'Bien', great: 'Très bien' },
  draftRestored: 'Voici ce que vous aviez écrit sans l’enregistrer.',
  otherVersion: {
    tag: 'Autre version',
    message:
      'Cette note a été modifiée sur deux appareils : les deux textes ont été conservés. Copiez ce qu’il vous faut dans l’un, puis supprimez l’autre.',
  },
  call: {
    label: 'Appel associé',
    link: 'Associer un appel',
    unlink: 'Dissocier : {{call}}',
    name: 'Appel avec {{name}}, {{when}}',
    unnamed: 'Un appel associé',
    minutes: '{{count}} min',
    none: { title: 'Aucun appel pour l’instant', message: 'Vos appels avec un binôme apparaissent ici.' },
  },
}
