import type { Translation } from '../../catalogue'

export const programmeDrafts: Translation<'programmeDrafts'> = {
  pause: {
    possible: 'Vous pouvez bien sûr faire une pause. Votre compte reste tel quel, avec tout son contenu.',
    tandem:
      'Inutile de mettre fin à quoi que ce soit. Dites simplement à {{partners, list}} quand vous pensez revenir, pour que votre silence n’inquiète pas.',
    promise:
      'Je mets en pause votre recherche de binôme en {{languages, language, list}}, pour qu’aucun tandem ne commence en votre absence. Vous pourrez la relancer dans « $t(navigation.home) ».',
    paused:
      'Votre recherche de binôme est en pause : aucun tandem ne commencera en votre absence. Vous pourrez la relancer dans « $t(navigation.home) ».',
    closing: 'Bonne continuation d’ici là !',
  },
  leaving: {
    possible: 'Merci de me prévenir. Vous pouvez quitter le programme à tout moment, sans avoir à vous justifier.',
    tandem:
      'Si vous le souhaitez, dites d’abord au revoir à {{partners, list}}, car le chat se ferme à la fin d’un tandem. Choisissez ensuite « $t(settings.tandems.end) » dans « $t(navigation.me) », « $t(settings.title) », ou dites-le-moi et je m’en chargerai.',
    promise: 'J’arrête votre recherche de binôme, pour qu’aucun nouveau tandem ne commence.',
    idle: 'Vous n’avez pas de tandem et nous n’en cherchons pas : vous n’avez donc rien d’autre à faire.',
    account:
      'Vous pouvez garder votre compte pour plus tard, ou l’effacer définitivement avec « $t(settings.deletion.title) », dans « $t(settings.title) ».',
    closing: 'Bonne continuation !',
  },
  credit: {
    rule: 'Voici ce que prévoit notre université en matière de crédits pour le tandem : {{rule}}',
    record:
      'L’application compte vos heures avec {{partner}} et les affiche sur son profil. Les appels dans l’application comptent, ainsi que les rencontres fixées avec « $t(meetings.propose) » et confirmées ensuite des deux côtés.',
    question: 'Cela répond-il à votre question, ou vous faut-il autre chose de notre part ?',
  },
  technical: {
    sorry: 'Je regrette que l’application vous pose problème.',
    fix: {
      call: 'Pour les appels, vérifiez que la caméra et le micro sont autorisés dans les réglages du navigateur ou du téléphone, et fermez les autres applications qui les utilisent. S’il n’y a toujours ni image ni son, essayez un autre réseau, ou ouvrez Tandem des deux côtés dans un navigateur récent. Les messages fonctionnent en attendant.',
      sign_in:
        'Vous pouvez changer de mot de passe dans « $t(navigation.me) », puis « $t(settings.title) ». Si vous l’avez oublié, choisissez « $t(auth.forgot) » au moment de vous connecter, avec votre adresse universitaire. Ne communiquez jamais votre mot de passe, pas même à moi.',
      notifications:
        'Ouvrez « $t(navigation.me) », puis « $t(settings.title) », et vérifiez quelles notifications sont activées. Dans tous les cas, les messages non lus s’affichent sur les onglets quand vous ouvrez l’application.',
      messages:
        'Un message marqué « $t(conversation.delivery.queued) » est conservé sur votre appareil et partira dès que vous aurez une connexion. Essayez un autre réseau, puis fermez et rouvrez l’application. Ne vous déconnectez pas : cela efface tout ce qui n’a pas été envoyé.',
      other:
        'Vérifiez votre connexion, puis fermez et rouvrez l’application, ou rechargez la page. Ne vous déconnectez pas : cela efface tout ce qui n’a pas été envoyé.',
    },
    question: 'Si cela ne suffit pas, pouvez-vous m’indiquer votre appareil et ce qui s’affiche exactement ?',
  },
  privacy: {
    chat: 'La coordination ne peut lire ni vos chats, ni votre vocabulaire, ni votre journal. Nous voyons seulement le nombre et la date de vos échanges, ainsi que les messages joints à un signalement. L’application n’enregistre jamais les appels.',
    profile:
      'Un binôme voit votre nom, votre université et votre profil, mais jamais votre adresse e-mail, votre journal ni nos échanges ici.',
    storage:
      'Vos données sont conservées sur le serveur du programme, auquel seules les personnes qui l’administrent ont un accès direct. L’application ne contient ni publicité ni traceur.',
    deletion:
      'Vous pouvez effacer vos données dans « $t(navigation.me) », « $t(settings.title) », avec « $t(settings.deletion.title) ». Cela supprime votre profil, votre vocabulaire, votre journal et nos échanges ici. Vos messages restent chez votre binôme, sans votre nom, et les signalements et blocages sont conservés.',
    download: 'Au même endroit, « $t(account.download.title) » vous en donne une copie.',
    question: 'Souhaitez-vous savoir autre chose sur vos données ?',
  },
  thanks: {
    welcome: 'Avec plaisir, et merci pour votre message !',
    enjoy: 'Je vous souhaite de beaux échanges en {{language, language}} avec {{partner}}.',
    closing: 'N’hésitez pas à m’écrire ici en cas de besoin.',
  },
  safety: {
    opening:
      'Merci de m’en avoir parlé, vous avez bien fait. Je prends cela très au sérieux. Personne n’a à accepter un comportement qui met mal à l’aise ou en danger, et ce n’est pas votre faute.',
    danger:
      'En cas de danger immédiat, appelez d’abord les services d’urgence. Voici le contact d’urgence de l’université : {{contact}}',
    report:
      'S’il s’agit d’un binôme, rien ne vous oblige à lui répondre ni à revoir cette personne. Sur son profil, « $t(reports.block.action) » coupe aussitôt tout contact dans l’application. Avec « $t(reports.action) », vous pouvez nous montrer des messages, que nous ne pouvons pas lire autrement. Cette personne n’est pas informée du signalement.',
    evidence:
      'Rien ne vous oblige à répondre à cette personne ni à la rencontrer. Conservez les messages que vous avez reçus.',
    question:
      'Êtes-vous en sécurité en ce moment ? Dites-moi seulement ce que vous voulez bien partager, et nous déciderons ensemble de la suite.',
    seen: 'J’ai bien vu que c’est urgent, et je suis là pour vous aider.',
    whatHappened: 'Êtes-vous en sécurité en ce moment ? Dites-moi ce dont vous avez besoin en premier.',
  },
  wellbeing: {
    opening:
      'Merci de m’en avoir parlé, vous avez bien fait d’écrire. Je comprends que la période est très difficile, et vous n’avez pas à y faire face sans soutien.',
    counselling: 'À l’université, vous pouvez parler à une personne formée pour vous aider : {{contact}}',
    danger:
      'Si cela ne peut pas attendre, ou s’il y a un danger pour vous ou pour quelqu’un d’autre, appelez tout de suite les services d’urgence. Voici notre contact d’urgence : {{contact}}',
    question:
      'Le tandem peut attendre aussi longtemps qu’il le faudra. Y a-t-il une personne de confiance à qui vous pourriez parler aujourd’hui ? Je peux aussi vous aider à prendre un premier contact.',
  },
}
