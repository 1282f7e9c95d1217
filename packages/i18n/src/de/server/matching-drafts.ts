import type { Translation } from '../../catalogue'

export const matchingDrafts: Translation<'matchingDrafts'> = {
  approval: {
    thanks: 'Schön, dass du bei uns {{languages, language, list}} lernen möchtest!',
    received: 'Deine Anmeldung ist angekommen und muss noch von uns geprüft werden.',
    comesFirst: 'Du hast noch keine Tandemperson, weil die Suche erst beginnt, wenn wir deine Anmeldung geprüft haben.',
    promise: 'Ich sehe sie mir jetzt an, und die App meldet sich, sobald wir entschieden haben.',
    takeTest:
      'Mach bis dahin bitte den Einstufungstest für {{languages, language, list}} und kreuze alle Zeiten an, zu denen du kannst.',
    setLevel:
      'Gib bis dahin bitte dein Niveau in {{languages, language, list}} an und kreuze alle Zeiten an, zu denen du kannst.',
    checkTimes: 'Prüfe bis dahin, ob in deinem Profil alle Zeiten stehen, zu denen du kannst.',
    moreTimes: 'Je mehr es sind, desto leichter finden wir jemanden für dich.',
    question: 'Hast du besondere Wünsche für dein Tandem?',
    approved: 'Du bist zugelassen. Willkommen im Programm!',
    approvedQuestion: 'Siehst du das auch unter „$t(navigation.home)“, oder zeigt dir die App etwas anderes?',
  },
  matched: {
    already:
      'Für {{language, language}} hast du schon eine Tandemperson: {{partner}}. Euer Tandem hat {{when}} begonnen, und unter „$t(navigation.chat)“ könnt ihr euch schreiben.',
    onePerLanguage:
      'Für jede Sprache, die du lernst, kannst du ein Tandem haben. Eine weitere Sprache fügst du unter „$t(navigation.me)“, „$t(onboarding.preferences.title)“ hinzu.',
    question: 'Suchst du jemanden für eine andere Sprache, oder passt dieses Tandem nicht für dich?',
  },
  wait: {
    looking: 'Wir suchen deine Tandemperson für {{language, language}}.',
    long_one: 'Du wartest seit {{count}} Tag auf ein Tandem für {{language, language}}, und das tut mir leid.',
    long_other:
      'Du wartest seit {{count}} Tagen auf ein Tandem für {{language, language}}, und es tut mir leid, dass es so lange dauert.',
    noDate: 'Einen Termin kann ich leider nicht versprechen.',
    fluent:
      'Allerdings könnte eine Person zu dir passen, die fließend {{language, language}} spricht. Das sehe ich mir als Nächstes an.',
    nothingToChange: 'Du musst nichts ändern. Die App meldet sich, sobald du eine Tandemperson hast.',
    timesQuestion: 'Stimmen die freien Zeiten in deinem Profil noch?',
    invite:
      'Wenn du Studierende kennst, die {{language, language}} sprechen, lade sie gern zur Anmeldung ein. Bis dahin kannst du mit den Arbeitsblättern unter „$t(navigation.learn)“ üben.',
    keepWaitingQuestion: 'Möchtest du weiter warten oder noch eine andere Sprache hinzufügen?',
    changes_one:
      'Es gäbe {{count}} mögliche Tandemperson, wenn du in deinem Profil Folgendes ergänzt: {{changes, list}}.',
    changes_other:
      'Es gäbe {{count}} mögliche Tandempersonen, wenn du in deinem Profil Folgendes ergänzt: {{changes, list}}.',
    nativeQuestion: 'Sprichst du {{added, language}} wie eine Muttersprache, oder möchtest du lieber warten?',
    changesQuestion: 'Wäre das für dich möglich, oder möchtest du lieber warten?',
  },
  cause: {
    no_speakers: 'Im Moment können wir dir niemanden mit {{language, language}} als Muttersprache vorschlagen.',
    otherLanguages:
      'Die Personen, die {{language, language}} sprechen und die wir dir vorschlagen könnten, lernen im Moment nicht {{spoken, language, or}}.',
    ownMode:
      'Du hast Treffen vor Ort gewählt, und im Moment haben wir für {{language, language}} niemanden, der auf deinen Campus kommen kann.',
    mode: 'Die Personen, die wir dir für {{language, language}} vorschlagen könnten, möchten sich im Moment nur vor Ort auf ihrem eigenen Campus treffen.',
    low_score:
      'Mit den Personen, die wir dir für {{language, language}} vorschlagen könnten, hast du im Moment zu wenig gemeinsame Zeit.',
    paired_elsewhere:
      'Die Personen, die {{language, language}} sprechen und zu dir passen würden, sind im Moment nicht frei für ein neues Tandem.',
    proposed:
      'Die gute Nachricht: Wir haben eine mögliche Tandemperson gefunden. Das Tandem muss noch bestätigt werden.',
    awaiting_run_one:
      'Die gute Nachricht: Dein Profil passt zu {{count}} Person, die {{language, language}} spricht. Ich sehe mir das in der nächsten Vermittlungsrunde an.',
    awaiting_run_other:
      'Die gute Nachricht: Dein Profil passt zu {{count}} Personen, die {{language, language}} sprechen. Ich sehe mir das in der nächsten Vermittlungsrunde an.',
  },
  change: {
    morning: '{{day, weekday}}vormittag',
    afternoon: '{{day, weekday}}nachmittag',
    evening: '{{day, weekday}}abend',
    add_fluent_language: '{{language, language}} als fließend gesprochene Sprache',
    accept_fluent: 'dass dir auch eine fließend sprechende Tandemperson recht ist',
    native: '{{language, language}} als Muttersprache',
    online: 'Online-Treffen',
    in_person: 'Treffen vor Ort',
  },
  paused: {
    state:
      'Deine Suche nach einer Tandemperson für {{language, language}} ist pausiert, deshalb vermitteln wir dich im Moment nicht.',
    how: 'Wenn du so weit bist, prüfe, ob die freien Zeiten in deinem Profil noch stimmen. Schalte dann die Suche unter „$t(navigation.home)“ ein, oder sag mir Bescheid.',
    question: 'Möchtest du wieder suchen oder vorerst weiter pausieren?',
  },
  ownPartner: {
    welcome: 'Du kannst dein Tandem gern mit einer Person machen, die du schon kennst.',
    conditions: 'Ihr müsst beide zugelassen sein und jeweils die Sprache der anderen Person lernen.',
    how: 'Öffne dann unter „$t(navigation.home)“ den Punkt „$t(ownPartner.title)“, tippe auf „$t(ownPartner.give.make)“ und gib den Code weiter. Die andere Person trägt ihn an derselben Stelle ein, du stimmst zu, und wir bestätigen das Tandem.',
    question: 'Sagst du mir Bescheid, falls etwas nicht klappt?',
    taken: 'Für {{language, language}} kannst du nur ein Tandem haben. Das mit {{partner}} müsste also vorher enden.',
    takenQuestion: 'Möchtest du das, oder geht es um eine andere Sprache?',
  },
  level: {
    unset: 'Du hast dein Niveau in {{language, language}} noch nicht angegeben. Das dauert nur ein paar Minuten.',
    tested:
      'Der Einstufungstest hat für {{language, language}} das Niveau {{level}} ergeben. Das ist nur eine Schätzung, und du kannst sie jederzeit ändern.',
    chosen: 'Du hast für {{language, language}} das Niveau {{level}} gewählt und kannst es jederzeit ändern.',
    withTest:
      'Öffne „$t(navigation.me)“ und tippe auf die Sprache. Dort kannst du den Einstufungstest so oft machen, wie du möchtest, oder die Beschreibung wählen, die zu dir passt.',
    withoutTest:
      'Öffne „$t(navigation.me)“, tippe auf die Sprache und wähle die Beschreibung, die zu dir passt. Für {{language, language}} gibt es in der App keinen Test.',
    purpose:
      'Dein Niveau ist keine Note: Es hilft uns nur, die richtige Tandemperson zu finden und dich gut zu beraten.',
    keepsTandem: 'An deinem Tandem mit {{partner}} ändert ein neues Niveau nichts.',
    question: 'Soll ich dir bei der Wahl helfen?',
    unsetQuestion:
      'Hast du schon einmal {{language, language}} gelernt, oder fängst du bei null an? Beides ist willkommen.',
  },
  beginner: {
    praise: 'Schön, dass du mit {{language, language}} anfängst! Auch ganz ohne Vorkenntnisse bist du hier willkommen.',
    welcome:
      'Auch ganz ohne Vorkenntnisse bist du hier willkommen: Du musst noch kein {{language, language}} können, um ein Tandem zu beginnen.',
    say: 'Du hast noch kein Niveau angegeben. Wenn du bei null anfängst, öffne „$t(navigation.me)“, tippe auf die Sprache und wähle „$t(onboarding.level.beginner)“.',
    together:
      'Bereite vor dem Treffen mit {{partner}} zehn Wörter vor, zum Beispiel rund um {{subject}}. Wechselt euch dann oft ab: fünf Minuten in jeder Sprache.',
    alone: 'Lerne zur Vorbereitung, dich auf {{language, language}} vorzustellen und „Wie sagt man …?“ zu fragen.',
    course: 'Ein Tandem ist kein Unterricht. Bei der Grammatik hilft dir deshalb ein Grundkurs oder ein Lehrbuch.',
    subjectQuestion: 'Mit welchem Thema möchtest du anfangen?',
    courseQuestion: 'Hast du schon einen Kurs oder ein Buch, oder möchtest du eine Empfehlung?',
    higherLevel:
      'In deinem Profil steht für {{language, language}} allerdings {{level}}. Unter „$t(navigation.me)“ kannst du das ändern.',
    higherLevelQuestion: 'Ist dieses Niveau zu hoch, oder meinst du eine andere Sprache?',
  },
}
