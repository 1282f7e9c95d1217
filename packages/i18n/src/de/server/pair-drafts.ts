import type { Translation } from '../../catalogue'

export const pairDrafts: Translation<'pairDrafts'> = {
  meetingInPerson:
    'Triffst du dich persönlich mit {{partner}}? Wenn ja, ist das prima: Sag mir einfach Bescheid, den Rest kannst du dann überlesen.',
  howIsItGoing: 'Wie läuft dein Tandem mit {{partner}}?',
  notStarted: {
    opening: 'Dein Tandem mit {{partner}} ist {{when}} zustande gekommen. Die erste Nachricht ist oft die schwerste!',
    hello: 'Sag für den Anfang unter „$t(navigation.chat)“ Hallo und schlag einen Termin vor.',
    meeting:
      'Sprecht beim ersten Treffen die Hälfte der Zeit {{language, language}} und die andere Hälfte {{teaching, language}}, und klärt eure Ziele und wie ihr euch korrigieren wollt.',
    interest: 'Ihr interessiert euch beide für {{subject}}, das ist ein gutes erstes Thema.',
    question: 'Möchtest du den Anfang machen, oder soll ich dir bei der Nachricht helfen?',
  },
  partnerSilent: {
    opening: 'Ich hoffe, es geht dir gut. Danke, dass du an deinem Tandem dranbleibst.',
    sorry: 'Es tut mir leid, dass du keine Antwort bekommst.',
    silence_one: 'Wie es aussieht, hat {{partner}} seit {{count}} Tag nicht geschrieben.',
    silence_other: 'Wie es aussieht, hat {{partner}} seit {{count}} Tagen nicht geschrieben.',
    notAboutYou: 'Das liegt oft an Prüfungen oder einer vollen Woche und nicht an dir.',
    nudge: 'Du könntest eine kurze Nachricht mit einem Terminvorschlag schicken.',
    question: 'Möchtest du es noch eine Woche versuchen oder lieber eine neue Tandemperson suchen?',
    recent:
      'Ich weiß, Warten ist unangenehm. {{partner}} war zuletzt {{when}} in eurem Tandem aktiv, und ein paar Tage ohne Antwort sind im Semester normal.',
    justMatched:
      'Ich weiß, Warten ist unangenehm. Dein Tandem mit {{partner}} ist erst {{when}} zustande gekommen, und die erste Antwort dauert oft ein paar Tage.',
    recentQuestion:
      'Sagst du mir Bescheid, wenn du eine Woche lang nichts hörst? Dann können wir eine neue Tandemperson suchen.',
    nobodyWrote: 'Die App zeigt noch keine Nachricht zwischen euch. Vielleicht wartet {{partner}} also auch auf dich.',
    elsewhereQuestion: 'Oder hast du schon außerhalb der App geschrieben?',
    wroteLast:
      'Laut App hat dir {{partner}} {{when}} geschrieben, und seitdem kam keine Nachricht von dir. Ich sehe nur das Datum, nie den Text.',
    look: 'Schau bitte einmal unter „$t(navigation.chat)“ nach. Eine Antwort mit Terminvorschlag bringt oft wieder Schwung hinein.',
    lookQuestion: 'Siehst du diese Nachricht, oder wartest du woanders auf eine Antwort?',
    general: 'Wenn eine Tandemperson nicht antwortet, hilft oft eine kurze Nachricht mit einem Terminvorschlag.',
  },
  learnerSilent: {
    opening: 'Wie läuft es mit deinem {{language, language}}? Ich weiß, im Semester ist oft viel los.',
    partnerWrote: '{{partner}} hat dir {{when}} geschrieben.',
    shortAnswer:
      'Eine kurze Nachricht reicht, auch nur „Volle Woche, sprechen wir bald?“ auf {{teaching, language}}. Wenn du wenig Zeit hast, helfen schon 15 Minuten pro Woche in jeder Sprache.',
    question: 'Möchtest du weitermachen oder lieber erst einmal aufhören? Beides ist in Ordnung.',
    notTooLate:
      'Es ist nicht zu spät, {{partner}} zu schreiben. In den meisten Tandems gibt es mal eine Lücke, und du brauchst keine lange Entschuldigung.',
    wroteLately:
      'Ich sehe, dass du dich {{when}} gemeldet hast. Es ist also weniger lange her, als es sich vielleicht anfühlt.',
    general: 'In den meisten Tandems gibt es irgendwann eine Lücke. Mach dir deshalb bitte keine Vorwürfe.',
  },
  goneQuiet: {
    quiet_one: 'In eurem Chat ist es seit {{count}} Tag still.',
    quiet_other: 'In eurem Chat ist es seit {{count}} Tagen still.',
    fixedTime: 'Das passiert in vielen Tandems, und meist hilft ein fester Termin pro Woche.',
    restart: 'Für den Neustart könntest du eine Frage rund um {{subject}} schicken.',
    question: 'Möchtest du das versuchen, oder hat sich bei dir etwas geändert?',
  },
  oneSided: {
    maybeInPerson: 'Trefft ihr euch auch persönlich? Ich sehe nur die Zahl der Nachrichten.',
    maybeWrong: 'Ich sehe nur die Zahl der Nachrichten und kann mich deshalb irren.',
    learner_writes:
      'In letzter Zeit kamen die meisten Nachrichten von dir. Manchen fällt Sprechen leichter als Schreiben. Frag doch einmal nach, was am besten passt.',
    partner_writes:
      'In letzter Zeit hast du mehr Nachrichten bekommen als geschickt. Deine müssen weder lang noch perfekt sein: Eine Antwort und eine Frage genügen.',
    equalTime:
      'Vereinbart fürs Sprechen gleiche Zeiten: 20 Minuten nur {{language, language}}, dann 20 Minuten nur {{teaching, language}}.',
    question: 'Findest du euren Austausch ausgeglichen, oder möchtest du etwas ändern?',
  },
  sharedTime: {
    none: 'Laut euren Profilen hast du mit {{partner}} keine gemeinsame freie Zeit. Ein Tandem kann aber auch mit Nachrichten gut funktionieren.',
    byMessage:
      'Ihr könntet an einem Tag auf {{language, language}} und am nächsten auf {{teaching, language}} schreiben und antworten, wann es passt.',
    voiceNotes: 'Wenn du auch sprechen möchtest, tippe im Chat auf + und wähle „$t(media.kind.voice)“.',
    question: 'Wäre das etwas für dich, oder hättest du lieber jemanden mit denselben freien Zeiten?',
    some: 'Eine halbe Stunde pro Woche reicht für ein Tandem, und laut euren Profilen gibt es eine Zeit, die für dich und {{partner}} passen könnte.',
    busyWeeks: 'In Wochen ohne Treffen könnt ihr mit Nachrichten weitermachen.',
    someQuestion:
      'Geht diese Zeit bei dir noch? Wenn nicht, aktualisiere bitte deine freien Zeiten unter „$t(navigation.me)“ und sag mir, ob du lieber eine andere Tandemperson hättest.',
    general:
      'Eine halbe Stunde pro Woche reicht für ein Tandem, und gemeinsame freie Zeiten zählen bei der Vermittlung am meisten. Deine kannst du unter „$t(navigation.me)“ ändern.',
  },
  levelGap: {
    normal:
      'Unterschiedliche Niveaus sind im Tandem normal, und ihr habt trotzdem beide etwas davon: Eure eigene Sprache kennt ihr jeweils am besten.',
    learner_ahead:
      'Du bist in {{language, language}} weiter als {{partner}} in {{teaching, language}}. Da landet man schnell immer bei {{language, language}}.',
    partner_ahead:
      '{{partner}} ist in {{teaching, language}} weiter als du in {{language, language}}. Da landet man schnell immer bei {{teaching, language}}. Aber die Hälfte der Zeit gehört dir!',
    tip: {
      learner_ahead:
        'Stellt einen Timer, damit jede Sprache gleich viel Zeit bekommt. Sprich auf {{teaching, language}} langsam und warte das Satzende ab, bevor du hilfst. Grammatik musst du nicht erklären: Ein Tandem ist kein Unterricht.',
      partner_ahead:
        'Stellt einen Timer und fangt mit {{language, language}} an, solange du noch frisch bist. Bereite ein kleines Thema vor, und wechselt alle fünf Minuten die Sprache.',
      unclear:
        'Stell mit {{partner}} einen Timer, damit jede Sprache gleich viel Zeit bekommt. Die beiden Hälften müssen nicht gleich schwer sein: Wer sich schwerer tut, bereitet ein kleines Thema vor, und die andere Person spricht langsam.',
    },
    testQuestion:
      'Wenn du bei deinem Niveau unsicher bist, findest du den Einstufungstest unter „$t(navigation.me)“. Möchtest du den Timer beim nächsten Mal ausprobieren?',
    similarQuestion:
      'Eure Profile zeigen ähnliche Niveaus, aber das sind nur Schätzungen. Wo merkst du den Unterschied am meisten?',
    unknownQuestion:
      'Ich kann eure Niveaus nicht vergleichen, weil nicht beide in der App angegeben sind. Wem von euch fällt es schwerer?',
  },
  cancellations: {
    opening: 'Es ist ärgerlich, wenn Treffen ausfallen, und du darfst das ruhig offen ansprechen.',
    agree:
      'Vereinbare mit {{partner}} einen festen Termin pro Woche und dass ihr spätestens am Vortag absagt, wenn etwas dazwischenkommt. Eine halbe Stunde lässt sich leichter einhalten als ein langes Treffen.',
    question:
      'Möchtest du es erst einmal so versuchen? Wenn es weiter passiert, kann ich das Tandem beenden und jemand Neues suchen.',
    general: 'Ein kurzes Treffen zu einer festen Zeit in der Woche lässt sich am leichtesten einhalten.',
  },
  change: {
    possible: 'Du kannst deine Tandemperson wechseln und musst das nicht begründen. Es passt einfach nicht immer.',
    how: 'Ich kann dein Tandem mit {{partner}} beenden, oder du machst es selbst unter „$t(navigation.me)“, „$t(settings.title)“. Deine Tandemperson erfährt nur, dass es beendet ist, aber nie den Grund.',
    next: 'Tippe danach unter „$t(navigation.home)“ auf „$t(home.seat.lookAgain)“, dann suchen wir jemand Neues. Einen Termin kann ich nicht versprechen.',
    question: 'Soll ich es für dich beenden? Und falls dir etwas unangenehm war, sag es mir bitte.',
  },
  ended: {
    when: 'Dein Tandem für {{language, language}} ist {{when}} zu Ende gegangen.',
    comfort: 'Ich hoffe, es geht dir gut. Was du gelernt hast, bleibt dir.',
    noReason:
      'Einen Grund nennt die App dabei nie, keiner der beiden Seiten. Du kannst den Chat weiterhin lesen und behältst deine Vokabeln und dein Lerntagebuch.',
    journal:
      'Vielleicht notierst du im Lerntagebuch eine Sache, die du beibehalten, und eine, die du beim nächsten Mal ändern möchtest.',
    looking: 'Wir suchen eine neue Tandemperson für dich, aber einen Termin kann ich nicht versprechen.',
    notLooking: 'Eine neue Tandemperson suchen wir erst, wenn du das möchtest.',
    nextQuestion: 'Gibt es etwas, das im nächsten Tandem anders sein soll?',
    lookQuestion: 'Möchtest du gleich wieder suchen oder erst eine Pause machen?',
    stillActive: 'In der App ist dein Tandem für {{language, language}} mit {{partner}} noch aktiv.',
    offer:
      'Wenn es für euch vorbei ist, kann ich es beenden. Du kannst den Chat dann weiterhin lesen und jederzeit jemand Neues suchen.',
    offerQuestion: 'Soll ich das tun, oder meinst du ein anderes Tandem?',
    general: 'Wenn ein Tandem endet, behältst du deine Vokabeln und dein Lerntagebuch und kannst jemand Neues suchen.',
  },
}
