export const studyLinks = [
  { name: 'sheets', icon: 'file-lines', tone: 'info' },
  { name: 'vocabulary', icon: 'spell-check', tone: 'primary' },
  { name: 'journal', icon: 'feather-pointed', tone: 'accent' },
] as const
