import { defineConfig } from 'vitest/config'
import { patience } from './vitest.config.ts'

// Apart from the other tests, since these need DATABASE_URL, redis-server, nginx and openssl.
export default defineConfig({
  test: {
    ...patience,
    include: ['backend/test/cluster/*.test.ts'],
    globalSetup: 'backend/test/helpers/build.ts',
  },
})
