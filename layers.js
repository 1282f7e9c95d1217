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
    ['use-cases'],
    ['support'],
    ['cards', 'matching', 'reports'],
    ['accounts', 'learners', 'placement', 'tandems'],
    ['blocks', 'notebook', 'profiles'],
    ['calls', 'conversations', 'events', 'proposals', 'sheets'],
    ['notifications', 'partners', 'universities', 'users'],
  ],
}
