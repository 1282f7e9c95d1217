import type { Translation } from '../catalogue'

export const messages: Translation<'messages'> = {
  reply: {
    action: 'Répondre',
    remove: 'Retirer la citation',
    open: 'Aller au message cité. {{author}} : {{text}}',
  },
  cancel: {
    action: 'Annuler l’envoi',
    tooLate: 'Ce message était déjà parti : il peut encore arriver.',
  },
  search: {
    title: 'Rechercher dans le chat',
    field: 'Mots à chercher',
    hint: 'Saisissez un mot, même incomplet. Les majuscules et les accents sont ignorés.',
    none: 'Aucun message ne contient ces mots',
    noneHint: 'Essayez avec moins de mots, ou une partie d’un mot.',
  },
  newer: {
    load: 'Charger les messages suivants',
    offline: 'Les messages suivants se chargeront au retour de la connexion.',
  },
  sheet: {
    choose: 'Envoyer une fiche d’activité',
    sendTo: 'Envoyer à {{name}}',
    sendToPartner: 'Envoyer à un binôme',
    none: 'Pas encore de fiche en {{language, language}}',
  },
}
