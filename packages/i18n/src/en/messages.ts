export const messages = {
  reply: {
    action: 'Reply',
    remove: 'Remove the quote',
    open: 'Go to the quoted message. {{author}}: {{text}}',
  },
  cancel: {
    action: 'Cancel sending',
    tooLate: 'That message was already on its way, so it may still arrive.',
  },
  search: {
    title: 'Search this chat',
    field: 'Words to find',
    hint: 'Type a word or a part of one. Capitals and accents do not matter.',
    none: 'No message has these words',
    noneHint: 'Try fewer words, or a part of one.',
  },
  newer: {
    load: 'Load later messages',
    offline: "Later messages will load when you're back online.",
  },
  sheet: {
    choose: 'Send an activity sheet',
    sendTo: 'Send to {{name}}',
    sendToPartner: 'Send to a partner',
    none: 'No sheet in {{language, language}} yet',
  },
} as const
