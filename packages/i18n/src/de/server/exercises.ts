import type { Translation } from '../../catalogue'

export const exercises: Translation<'exercises'> = {
  speaking: {
    A: {
      point: 'Auf deinem Niveau ({{level}}) klappen kurze Runden zu einem vorbereiteten Thema am besten.',
      first: 'Bereite fünf einfache Sätze und zwei Fragen rund um {{subject}} vor.',
      together: 'Sprich dann mit {{partner}} fünf Minuten in jeder Sprache und bitte erst danach um Korrekturen.',
      alone: 'Sprich sie dann jeden Tag laut, bis du deine Notizen nicht mehr brauchst.',
    },
    B: {
      point: 'Auf deinem Niveau ({{level}}) ist der nächste Schritt, weiterzusprechen, auch wenn ein Wort fehlt.',
      first: 'Erzähl drei Minuten lang ein Erlebnis rund um {{subject}} und umschreibe Wörter, die du nicht kennst.',
      together: 'Bitte {{partner}}, dich nicht zu unterbrechen und dir am Ende zwei Korrekturen zu geben.',
      alone: 'Nimm dich dabei auf, schlag die fehlenden Wörter nach und erzähl es noch einmal.',
    },
    C: {
      point: 'Auf deinem Niveau ({{level}}) geht es vor allem darum, natürlich zu klingen.',
      first: 'Wähle eine Streitfrage rund um {{subject}} und vertritt die Seite, die nicht deine ist.',
      together: 'Frag {{partner}} danach nach drei Stellen, die man im Alltag anders sagen würde.',
      alone: 'Nimm zwei Fassungen auf, eine lockere und eine förmliche, und vergleiche deine Wortwahl.',
    },
  },
  writing: {
    A: {
      point: 'Auf deinem Niveau ({{level}}) bringen ein paar Zeilen täglich mehr als ein langer Text.',
      first: 'Schreib drei kurze Sätze über deinen Tag oder über {{subject}}.',
      together: 'Schick sie an {{partner}} und bitte jedes Mal um nur eine Korrektur.',
      alone: 'Sammle sie in deinem Lerntagebuch und trag neue Wörter in eine Vokabelliste ein.',
    },
    B: {
      point: 'Auf deinem Niveau ({{level}}) hilft es am meisten, einen Text zu schreiben und ihn dann zu überarbeiten.',
      first: 'Schreib einmal pro Woche in etwa 100 Wörtern, was du über {{subject}} denkst.',
      together:
        'Bitte {{partner}}, die zwei wichtigsten Fehler zu markieren, und schreib den Text dann neu. Biete umgekehrt dasselbe an.',
      alone: 'Lies den Text am nächsten Tag noch einmal und achte nur auf eine Sache, zum Beispiel die Verben.',
    },
    C: {
      point: 'Auf deinem Niveau ({{level}}) sind Stil und Ton der nächste Schritt.',
      first: 'Schreib denselben kurzen Text über {{subject}} zweimal: als förmliche E-Mail und als lockere Nachricht.',
      together:
        'Frag {{partner}}, welche Wendungen richtig sind, aber ungewöhnlich klingen. Biete umgekehrt dasselbe an.',
      alone: 'Vergleiche beide mit echten Texten dieser Art und speichere fünf Wendungen, die dir gefallen.',
    },
  },
  listening: {
    A: {
      point: 'Auf deinem Niveau ({{level}}) reicht es, ein paar Schlüsselwörter zu verstehen.',
      first:
        'Spiel ein einfaches, einminütiges Video über {{subject}} dreimal ab und notiere die Wörter, die du hörst.',
      together:
        'Bitte dann {{partner}}, eine Minute lang langsam ein Foto zu beschreiben, und sag, was du verstanden hast.',
      alone: 'Sieh es dir dann mit Untertiteln an und vergleiche.',
    },
    B: {
      point: 'Auf deinem Niveau ({{level}}) kannst du dich an das normale Sprechtempo gewöhnen.',
      first: 'Hör fünf Minuten eines Podcasts über {{subject}}: einmal für die Hauptaussage, einmal für die Details.',
      together: 'Erzähl dann {{partner}}, was du gehört hast, und frag nach den Stellen, die dir entgangen sind.',
      alone: 'Schreib dann drei Sätze dazu in dein Lerntagebuch.',
    },
    C: {
      point:
        'Auf deinem Niveau ({{level}}) sind Akzente, Humor und schnelle Gruppengespräche die eigentliche Herausforderung.',
      first: 'Sieh dir eine Comedy oder eine Diskussion über {{subject}} ohne Untertitel an.',
      together: 'Zeig {{partner}} zwei Stellen, die du nicht verstanden hast, und frag, was dahintersteckt.',
      alone: 'Schreib eine schwierige Minute Wort für Wort mit und prüfe sie dann mit den Untertiteln.',
    },
  },
  reading: {
    A: {
      point: 'Auf deinem Niveau ({{level}}) sind sehr kurze Texte mit Bildern der beste Einstieg.',
      first: 'Such einen kurzen Beitrag über {{subject}} und schlag höchstens fünf Wörter nach.',
      together: 'Lies ihn dann gemeinsam mit {{partner}} und speichere diese Wörter in deinen Vokabeln.',
      alone: 'Speichere diese Wörter in deinen Vokabeln und lies den Beitrag zwei Tage später noch einmal.',
    },
    B: {
      point: 'Auf deinem Niveau ({{level}}) kannst du echte Texte lesen, ohne jedes Wort zu kennen.',
      first: 'Lies jede Woche einen Artikel über {{subject}}, beim ersten Mal ohne Wörterbuch.',
      together: 'Erzähl dann {{partner}}, worum es geht, und frag nach drei neuen Ausdrücken.',
      alone: 'Notiere dann die Hauptaussage in deinem Lerntagebuch und speichere drei neue Ausdrücke.',
    },
    C: {
      point: 'Auf deinem Niveau ({{level}}) ist das Spannende, was zwischen den Zeilen steht.',
      first: 'Lies zwei Kommentare über {{subject}}, die sich widersprechen.',
      together: 'Sprich dann mit {{partner}} über den Ton und frag nach kulturellen Anspielungen.',
      alone: 'Notiere in deinem Lerntagebuch, wo die Texte ironisch sind oder kulturelles Wissen voraussetzen.',
    },
  },
  anyLevel: {
    vocabulary: {
      first:
        'Wähle zehn Wörter pro Woche, zum Beispiel rund um {{subject}}, und speichere jedes mit einem eigenen Satz.',
      together:
        'Benutze sie dann im nächsten Gespräch mit {{partner}}. Im Chat speicherst du ein Wort, indem du lange darauf drückst.',
      alone: 'Frag dich nach einem Tag ab und nach einer Woche noch einmal.',
    },
    grammar: {
      first: 'Wähle ein Thema für die Woche, lies die Regel und wende sie in fünf Sätzen über {{subject}} an.',
      together: 'Bitte {{partner}}, nur das zu korrigieren und dir Beispiele statt Regeln zu geben.',
      alone: 'Such dann dieselbe Form in einem echten Text und vergleiche.',
    },
    pronunciation: {
      first: 'Such eine kurze Aufnahme über {{subject}} und sprich sie Satz für Satz mit derselben Melodie nach.',
      together: 'Sprich sie dann {{partner}} vor und frag, an welchem Laut du zuerst arbeiten solltest.',
      alone: 'Nimm dich dann selbst auf, vergleiche und wähle einen Laut für die Woche.',
    },
  },
}
