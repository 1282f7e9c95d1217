import { execFile } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { resolve } from 'node:path'
import { promisify } from 'node:util'
import { httpStatusOfRefusal } from '@tandem/domain/common/refusal'
import { expect, test } from 'vitest'
import { useServer } from '../helpers/server'
import { eventReference } from './event-reference'

const PAGE = resolve('docs/api.md')
const page = readFileSync(PAGE, 'utf8')
const server = useServer()

test('the page shows every event as it is declared (npx vitest run api-page --update rewrites it)', async () => {
  await expect(page.slice(0, page.indexOf('### From the client')) + eventReference()).toMatchFileSnapshot(PAGE)
})

test('the page lists every error code with its status', () => {
  for (const [code, status] of Object.entries(httpStatusOfRefusal))
    expect(page).toContain(`| \`${code}\` | ${status} |`)
})

test("the page's socket example sends a message", async () => {
  const { ana, ben, tandem } = await server.pair()
  const example = page.match(/```js\n([^]+?)```/)[1].replace('http://127.0.0.1:3000', server.url())
  const env = { ...process.env, TOKEN: ana.token, TANDEM_ID: tandem.id }

  const { stdout } = await promisify(execFile)(process.execPath, ['--input-type=module', '--eval', example], { env })

  expect(stdout).toBe('Stored as message 1\n')
  expect((await ben.api.listMessages({ conversationId: tandem.id })).messages).toMatchObject([{ body: 'Salut !' }])
})
