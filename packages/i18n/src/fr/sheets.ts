import type { Translation } from '../catalogue'

export const sheets: Translation<'sheets'> = {
  title: 'Fiches d’activité',
  one: 'Fiche d’activité',
  create: 'Créer une fiche',
  continueDraft: 'Reprendre le brouillon',
  views: { label: 'Fiches à afficher', all: 'Parcourir', mine: 'Mes fiches' },
  fields: {
    title: 'Titre',
    language: 'Langue',
    level: 'Niveau',
    skill: 'Compétence',
    skills: 'Compétences',
    body: 'Consignes',
    bodyPlaceholder: 'De quoi le tandem a-t-il besoin, et que fait-il, étape par étape ?',
  },
  filters: { anyLevel: 'Tous niveaux', anySkill: 'Toutes compétences', clear: 'Voir toutes les fiches' },
  byline: 'Par {{authorName}}, {{universityName}}',
  status: { pending: 'En relecture', approved: 'Validée', rejected: 'Non validée' },
  empty: {
    all: {
      title: 'Aucune fiche pour l’instant',
      message: 'Une activité a bien fonctionné dans votre tandem ? Rédigez la première fiche.',
    },
    filtered: {
      title: 'Aucune fiche ne correspond à ces filtres',
      message: 'Retirez des filtres, ou rédigez cette fiche vous-même.',
    },
    mine: {
      title: 'Vous n’avez rédigé aucune fiche',
      message: 'Partagez une activité qui a bien fonctionné dans votre tandem.',
    },
  },
  gone: {
    title: 'Cette fiche n’est plus disponible',
    message: 'Elle a été supprimée ou retirée, ou bien elle a été modifiée et repasse en relecture.',
  },
  pendingNote: 'Elle n’est visible que par vous et la coordination. Vous recevrez une notification après sa relecture.',
  rejectedNote: 'Modifiez-la pour la soumettre à nouveau.',
  editor: {
    editTitle: 'Modifier la fiche',
    submit: 'Envoyer en relecture',
    sent: 'Envoyée à la coordination',
    newNote:
      'La coordination la relit d’abord. Les membres de toutes les universités la verront ensuite, avec votre nom.',
    approvedNote: 'Si vous la modifiez, elle sera masquée jusqu’à ce que la coordination la valide à nouveau.',
    draftKept: 'Votre brouillon est conservé sur cet appareil.',
    discard: 'Supprimer le brouillon',
  },
  remove: {
    title: 'Supprimer « {{title}} » ?',
    message: 'Elle disparaîtra pour tout le monde. Cette action est irréversible.',
    done: 'Fiche supprimée',
  },
}
