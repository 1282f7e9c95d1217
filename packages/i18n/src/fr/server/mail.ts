import type { Translation } from '../../catalogue'

export const mail: Translation<'mail'> = {
  footer: 'Tandem Language Exchange, {{university}}. Une question ? Écrivez à {{contactEmail}}.',
  open: {
    app: 'Ouvrir Tandem',
    chat: 'Ouvrir le chat',
    support: 'Ouvrir le fil',
    event: 'Voir l’événement',
    report: 'Ouvrir le signalement',
  },
  application: {
    active: {
      subject: 'Votre candidature est acceptée',
      text: 'Bienvenue ! Nous pouvons maintenant vous chercher un binôme.',
    },
    rejected: {
      subject: 'Votre candidature n’a pas été retenue',
      text: 'Vous pouvez en lire le motif dans l’application et y écrire à la coordination.',
    },
    suspended: {
      subject: 'Votre compte Tandem a été suspendu',
      text: 'Vous pouvez en lire le motif dans l’application et y écrire à la coordination.',
    },
    reinstated: { subject: 'La suspension de votre compte est levée', text: 'Vous pouvez de nouveau utiliser Tandem.' },
  },
  tandemStarted: {
    subject: 'Vous avez un binôme ! Dites bonjour à {{name}}',
    text: '{{name}} est votre binôme pour {{language, language, le}}. Un petit bonjour suffit pour commencer.',
  },
  tandemEnded: {
    subject: 'Votre tandem en {{language, language}} est terminé',
    text: 'Ouvrez l’application pour voir ce que vous pouvez faire maintenant.',
  },
  event: {
    changed: {
      subject: '« {{title}} » change d’horaire ou de lieu',
      text: 'Vous avez réservé une place pour cet événement. Vérifiez qu’il vous convient toujours.',
    },
    cancelled: {
      subject: 'L’événement « {{title}} » est annulé',
      text: 'Vous aviez réservé une place pour cet événement. Il n’aura pas lieu.',
    },
  },
  report: {
    filed: 'Un signalement a été déposé',
    escalated: 'Une université partenaire vous a transmis un signalement',
    note: 'Une université partenaire a ajouté une note à un signalement',
    text: 'Merci d’en prendre connaissance rapidement. Les détails, confidentiels, ne figurent que dans l’application.',
  },
  urgent: {
    subject: 'Une demande urgente vous attend dans Conseil',
    text: 'Merci de la lire dès que possible. Le nom de la personne et son message ne figurent que dans l’application.',
  },
  unread: {
    subject: 'Du nouveau pour vous sur Tandem',
    messages_one: '{{name}} vous a envoyé un message',
    messages_other: '{{name}} vous a envoyé {{count}} messages',
    calls_one: '{{name}} a essayé de vous appeler',
    calls_other: '{{name}} a essayé de vous appeler {{count}} fois',
    support: 'La coordination vous a écrit',
    text: 'Vous pouvez répondre dans l’application. Vous ne recevrez pas d’autre e-mail sur cette conversation avant de l’avoir lue.',
  },
  digest: {
    subject: 'Ce qui vous attend aujourd’hui sur Tandem',
    learners_one: '{{count}} candidature à examiner',
    learners_other: '{{count}} candidatures à examiner',
    support_one: '{{count}} demande de conseil en attente de réponse',
    support_other: '{{count}} demandes de conseil en attente de réponse',
    matching_one: '{{count}} tandem proposé à examiner',
    matching_other: '{{count}} tandems proposés à examiner',
    sheets_one: '{{count}} fiche d’activité à relire',
    sheets_other: '{{count}} fiches d’activité à relire',
  },
  code: {
    confirm_email: {
      subject: 'Confirmez votre adresse e-mail pour Tandem',
      text: 'Saisissez ce code dans l’application pour confirmer votre adresse. Il est valable {{validFor, duration}}.',
    },
    reset_password: {
      subject: 'Réinitialisez votre mot de passe Tandem',
      text: 'Saisissez ce code dans l’application pour choisir un nouveau mot de passe. Il est valable {{validFor, duration}}.',
    },
    warning:
      'Ne communiquez ce code à personne, pas même à la coordination. Si vous ne l’avez pas demandé, ignorez cet e-mail.',
  },
  unsubscribe: {
    link: 'Ne plus recevoir ce type d’e-mail',
    button: 'Me désabonner',
    ask: { title: 'Vous désabonner ?', text: 'Vous ne recevrez alors plus d’e-mails sur {{categories, list}}.' },
    done: { title: 'Désabonnement enregistré', text: 'Vous ne recevrez plus d’e-mails sur {{categories, list}}.' },
    undo: 'Vous pouvez les réactiver dans les réglages de l’application.',
    broken: {
      title: 'Ce lien ne fonctionne pas',
      text: 'Il est incomplet, ou le compte a été supprimé. Vous pouvez aussi choisir vos e-mails dans les réglages de l’application.',
    },
    about: {
      application: 'les décisions concernant votre compte',
      tandems: 'le début et la fin de vos tandems',
      messages: 'les messages non lus',
      calls: 'les appels manqués',
      meetings: 'les rencontres à venir',
      support: 'les réponses de la coordination',
      events: 'les événements modifiés ou annulés',
      reports: 'les signalements',
      urgent: 'les demandes urgentes',
      digest: 'ce qui vous attend chaque matin',
    },
  },
}
