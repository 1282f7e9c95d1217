import type { Translation } from '../catalogue'

export const notifications: Translation<'notifications'> = {
  markAllRead: 'Tout marquer comme lu',
  unread: 'Nouveau',
  empty: 'Rien de nouveau',
  emptyHint: 'Ce qui demande votre attention apparaîtra ici.',
  yourPartner: 'votre binôme',
  new_message: 'Nouveau message {{name, de}}',
  missed_call: 'Appel manqué {{name, de}}',
  tandem_started: 'Votre tandem est formé ! Dites bonjour à {{name}}',
  tandem_ended: 'Votre tandem avec {{name}} est terminé',
  support_reply: 'La coordination vous a écrit',
  application_decided: {
    active: 'Votre compte est validé',
    rejected: 'Votre candidature n’a pas été retenue',
    suspended: 'Votre compte a été suspendu',
    reinstated: 'Votre suspension a été levée',
  },
  event_cancelled: 'L’événement « {{title}} » est annulé',
  event_changed: 'L’événement « {{title}} » change d’horaire ou de lieu',
  sheet_approved: 'Votre fiche « {{title}} » est validée',
  sheet_rejected: 'Votre fiche « {{title}} » n’a pas été validée',
  report_closed: 'La coordination a clos votre signalement',
  report_step: {
    review: 'Une université partenaire examine un signalement',
    contact_reporter: 'Une université partenaire a écrit à la personne à l’origine d’un signalement',
    contact_reported: 'Une université partenaire a écrit à une personne signalée',
    note: 'Une université partenaire a ajouté une note à un signalement',
    end_tandem: 'Une université partenaire a mis fin à un tandem signalé',
    own_measure: 'Une université partenaire a pris une mesure envers son membre signalé',
    resolve: 'Une université partenaire a clos un signalement',
    reopen: 'Une université partenaire a rouvert un signalement',
  },
  report_filed: 'Un membre a fait un signalement',
  report_escalated: 'Une université partenaire vous a transmis un signalement',
}

export const mailChoices: Translation<'mailChoices'> = {
  title: 'E-mails',
  category: {
    application: 'Décisions sur mon compte',
    tandems: 'Début ou fin d’un tandem',
    messages: 'Messages non lus',
    calls: 'Appels restés sans suite',
    meetings: 'Un rappel la veille d’une rencontre',
    support: 'Réponses non lues dans Conseil',
    events: 'Événement modifié ou annulé',
    reports: 'Nouveaux signalements et notes des universités partenaires',
    urgent: 'Demandes urgentes dans Conseil',
    digest: 'Chaque matin, un résumé de ce qui m’attend',
  },
  hint: {
    learner:
      'Ils sont envoyés à {{email}}, après 15 minutes pour les messages, les appels et les réponses. Désactiver une notification désactive aussi son e-mail.',
    coordinator: 'Ils sont envoyés à {{email}} et ne citent jamais un message ni un signalement.',
  },
}

export const mailStatus: Translation<'mailStatus'> = {
  title: 'Des e-mails ne partent pas',
  failing:
    'Le premier échec date du {{since, day}} à {{since, time}}, et Tandem continue d’essayer. Si cela dure, prévenez la personne qui gère votre serveur.',
  waiting_one: '{{count}} e-mail destiné à votre université est en attente.',
  waiting_other: '{{count, number}} e-mails destinés à votre université sont en attente.',
  refused:
    'Le serveur de messagerie a refusé le dernier e-mail destiné à {{names, list}}. L’information n’est visible que dans l’application.',
  others_one: '{{count}} autre personne',
  others_other: '{{count, number}} autres personnes',
}
