import type { Translation } from '../../catalogue'

export const learningDrafts: Translation<'learningDrafts'> = {
  firstMeeting: {
    in_person:
      'Für das erste Treffen mit {{partner}} braucht es nicht viel: etwa eine Stunde, an einem öffentlichen Ort wie einem Café.',
    online:
      'Für das erste Treffen mit {{partner}} braucht es nicht viel: ein Videoanruf von 30 bis 45 Minuten, den ihr in eurem Chat startet.',
    both: 'Für das erste Treffen mit {{partner}} braucht es nicht viel: höchstens eine Stunde, an einem öffentlichen Ort oder per Videoanruf.',
    general: 'Für das erste Treffen braucht es nicht viel: höchstens eine Stunde, je zur Hälfte in beiden Sprachen.',
    halves: 'Sprecht die Hälfte der Zeit {{language, language}} und die andere Hälfte {{teaching, language}}.',
    agree:
      'Stellt euch vor und klärt dann drei Dinge: eure Ziele, wie ihr euch korrigieren wollt und wann ihr euch wieder trefft.',
    goals: 'Sag, was du laut deinem Profil üben möchtest: {{skills, noun, list}}.',
    prepare: {
      A: 'Auf deinem Niveau hilft es, fünf Sätze über dich und drei einfache Fragen mitzubringen.',
      B: 'Auf deinem Niveau reichen ein paar Fragen und ein Foto, über das du sprechen kannst.',
      C: 'Auf deinem Niveau lohnt es sich zu sagen, an welchen Feinheiten du arbeiten möchtest.',
    },
    question: 'Gibt es etwas, bei dem du noch unsicher bist?',
  },
  place: {
    campus: 'Hier können sich Tandems an unserer Hochschule treffen: {{places}}',
    choose:
      'Such den Ort gemeinsam mit {{partner}} aus. Für die ersten Treffen sollte er öffentlich und nicht zu laut sein.',
    general: 'Für die ersten Treffen eignet sich ein Ort, der öffentlich und nicht zu laut ist.',
    orCall: 'Ihr könnt euch auch per Video treffen: Öffne euren Chat und tippe auf „$t(calls.call)“.',
    question: 'Würde dir das passen?',
    online:
      'Dein Tandem mit {{partner}} findet online statt, ihr trefft euch also per Video: Öffne euren Chat und tippe auf „$t(calls.call)“. Du brauchst nur einen ruhigen Ort und am besten Kopfhörer.',
    onlineOnly:
      'Du hast Online-Treffen gewählt, ihr sprecht also per Videoanruf in der App. Unter „$t(navigation.me)“, „$t(onboarding.preferences.title)“ kannst du das ändern.',
    onlineQuestion: 'Passt dir das, oder hattest du auf Treffen vor Ort gehofft?',
  },
  balance: {
    rule: 'Im Tandem bekommt jede Sprache die Hälfte der Zeit, und darum darfst du ruhig bitten. Die meisten rutschen in die leichtere Sprache, ohne es zu merken.',
    timer:
      'Schlag {{partner}} einen Timer vor: {{minutes}} Minuten nur {{language, language}}, dann genauso lange nur {{teaching, language}}. Fangt mit der Sprache an, die bisher zu kurz kam. Im Chat könnt ihr täglich die Sprache wechseln.',
  },
  corrections: {
    agree:
      'Korrekturen helfen am meisten, wenn ihr sie absprecht. Sag {{partner}}, wie oft du korrigiert werden möchtest, und frag umgekehrt nach. Das ist überhaupt nicht unhöflich.',
    general:
      'Korrekturen helfen am meisten, wenn ihr sie am Anfang absprecht: Sagt einander, wie oft ihr korrigiert werden möchtet.',
    how: 'Lasst euch beim Sprechen ausreden und geht am Ende zwei oder drei Fehler durch. Im Chat öffnest du ⋮ neben einer Nachricht und wählst „$t(corrections.action)“. Grammatik muss niemand erklären: Es reicht zu zeigen, wie man es sagen würde.',
    focus: {
      A: 'Konzentriere dich auf deinem Niveau in {{language, language}} auf die Fehler, durch die man dich schwer versteht.',
      B: 'Auf deinem Niveau in {{language, language}} lohnt sich ein Schwerpunkt pro Woche, zum Beispiel die Vergangenheit.',
      C: 'Frag auf deinem Niveau in {{language, language}} auch danach, was richtig ist, aber nicht natürlich klingt.',
    },
    question: 'Wäre das ein guter Weg für dich?',
  },
  nerves: {
    normal:
      'Fast alle sind nervös, wenn sie eine andere Sprache sprechen, und nach den ersten Malen wird es wirklich leichter.',
    partnerToo: '{{partner}} lernt auch und ist mit {{teaching, language}} in derselben Lage.',
    anyPartner: 'Auch deine Tandemperson lernt noch, und niemand gibt dir eine Note.',
    small:
      'Geh in kleinen Schritten vor: erst Nachrichten, dann zehn Minuten sprechen. Bereite drei Sätze über {{subject}} vor und leg deine Notizen neben dich. Es hilft auch, einfach zu sagen, dass du nervös bist.',
    level: {
      A: 'Auf deinem Niveau sind einzelne Wörter und lange Pausen völlig normal.',
      B: 'Auf deinem Niveau kannst du ein fehlendes Wort umschreiben und weitersprechen.',
      C: 'Auf deinem Niveau fallen dir deine Fehler viel mehr auf als allen anderen.',
    },
    question: 'Welchen kleinen Schritt kannst du dir für diese Woche vorstellen?',
  },
  ideas: {
    together: 'Hier sind drei Ideen für dein nächstes Gespräch mit {{partner}}:',
    general: 'Hier sind drei Ideen für ein Gespräch auf {{language, language}}:',
    list: {
      A: '• Zeigt euch drei Fotos vom Handy und beschreibt sie.\n• Vergleicht einen ganz normalen Tag.\n• Bereitet fünf einfache Fragen rund um {{subject}} vor.',
      B: '• Erzählt die Geschichte hinter einem Foto auf eurem Handy.\n• Vergleicht ein Fest oder eine Gewohnheit aus eurer Kindheit.\n• Bringt ein kurzes Video oder einen Artikel über {{subject}} mit und sagt eure Meinung dazu.',
      C: '• Diskutiert ein Thema aus den Nachrichten und tauscht dann die Seiten.\n• Erklärt einen Witz oder eine Redewendung, die schwer zu übersetzen ist.\n• Führt ein Interview über {{subject}}, wie für einen Podcast.',
    },
    takeTurns: 'Am besten wählt ihr das Thema abwechselnd, einen Tag vor dem Treffen.',
    sheets: 'Unter „$t(navigation.learn)“ kannst du auch nach einem Arbeitsblatt suchen.',
    question: 'Was davon möchtest du zuerst ausprobieren?',
  },
  exam: {
    useful:
      'Ein Tandem ist eine gute Übung für eine Prüfung in {{language, language}}, vor allem für den mündlichen Teil.',
    together:
      'Bring eine Aufgabe aus einem Modelltest mit und lass dich von {{partner}} prüfen. Haltet die echte Zeit ein, und bitte am Ende um zwei oder drei Rückmeldungen. Biete dieselbe Hilfe in deiner Sprache an.',
    alone:
      'Du musst nicht auf ein Tandem warten, um anzufangen. Bearbeite jede Woche eine Aufgabe aus einem Modelltest in der vorgegebenen Zeit und nimm dich beim mündlichen Teil auf.',
    limits:
      'Ein Tandem ist kein Unterricht, sieh dir also auch die offiziellen Bewertungskriterien an. Dein Niveau in der App ist nur eine Schätzung und sagt dein Ergebnis nicht voraus.',
    question: 'Mit welcher Art von Aufgabe möchtest du anfangen?',
  },
  skill: {
    goal: {
      speaking: 'Du möchtest besser {{language, language}} sprechen.',
      writing: 'Du möchtest besser auf {{language, language}} schreiben.',
      listening: 'Du möchtest dein Hörverstehen in {{language, language}} verbessern.',
      reading: 'Du möchtest dein Leseverstehen in {{language, language}} verbessern.',
    },
    asked: {
      speaking: 'Hier ist eine Übung für das Sprechen auf {{language, language}}.',
      writing: 'Hier ist eine Übung für das Schreiben auf {{language, language}}.',
      listening: 'Hier ist eine Übung für dein Hörverstehen in {{language, language}}.',
      reading: 'Hier ist eine Übung für dein Leseverstehen in {{language, language}}.',
      vocabulary:
        'Neue Wörter auf {{language, language}} behältst du am besten, wenn du wenige auf einmal lernst und sie bald benutzt.',
      grammar:
        'Deine Grammatik in {{language, language}} wird am schnellsten besser, wenn du immer nur an einem Thema arbeitest.',
      pronunciation:
        'Deine Aussprache in {{language, language}} wird am schnellsten besser, wenn du immer nur an einem Laut arbeitest.',
    },
    question: 'Möchtest du das eine Woche lang ausprobieren, oder soll ich etwas anderes vorschlagen?',
    levelQuestion:
      'Kannst du unter „$t(navigation.me)“ dein Niveau angeben? Dann kann ich dir etwas Passenderes vorschlagen.',
  },
}
