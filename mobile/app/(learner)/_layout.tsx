export { LearnerLayout as default } from '@/navigation/stacks'

// A screen opened from a link has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' }
