import { parseOrRefuse } from '@tandem/domain/common/refusal'
import envPaths from 'env-paths'
import { z } from 'zod'

/** Every setting, each also described in .env.example. */
export const Settings = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  DATA_DIR: z.string().default(envPaths('tandem', { suffix: '' }).data),
  DATABASE_URL: z.url({ protocol: /^(mysql|mariadb)$/ }).optional(),
  TRUST_PROXY: z.string().default('loopback'),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'http']).default('info'),
  RATE_LIMIT_SCALE: z.coerce.number().positive().default(1),
})
export type Settings = z.infer<typeof Settings>

export let settings = Settings.parse({})

/** Refuses a bad setting by its name. An empty one counts as unset. */
export function loadSettings(environment: Record<string, string | undefined>): void {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined])
  settings = parseOrRefuse(Settings, Object.fromEntries(given))
}
