import { defineConfig } from 'vitest/config'

export const patience = { testTimeout: 300_000, hookTimeout: 300_000, expect: { poll: { timeout: 20_000 } } }

export default defineConfig({
  test: {
    projects: [
      { test: { ...patience, name: 'packages', include: ['packages/*/{src,test}/**/*.test.ts'] } },
      {
        test: {
          ...patience,
          name: 'backend',
          include: ['backend/test/**/*.test.ts'],
          exclude: ['backend/test/cluster/**'],
          globalSetup: 'backend/test/helpers/build.ts',
        },
      },
    ],
  },
})
