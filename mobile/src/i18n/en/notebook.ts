export const notebook = {
  heldUp: 'Saved on this device only',
  refused_one: 'A change was not saved',
  refused_other: 'Not saved ({{position}} of {{count}})',
  missing: 'It may have been deleted on another device.',
  deleteHint: 'This cannot be undone, and holds on all your devices.',
} as const
