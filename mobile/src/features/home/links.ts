// prettier-ignore
export const studyLinks = [
  { name: 'vocabulary', icon: 'spell-check', tone: 'primary' },
] as const

export const quickLinks = studyLinks
