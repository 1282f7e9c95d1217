import type { Translation } from '../catalogue'

export const account: Translation<'account'> = {
  email: {
    title: 'Adresse e-mail',
    unconfirmed: 'Confirmez votre adresse e-mail',
    why: 'La coordination saura que {{email}} est bien à vous, et pourra traiter votre candidature plus vite.',
    whyPending: '{{email}} remplacera votre adresse actuelle dès que vous aurez saisi son code.',
    enter: 'Saisir le code',
    notConfirmed: '{{email}} · Non confirmée',
    how: 'Saisissez le code que nous avons envoyé à {{email}}.',
    hint: 'Pas d’e-mail ? Regardez dans les indésirables, ou demandez un nouveau code.',
    confirm: 'Confirmer l’adresse',
    confirmed: 'L’adresse {{email}} est confirmée.',
    resend: 'Renvoyer un code',
    resent: 'Un nouveau code est en route.',
    current: 'Vous vous connectez avec cette adresse, et vos e-mails y sont envoyés.',
    change: 'Changer d’adresse',
    changeHint:
      'Nous envoyons un code à la nouvelle adresse. Tant que vous ne l’avez pas saisi, vous gardez l’actuelle.',
    newAddress: 'Nouvelle adresse',
    keep: 'Garder l’adresse actuelle',
  },
  sendCode: 'M’envoyer un code',
  reset: {
    byMail: 'Nous pouvons vous envoyer par e-mail un code à usage unique, pour choisir un nouveau mot de passe.',
    byHand:
      'Demandez un code à usage unique à votre centre de langues. La personne qui y administre Tandem l’enverra à votre adresse universitaire.',
    sent: 'Si un compte existe pour {{email}}, un code est en route. Il est valable une heure.',
  },
  claim: {
    title: 'Est-ce votre adresse ?',
    message:
      'Quelqu’un s’est inscrit avec {{email}} sans la confirmer. Si c’était vous, connectez-vous. Sinon, demandez un code : votre inscription remplacera la sienne.',
  },
  privacy: {
    title: 'Vos données',
    stored:
      'Tandem conserve votre profil, vos messages et ce que vous enregistrez jusqu’à la suppression de votre compte. Vos binômes gardent ensuite vos messages, et la coordination les signalements.',
    seen: 'Vos binômes voient votre profil, mais pas votre adresse. La coordination voit votre profil et votre activité, mais ni votre journal ni vos chats, hormis les messages signalés.',
    ask: 'Vous pouvez télécharger ou supprimer vos données dans Réglages. Pour toute question : {{email}}.',
  },
  download: {
    title: 'Télécharger mes données',
    hint: 'Tout ce que vous avez enregistré, en fichier ZIP',
    busy: 'Téléchargement…',
    failed:
      'Vos données n’ont pas pu être téléchargées. Vérifiez la connexion et l’espace libre, puis réessayez plus tard.',
  },
  staff: {
    tag: 'Adresse non confirmée',
    hint: 'Cette personne n’a pas saisi le code qui prouve son adresse : n’importe qui a pu s’inscrire avec. Accepter sa candidature vaut confirmation.',
    leftOut:
      'Candidatures laissées de côté, faute d’adresse confirmée : {{names}}. Vous pouvez les accepter une par une.',
    noneConfirmed: 'Aucune de ces personnes n’a confirmé son adresse. Vous pouvez les accepter une par une.',
  },
  device: {
    title: 'Notifications sur cet appareil',
    offer: 'Recevez des notifications même quand Tandem est en arrière-plan.',
    turnOn: 'Activer',
    decline: 'Non, merci',
    denied: {
      phone:
        'Elles sont désactivées. Autorisez-les pour Tandem dans les réglages du téléphone. Les nouvelles restent visibles dans l’application.',
      web: 'Elles sont bloquées. Appuyez sur l’icône à côté de l’adresse de cette page pour les autoriser. Les nouvelles restent visibles dans l’application.',
    },
    granted: {
      phone:
        'Elles sont activées. Votre téléphone décide quand Tandem peut chercher du nouveau : elles peuvent avoir des heures de retard.',
      web: 'Elles sont activées, tant que Tandem reste ouvert dans un onglet ou une fenêtre.',
    },
  },
}
