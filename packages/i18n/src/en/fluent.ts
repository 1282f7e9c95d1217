export const fluent = {
  speaker: 'Fluent speaker',
  speaks: 'Fluent in {{languages, language, list}}',
  languages: 'I also speak fluently',
  languagesHint: 'Well enough to help a learner. It is never shown as a native language.',
  accept: 'A fluent partner would suit me',
  acceptHint: 'We look for a native speaker first.',
  accepts: 'Accepts a fluent partner',
  yes: 'Yes',
  no: 'No',
  run: {
    start: 'Run with fluent speakers',
    wouldAdd_one: 'A second run, with fluent speakers, would add 1 pair.',
    wouldAdd_other: 'A second run, with fluent speakers, would add {{count}} pairs.',
  },
  candidates: {
    learner_one: 'With fluent speakers counted, one student could suit you. Your coordinator makes the pairs.',
    learner_other: 'With fluent speakers counted, {{count}} students could suit you. Your coordinator makes the pairs.',
    coordinator_one: 'A run with fluent speakers has one candidate.',
    coordinator_other: 'A run with fluent speakers has {{count}} candidates.',
  },
} as const
