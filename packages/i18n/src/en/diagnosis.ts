export const diagnosis = {
  cause: {
    no_speakers: 'No native speakers',
    speakers_want_other: 'Speakers want another language',
    mode: 'No way to meet',
    low_score: 'Too little in common',
    paired_elsewhere: 'Candidates are taken',
    awaiting_run: 'Has candidates',
    awaiting_approval: 'A speaker awaits approval',
    rejected: 'The pair was rejected',
    ended: 'Closest is a former partner',
    blocked: 'Kept apart by a block',
  },
  // These say what "we found", which stays true, and reads the same, when a speaker is kept from the learner.
  learner: {
    no_speakers:
      'We have no native speaker of {{language, language}} to offer you at the moment. You stay in the queue.',
    speakers_want_other_one:
      'We found one {{language, language}} speaker for you, but they are learning {{wanted, language, list}}.',
    speakers_want_other_other:
      'We found {{count}} {{language, language}} speakers for you, but they are learning other languages, such as {{wanted, language, list}}.',
    mode_one: 'We found one student who fits your languages, but you have no way of meeting in common.',
    mode_other: 'We found {{count}} students who fit your languages, but you have no way of meeting in common.',
    low_score_one: 'We found one student you could meet, but you share too little free time.',
    low_score_other: 'We found {{count}} students you could meet, but you share too little free time.',
    paired_elsewhere_one: 'One student would suit you, but is not free at the moment.',
    paired_elsewhere_other: '{{count}} students would suit you, but none is free at the moment.',
    awaiting_run_one: 'One student could suit you. Your coordinator makes the pairs.',
    awaiting_run_other: '{{count}} students could suit you. Your coordinator makes the pairs.',
    proposed: 'We have found a possible partner. A coordinator still has to confirm the match.',
  },
  coordinator: {
    no_speakers:
      'No approved learner here, or at a university that pairs with yours, is a native speaker of {{language, language}}.',
    speakers_want_other_one:
      'Matching finds one {{language, language}} speaker, who is learning {{wanted, language, list}}.',
    speakers_want_other_other:
      'Matching finds {{count}} {{language, language}} speakers, who are learning other languages, such as {{wanted, language, list}}.',
    mode_one: 'Matching finds one learner who fits the languages, but they have no way of meeting in common.',
    mode_other: 'Matching finds {{count}} learners who fit the languages, but none has a way of meeting in common.',
    low_score_one: 'Matching finds one learner they could meet, who scores too low to be proposed.',
    low_score_other: 'Matching finds {{count}} learners they could meet, who score too low to be proposed.',
    paired_elsewhere_one: 'The one candidate has a tandem or a proposal, or is not looking.',
    paired_elsewhere_other: 'All {{count}} candidates have a tandem or a proposal, or are not looking.',
    awaiting_run_one: 'One candidate is free. Run matching, or pair by hand.',
    awaiting_run_other: '{{count}} candidates are free. Run matching, or pair by hand.',
    proposed: 'A partner has been proposed, and is waiting for confirmation in Matching.',
    awaiting_approval:
      '{{name}} speaks {{language, language}}, and would be a candidate once you approve their application.',
    awaiting_approval_only:
      '{{name}} speaks {{language, language}} and awaits your approval, though that alone would not make them a candidate.',
    rejected:
      'The {{language, language}} speaker who comes closest is not proposed, because a coordinator rejected the pair.',
    ended: 'The {{language, language}} speaker who comes closest is not proposed, because their earlier tandem ended.',
    blocked:
      'The {{language, language}} speaker who comes closest cannot be paired, because there is a block between them.',
    byHand: 'You can still pair by hand.',
    openApplication: 'Open the application',
  },
  button: {
    online: 'Online too',
    in_person: 'In person too',
    slots: '{{slots, list, capital}}',
    accept_fluent: 'A fluent partner',
    add_fluent_language: 'I speak {{language, language}} fluently',
    add_native_language: 'I speak {{language, language}} like a native',
    done: 'Your preferences are updated',
    undo: 'Undo',
  },
  // The last four take a list of the others.
  change: {
    online: 'meeting online too',
    in_person: 'meeting in person too',
    accept_fluent: 'accepting a fluent partner',
    fluentLanguage: {
      learner: 'adding {{language, language}} (if you speak it fluently)',
      coordinator: 'adding {{language, language}} (if they speak it fluently)',
    },
    slots: 'being free on {{slots, list}}',
    language: {
      learner: 'adding {{language, language}} (if you speak it like a native)',
      coordinator: 'adding {{language, language}} (if they speak it like a native)',
    },
    learner_one: '{{changes, list, capital}} would give you one more possible partner.',
    learner_other: '{{changes, list, capital}} would give you {{count}} more possible partners.',
    coordinator_one: '{{changes, list, capital}} would bring one more candidate.',
    coordinator_other: '{{changes, list, capital}} would bring {{count}} more candidates.',
  },
} as const
