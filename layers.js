/**
 * The layers inside each of these folders, from the top down. An entry may import only from the rows below its own.
 * ESLint enforces this, and docs/architecture.md explains it.
 */
export const layers = {
  'backend/src': [
    ['cli'],
    ['server'],
    ['jobs', 'shutdown'],
    ['routes', 'realtime', 'demo'],
    ['services', 'database'],
    ['models', 'migrations'],
    ['lib'],
  ],
  'backend/src/services': [
    ['own-data', 'use-cases'],
    ['mail'],
    ['support'],
    ['cards', 'matching', 'reports'],
    ['accounts', 'learners', 'placement', 'tandems'],
    ['blocks', 'notebook', 'profiles'],
    ['calls', 'conversations', 'events', 'media', 'meetings', 'proposals', 'sheets'],
    ['notifications', 'partners', 'universities', 'users'],
  ],
  'mobile/src': [
    ['navigation'],
    ['providers'],
    ['features'],
    ['components'],
    ['hooks'],
    ['services'],
    ['stores'],
    ['storage', 'i18n'],
  ],
  'mobile/src/features': [
    ['staff-dashboard'],
    ['staff-inbox'],
    ['staff-matching', 'staff-reports'],
    ['staff-events', 'staff-learners', 'staff-sheets'],
    ['staff-bulk-message'],
    ['chat', 'home', 'partner', 'support'],
    ['cards', 'journal', 'me', 'meetings', 'onboarding', 'settings', 'vocabulary'],
    ['events', 'notebook', 'reports', 'sheets'],
    ['media'],
    ['calls'],
    ['auth', 'conversation', 'matching', 'notifications', 'placement'],
    ['locale'],
  ],
}
