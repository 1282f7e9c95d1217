import type { Translation } from '../catalogue'

export const onboarding: Translation<'onboarding'> = {
  step: 'Schritt {{number}} von {{total}}',
  steps: {
    account: { title: 'Zuerst dein Konto', hint: 'Deine E-Mail-Adresse sieht nur die Koordination.' },
    languages: { title: 'Welche Sprachen?', hint: 'Im Tandem helft ihr euch gegenseitig mit eurer Muttersprache.' },
    goals: { title: 'Was machst du gern?', hint: 'Mit gemeinsamen Interessen fällt das erste Gespräch leicht.' },
    availability: {
      title: 'Wann hast du Zeit?',
      hint: 'Tippe auf einen Tag oder eine Tageszeit, um alles davon zu wählen. Es gilt die Uhrzeit deiner Hochschule.',
    },
    meeting: { title: 'Wie trefft ihr euch?', hint: 'Du kannst das alles später ändern.' },
  },
  fields: {
    displayName: 'Dein Name',
    displayNameHint: 'So sieht ihn deine Tandemperson.',
    preferredName: 'Wie sollen wir dich nennen? (optional)',
    preferredNameHint: 'Steht in Begrüßungen statt deines vollen Namens.',
    emailHint: 'Endet auf {{domains}}',
    nativeLanguages: 'Meine Muttersprache',
    targetLanguages: 'Ich möchte lernen',
    targetHint: 'Du brauchst keine Vorkenntnisse.',
    goals: 'Das möchte ich üben',
    interests: 'Interessen',
    mode: 'Treffen',
    modeHint: {
      both: 'So stehen die Chancen auf ein Tandem am besten.',
      in_person: 'Mit Studierenden deiner Hochschule.',
      online: 'Mit Studierenden von hier oder von einer Partnerhochschule.',
    },
    bio: 'Über dich (optional)',
    bioPlaceholder: 'Was du studierst und worüber du gern sprichst',
  },
  level: {
    title: 'Dein Niveau in {{language, language}}',
    question: 'Wie gut ist dein {{language, language}}?',
    why: 'So finden wir leichter ein Tandem, das zu dir passt. Falsche Antworten gibt es nicht.',
    beginner: 'Ich fange bei null an',
    pick: 'Oder wähle, was auf dich zutrifft',
    save: 'Niveau speichern',
    saved: 'Niveau in {{language, language}} gespeichert: {{level}}',
    canDo: {
      A1: 'Ich kann mich vorstellen und ganz einfache Fragen stellen.',
      A2: 'Ich komme in kurzen Alltagsgesprächen zurecht, etwa beim Einkaufen oder wenn ich nach dem Weg frage.',
      B1: 'Ich kann von meinem Leben und meinen Plänen erzählen und sie einfach begründen.',
      B2: 'Ich kann einem Gespräch in normalem Tempo folgen und meinen Standpunkt vertreten.',
      C1: 'Ich kann über komplexe Themen diskutieren und suche selten nach Worten.',
      C2: 'Ich verstehe fast alles und kann genau ausdrücken, was ich meine.',
    },
  },
  preferences: {
    title: 'Profil und Wünsche',
    about: 'Über dich',
    languages: 'Sprachen',
    goals: 'Ziele und Interessen',
    availability: 'Freie Zeiten',
  },
}
