import type { Translation } from '../catalogue'

export const settings: Translation<'settings'> = {
  title: 'Réglages',
  account: 'Compte',
  locale: {
    title: 'Langue de l’application',
    notLoaded: 'Cette langue n’a pas pu être chargée. Réessayez au retour de la connexion.',
  },
  notifications: {
    title: 'Mes notifications',
    hint: 'Les nouvelles de votre compte et de vos tandems vous parviennent toujours. Les messages non lus restent indiqués sur les onglets.',
    messages: 'Nouveaux messages',
    calls: 'Appels manqués',
    support: 'Réponses de la coordination',
    events: 'Modification de mes événements',
    sheets: 'Décisions sur mes fiches',
  },
  password: {
    title: 'Changer de mot de passe',
    hint: 'Vos autres appareils seront déconnectés.',
    current: 'Mot de passe actuel',
    new: 'Nouveau mot de passe',
    submit: 'Enregistrer le mot de passe',
    changed: 'Votre mot de passe est modifié.',
  },
  tandems: {
    title: 'Tandems',
    end: 'Terminer le tandem',
    endWith: 'Terminer le tandem avec {{name}}',
    endTitle: 'Mettre fin à votre tandem avec {{name}} ?',
    endMessage:
      'Votre binôme et vous pourrez encore lire le chat, mais plus écrire ni appeler. Votre binôme saura seulement que le tandem est terminé. Vous pourrez ensuite en chercher un autre.',
    note: 'Que s’est-il passé ? (facultatif)',
    noteHint: 'Seule la coordination le verra.',
    ended: 'Le tandem est terminé.',
  },
  deletion: {
    title: 'Supprimer le compte',
    question: 'Supprimer votre compte ?',
    removed:
      'Votre profil, votre vocabulaire, votre journal, vos fiches et vos échanges avec la coordination seront supprimés, et vos tandems prendront fin. Cette action est irréversible.',
    kept: 'Vos binômes conserveront vos messages, signés « Compte supprimé ». Les signalements, blocages et suspensions resteront connus en cas de réinscription.',
    password: 'Votre mot de passe',
    submit: 'Supprimer définitivement',
    done: 'Votre compte est supprimé.',
  },
}
