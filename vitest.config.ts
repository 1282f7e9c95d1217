import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: 'packages', include: ['packages/*/{src,test}/**/*.test.ts'] } },
      {
        extends: true,
        test: { name: 'backend', include: ['backend/test/**/*.test.ts'], env: { LOG_LEVEL: 'error' } },
      },
    ],
  },
})
