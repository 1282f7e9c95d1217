import type { Translation } from '../../catalogue'

export const drafts: Translation<'drafts'> = {
  greeting: 'Hallo {{name}}!',
  today: 'heute',
  yesterday: 'gestern',
  daysAgo_one: 'vor {{count}} Tag',
  daysAgo_other: 'vor {{count}} Tagen',
  time: '{{day, weekday}} zwischen {{from}} und {{to}} Uhr',
  bothFree: 'Ihr habt beide am {{time}} Zeit.',
  bothFreeOnOwnClock: 'Ihr habt beide am {{time}} Zeit (deine Ortszeit).',
  tryIt: 'Möchtest du das beim nächsten Mal ausprobieren?',
  values: {
    languages: '{{languages, language, list}}',
    skills: '{{skills, noun, list}}',
    interests: '{{interests, interest, list}}',
  },
  search: {
    pending: 'Wir suchen eine Tandemperson für dich, sobald du zugelassen bist.',
    open: 'Wir suchen deine Tandemperson für {{language, language}}, und die App meldet sich, sobald wir jemanden gefunden haben.',
    paused:
      'Deine Suche nach einer Tandemperson für {{language, language}} ist pausiert. Unter „$t(navigation.home)“ kannst du sie einschalten.',
  },
  noTandem: {
    seen: 'Allerdings sehe ich in deinem Profil kein Tandem für {{language, language}}.',
    question: 'Meinst du jemanden, den du außerhalb der App kennengelernt hast, oder fragst du für später?',
    ended:
      'Dein Tandem für {{language, language}} ist {{when}} zu Ende gegangen. Du kannst den Chat noch lesen, aber nichts mehr schreiben.',
  },
  stopped: {
    rejected: 'Du wurdest nicht zugelassen, deshalb suchen wir keine Tandemperson für dich.',
    suspended: 'Dein Konto ist zurzeit gesperrt. Deshalb hast du kein Tandem, und wir suchen auch keines.',
    reason: 'Den Grund kannst du unter „$t(navigation.home)“ nachlesen.',
    question: 'Hältst du das für einen Irrtum, oder hat sich etwas geändert?',
  },
  subjects: {
    music: 'Musik',
    travel: 'Reisen',
    films: 'Filme',
    cooking: 'das Kochen',
    sport: 'Sport',
    reading: 'Bücher',
    games: 'Spiele',
    hiking: 'das Wandern',
    art: 'Kunst',
    photography: 'Fotografie',
    history: 'Geschichte',
    science: 'Wissenschaft',
    politics: 'Politik',
    dance: 'das Tanzen',
    fashion: 'Mode',
    animals: 'Tiere',
    theatre: 'Theater',
    volunteering: 'ehrenamtliche Arbeit',
    coding: 'das Programmieren',
    cycling: 'das Radfahren',
    student_life: 'das Studium',
  },
}
