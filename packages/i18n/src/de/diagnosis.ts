import type { Translation } from '../catalogue'

export const diagnosis: Translation<'diagnosis'> = {
  cause: {
    no_speakers: 'Sprache nicht im Angebot',
    speakers_want_other: 'Andere Sprache gewünscht',
    mode: 'Kein Treffen möglich',
    low_score: 'Zu wenig gemeinsam',
    paired_elsewhere: 'Passende sind vergeben',
    awaiting_run: 'Tandem möglich',
    awaiting_approval: 'Eine Zulassung steht aus',
    rejected: 'Vorschlag wurde abgelehnt',
    ended: 'Früheres Tandem passt am besten',
    blocked: 'Durch Blockierung getrennt',
  },
  learner: {
    no_speakers:
      'Zurzeit können wir dir niemanden mit {{language, language}} als Muttersprache vermitteln. Du bleibst auf der Warteliste.',
    speakers_want_other_one:
      'Wir haben eine Person gefunden, die {{language, language}} spricht. Sie lernt aber {{wanted, language, list}}.',
    speakers_want_other_other:
      'Wir haben {{count}} Personen gefunden, die {{language, language}} sprechen. Sie lernen aber andere Sprachen, etwa {{wanted, language, list}}.',
    mode_one: 'Eine Person passt zu deinen Sprachen, aber ihr könnt euch weder vor Ort noch online treffen.',
    mode_other: '{{count}} Personen passen zu deinen Sprachen, aber ihr könnt euch weder vor Ort noch online treffen.',
    low_score_one: 'Mit einer Person könntest du dich treffen, aber ihr habt zu selten gleichzeitig Zeit.',
    low_score_other: 'Mit {{count}} Personen könntest du dich treffen, aber ihr habt zu selten gleichzeitig Zeit.',
    paired_elsewhere_one: 'Eine Person würde zu dir passen, ist aber zurzeit nicht frei.',
    paired_elsewhere_other: '{{count}} Personen würden zu dir passen, aber zurzeit ist keine frei.',
    awaiting_run_one: 'Eine Person könnte zu dir passen. Die Koordination stellt die Tandems zusammen.',
    awaiting_run_other: '{{count}} Personen könnten zu dir passen. Die Koordination stellt die Tandems zusammen.',
    proposed: 'Wir haben ein mögliches Tandem für dich. Die Koordination muss es noch bestätigen.',
  },
  coordinator: {
    no_speakers:
      'Unter den Zugelassenen hier und an euren Partnerhochschulen hat niemand {{language, language}} als Muttersprache.',
    speakers_want_other_one:
      'Das Matching findet eine Person, die {{language, language}} spricht. Sie lernt {{wanted, language, list}}.',
    speakers_want_other_other:
      'Das Matching findet {{count}} Personen, die {{language, language}} sprechen. Sie lernen andere Sprachen, etwa {{wanted, language, list}}.',
    mode_one:
      'Das Matching findet eine Person mit passenden Sprachen, aber die beiden können sich weder vor Ort noch online treffen.',
    mode_other:
      'Das Matching findet {{count}} Lernende mit passenden Sprachen, aber ein Treffen ist weder vor Ort noch online möglich.',
    low_score_one: 'Mit einer Person wäre ein Treffen möglich, aber die Punktzahl reicht nicht für einen Vorschlag.',
    low_score_other:
      'Mit {{count}} Lernenden wäre ein Treffen möglich, aber die Punktzahl reicht nicht für einen Vorschlag.',
    paired_elsewhere_one: 'Die einzige passende Person hat ein Tandem oder einen Vorschlag, oder sie sucht nicht.',
    paired_elsewhere_other:
      'Alle {{count}} passenden Personen haben ein Tandem oder einen Vorschlag, oder sie suchen nicht.',
    awaiting_run_one: 'Eine passende Person ist frei. Starte das Matching, oder vermittle von Hand.',
    awaiting_run_other: '{{count}} passende Personen sind frei. Starte das Matching, oder vermittle von Hand.',
    proposed: 'Es gibt einen Vorschlag, der unter „Matching“ auf Bestätigung wartet.',
    awaiting_approval: '{{name}} spricht {{language, language}} und käme infrage, sobald du die Anmeldung annimmst.',
    awaiting_approval_only:
      '{{name}} spricht {{language, language}} und wartet auf die Zulassung, käme aber auch dann noch nicht infrage.',
    rejected:
      'Die Person, die für {{language, language}} am besten passt, wird nicht vorgeschlagen, weil die Koordination dieses Tandem abgelehnt hat.',
    ended:
      'Die Person, die für {{language, language}} am besten passt, wird nicht vorgeschlagen, weil ein früheres Tandem der beiden beendet wurde.',
    blocked:
      'Die Person, die für {{language, language}} am besten passt, kommt wegen einer Blockierung zwischen den beiden nicht infrage.',
    byHand: 'Du kannst trotzdem von Hand vermitteln.',
    openApplication: 'Anmeldung öffnen',
  },
  button: {
    online: 'Auch online',
    in_person: 'Auch vor Ort',
    slots: '{{slots, list, capital}}',
    accept_fluent: 'Auch fließend Sprechende',
    add_fluent_language: 'Ich spreche fließend {{language, language}}',
    add_native_language: 'Ich spreche {{language, language}} wie eine Muttersprache',
    done: 'Deine Angaben sind aktualisiert',
    undo: 'Rückgängig',
  },
  change: {
    online: 'mit Treffen auch online',
    in_person: 'mit Treffen auch vor Ort',
    accept_fluent: 'mit einer fließend sprechenden Tandemperson',
    fluentLanguage: {
      learner: 'mit {{language, language}} im Profil (falls du es fließend sprichst)',
      coordinator: 'mit {{language, language}} im Profil (falls fließend gesprochen)',
    },
    slots: 'mit Zeit am {{slots, list}}',
    language: {
      learner: 'mit {{language, language}} im Profil (falls du es wie eine Muttersprache sprichst)',
      coordinator: 'mit {{language, language}} im Profil (falls auf muttersprachlichem Niveau)',
    },
    learner_one: '{{changes, list, capital}} käme eine weitere Person für dich infrage.',
    learner_other: '{{changes, list, capital}} kämen {{count}} weitere Personen für dich infrage.',
    coordinator_one: '{{changes, list, capital}} käme eine weitere Person infrage.',
    coordinator_other: '{{changes, list, capital}} kämen {{count}} weitere Personen infrage.',
  },
}
