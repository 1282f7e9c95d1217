import type { Translation } from '../../catalogue'

export const drafts: Translation<'drafts'> = {
  greeting: 'Bonjour {{name}},',
  today: 'aujourd’hui',
  yesterday: 'hier',
  daysAgo_one: 'il y a {{count}} jour',
  daysAgo_other: 'il y a {{count}} jours',
  time: '{{day, weekday}} entre {{from}} et {{to}}',
  bothFree: 'Vous êtes libres en même temps le {{time}}.',
  bothFreeOnOwnClock: 'Vous êtes libres en même temps le {{time}} (heure de votre université).',
  tryIt: 'Voulez-vous essayer la prochaine fois ?',
  proposeMeeting: 'Pour fixer un horaire, touchez + dans le chat et choisissez « $t(meetings.propose) ».',
  values: {
    languages: '{{languages, language, list}}',
    skills: '{{skills, noun, list}}',
    interests: '{{interests, interest, list}}',
  },
  search: {
    pending: 'Nous chercherons votre binôme dès que votre candidature sera acceptée.',
    open: 'Nous cherchons votre binôme en {{language, language}}, et l’application vous préviendra dès que nous aurons trouvé.',
    paused:
      'Votre recherche de binôme en {{language, language}} est en pause. Vous pouvez la relancer dans « $t(navigation.home) ».',
  },
  noTandem: {
    seen: 'Cela dit, je ne vois pas de tandem en {{language, language}} dans votre profil.',
    question:
      'Parlez-vous d’une personne rencontrée en dehors de l’application, ou est-ce une question pour plus tard ?',
    ended:
      'Votre tandem en {{language, language}} a pris fin {{when}} : vous pouvez toujours lire le chat, mais plus y écrire.',
  },
  stopped: {
    rejected: 'Votre candidature n’a pas été retenue : nous ne cherchons donc pas de binôme pour vous.',
    suspended: 'Votre compte est actuellement suspendu : vous n’avez donc pas de tandem, et nous n’en cherchons pas.',
    reason: 'Vous pouvez en lire le motif dans « $t(navigation.home) ».',
    question: 'Si vous pensez qu’il s’agit d’une erreur, ou si votre situation a changé, pouvez-vous m’en dire plus ?',
  },
  subjects: {
    music: 'la musique',
    travel: 'les voyages',
    films: 'le cinéma',
    cooking: 'la cuisine',
    sport: 'le sport',
    reading: 'les livres',
    games: 'les jeux',
    hiking: 'la randonnée',
    art: 'l’art',
    photography: 'la photographie',
    history: 'l’histoire',
    science: 'les sciences',
    politics: 'la politique',
    dance: 'la danse',
    fashion: 'la mode',
    animals: 'les animaux',
    theatre: 'le théâtre',
    volunteering: 'le bénévolat',
    coding: 'la programmation',
    cycling: 'le vélo',
    student_life: 'la vie étudiante',
  },
}
