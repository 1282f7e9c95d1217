// prettier-ignore
export const studyLinks = [
  { name: 'sheets', icon: 'file-lines', tone: 'info' },
  { name: 'vocabulary', icon: 'spell-check', tone: 'primary' },
] as const

export const quickLinks = studyLinks
