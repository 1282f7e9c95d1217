import type { Translation } from '../catalogue'

export const reports: Translation<'reports'> = {
  action: 'Signaler',
  actionOn: 'Signaler {{name}}',
  thisMessage: 'Signaler ce message',
  reasons: {
    harassment: 'Harcèlement',
    inappropriate_content: 'Contenu inapproprié',
    no_show: 'Absence',
    other: 'Autre motif',
  },
  reasonHints: {
    harassment: 'Menaces, insultes ou attentions non désirées',
    inappropriate_content: 'À caractère sexuel, haineux ou violent',
    no_show: 'Rendez-vous convenu, mais manqué',
    other: 'Tout ce qui vous inquiète',
  },
  status: { open: 'Ouvert', in_review: 'En examen', escalated: 'Transmis', resolved: 'Clos' },
  statusHints: {
    open: 'La coordination a été prévenue.',
    in_review: 'La coordination l’examine.',
    escalated: 'Il est entre les mains de la coordination de vos deux universités.',
    resolved: 'La coordination l’a clos. Si un problème persiste, écrivez-lui dans Conseil.',
  },
  form: {
    privacy:
      '{{name}} n’en saura rien et ne verra jamais ce signalement. Seule la coordination de votre université le lira.',
    privacyAcross:
      '{{name}} n’en saura rien et ne verra jamais ce signalement. Seule la coordination de vos deux universités le lira.',
    emergency: 'En cas de danger immédiat, appelez d’abord les secours.',
    reason: 'Motif',
    description: 'Que s’est-il passé ?',
    send: 'Envoyer',
  },
  messages: {
    title: 'Messages (facultatif)',
    hint: 'La coordination ne peut pas lire votre chat. Elle ne voit que les messages que vous joignez.',
    choose: 'Joindre des messages',
    done_zero: 'Terminé',
    done_one: 'Joindre {{count}} message',
    done_other: 'Joindre {{count}} messages',
    count_one: '{{count}} message joint',
    count_other: '{{count}} messages joints',
    none: 'Ce chat ne contient aucun message',
    you: 'Vous',
    byline: '{{name}} · {{time}}',
    spoken: '{{name}} : {{text}}',
    remove: 'Retirer « {{text}} »',
  },
  sent: {
    title: 'Votre signalement a été envoyé',
    next: 'Toute réponse vous parviendra dans Conseil.',
    follow: 'Voir mes signalements',
  },
  block: {
    offer: 'Voulez-vous aussi bloquer {{name}} ?',
    action: 'Bloquer ce binôme',
    title: 'Bloquer {{name}} ?',
    effect:
      'Tout tandem entre vous prend fin, aucun autre ne vous réunira et vos fiches respectives vous seront masquées. Cette personne n’est pas informée du blocage.',
    final: 'Cette action est irréversible.',
    confirm: 'Bloquer',
    made: 'Vous avez bloqué {{name}}.',
  },
  mine: {
    title: 'Vos signalements',
    about: '{{reason}} · {{date}}',
    empty: 'Vous n’avez fait aucun signalement',
    emptyHint: 'En cas de problème, choisissez Signaler dans le chat ou sur le profil de votre binôme.',
  },
  pointer: {
    message: 'Signalez votre binôme. Cette personne n’en saura rien, et vous pourrez la bloquer.',
    action: 'Signaler un binôme',
    whom: 'Qui voulez-vous signaler ?',
    ended: 'Terminé le {{date}}',
  },
}
