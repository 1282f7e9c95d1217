export const messageRefusals = {
  oneCard: 'A message can hold only one sheet, upload or meeting.',
  noOriginal: 'The quoted message is not in this chat.',
  sheetsOnly: 'In a chat, only an activity sheet can be attached.',
} as const
