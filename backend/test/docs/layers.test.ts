import { readFile } from 'node:fs/promises'
import { ESLint } from 'eslint'
import { expect, test } from 'vitest'
import { layers } from '../../../layers.js'

const eslint = new ESLint()
const SERVICES = 'backend/src/services'
const FEATURES = 'mobile/src/features'

test.each([
  ['a downward import', `${SERVICES}/support/new.ts`, "import '../tandems/end'", []],
  ['an upward import', `${SERVICES}/conversations/new.ts`, "import '../support/inbox'", ['notBelow']],
  [
    'an upward import of a type',
    `${SERVICES}/users/new.ts`,
    "export type { Ending } from '../tandems/end'",
    ['notBelow'],
  ],
  ['a sideways import', `${SERVICES}/events/new.ts`, "import '../sheets/browse'", ['notBelow']],
  ['a model in a migration', 'backend/src/migrations/new.ts', "import '../models/user'", ['notBelow']],
  ['an unlisted service', `${SERVICES}/unlisted/new.ts`, '', ['unlisted']],
  ['a downward import in the app', `${FEATURES}/chat/new.ts`, "import '@/features/conversation/any'", []],
  ['a lazy upward import in the app', `${FEATURES}/conversation/new.ts`, "import('@/features/chat/any')", ['notBelow']],
  ['an unlisted feature', `${FEATURES}/unlisted/new.ts`, '', ['unlisted']],
  ['a circle between files', `${SERVICES}/calls/views.ts`, "import './start'", ['circle']],
])('the lint judges %s', async (_name, filePath, code, expected) => {
  const [{ messages }] = await eslint.lintText(code, { filePath })
  const found = messages.filter(({ ruleId, fatal }) => fatal || ruleId?.startsWith('layers/'))
  expect(found.map(({ messageId }) => messageId)).toEqual(expected)
})

test('the architecture page draws every row', async () => {
  const page = await readFile('docs/architecture.md', 'utf8')
  for (const row of [...layers[SERVICES], ...layers[FEATURES]]) expect(page).toContain(`  ${row.join('  ')}`)
})
