import { expect, test } from 'vitest'
import { installationWithPair, onMysql } from './installation'

test.skipIf(onMysql)('a second server on one SQLite folder is refused, and a start after a kill is not', async () => {
  const { serve } = await installationWithPair()
  const first = await serve()
  await expect(serve()).rejects.toThrow(/DATA_DIR: Another server is using/)
  expect(await first.say('Still here')).toMatchObject({ seq: 1 })

  await first.stop('SIGKILL')
  expect(await (await serve()).say('Back again')).toMatchObject({ seq: 2 })
})
