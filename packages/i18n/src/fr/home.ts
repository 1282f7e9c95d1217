import type { Translation } from '../catalogue'

export const home: Translation<'home'> = {
  greeting: 'Bonjour, {{name}}',
  awaiting: {
    pending: {
      status: 'En cours de validation',
      title: 'Candidature bien reçue',
      message: 'La coordination ({{university}}) l’examinera bientôt. La réponse s’affichera ici.',
    },
    queued: {
      status: 'Sur liste d’attente',
      title: 'Nous cherchons votre binôme',
      message: 'Vous recevrez une notification dès que la coordination aura confirmé un tandem.',
    },
    paused: {
      status: 'Recherche en pause',
      title: 'Quand vous voulez',
      message: 'Activez la recherche ci-dessous dès que vous souhaitez un binôme.',
    },
    steps: { approval: 'Validation', search: 'Recherche', meet: 'Rencontre' },
    progress: 'Étape {{number}} sur 3 : {{step}}',
  },
  seat: {
    lookingIn: 'Chercher un binôme en {{language, language}}',
    waiting: 'Lancée {{ago}}',
    afterApproval: 'Commencera après la validation',
    paused: 'En pause',
    ended: 'Votre tandem en {{language, language}} est terminé. Souhaitez-vous un nouveau binôme ?',
    lookAgain: 'Relancer',
    notNow: 'Plus tard',
  },
  preferences: {
    title: 'Modifier mes préférences',
    slots_one: '{{count}} créneau',
    slots_other: '{{count}} créneaux',
  },
  tandem: {
    matched: 'Tandem formé',
    youLearn: 'Vous apprenez',
    youTeach: 'Vous enseignez',
    message: 'Écrire',
    profileOf: 'Profil {{name, de}}',
  },
  stopped: {
    rejected: 'Votre candidature n’a pas été retenue',
    suspended: 'Votre compte est suspendu',
    reason: 'Motif indiqué par la coordination',
    next: 'Si vous pensez qu’il s’agit d’une erreur, écrivez à la coordination, ici ou à {{email}}.',
    write: 'Écrire à la coordination',
  },
  links: {
    title: 'Accès rapide',
    sheets: { title: 'Fiches d’activité', hint: 'Des idées pour votre prochaine rencontre' },
    vocabulary: { title: 'Vocabulaire', hint: 'Les mots que vous avez notés' },
    journal: { title: 'Journal', hint: 'Ce que vous avez travaillé, et votre bilan' },
  },
  learn: {
    title: 'Entre deux conversations',
    message:
      'Choisissez un sujet avant la rencontre, gardez les mots nouveaux et notez ce que vous essaierez la prochaine fois.',
  },
}
