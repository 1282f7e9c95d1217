import { homedir } from 'node:os'
import { resolve } from 'node:path'
import { Refusal } from '@tandem/domain/common/refusal'
import envPaths from 'env-paths'
import { z } from 'zod'
import { mailSettings, refusePartialMailSettings } from './mail/settings'

const Proxy = z.union([z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
// Express refuses the subnet of all addresses.
const isProxy = (entry: string) => Proxy.safeParse(entry).success && !entry.endsWith('/0')

/** A .env file is read without a shell, so nothing has expanded its tilde. */
const toAbsolutePath = (path: string) => resolve(path.replace(/^~(?=$|\/)/, homedir))

const IceServerList = z
  .string()
  .transform((list) => list.split(/[\s,]+/).filter(Boolean))
  .pipe(z.array(z.string().regex(/^(stun|turn)s?:[^/@]+$/, 'Write each as stun:host:port or turn:host:port.')))

/** Every setting, each also described in .env.example. */
export const Settings = z
  .object({
    HOST: z
      .union([z.hostname(), z.ipv6()], 'Give an address or a host name, without a scheme or a port.')
      .default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    DATA_DIR: z
      .string()
      .transform(toAbsolutePath)
      .default(envPaths('tandem', { suffix: '' }).data),
    DATABASE_URL: z
      .url({ protocol: /^(mysql|mariadb)$/, error: 'Write it as mysql://user:password@host:3306/database.' })
      .optional(),
    REDIS_URL: z.url({ protocol: /^rediss?$/, error: 'Write it as redis://:password@host:6379.' }).optional(),
    TRUST_PROXY: z
      .string()
      .refine((list) => list.split(/ *, */).every(isProxy), 'List addresses or subnets with commas, or loopback.')
      .default('loopback'),
    LOG_LEVEL: z.enum(['error', 'warn', 'info', 'http']).default('info'),
    RATE_LIMIT_SCALE: z.coerce.number().positive().default(1),
    MEDIA_QUOTA_MB: z.coerce.number().positive().default(200),
    CALL_RING_SECONDS: z.coerce.number().positive().default(45),
    ICE_SERVERS: IceServerList.default([]),
    TURN_SECRET: z.string().optional(),
    ...mailSettings,
  })
  .superRefine(refusePartialMailSettings)
  .refine(({ ICE_SERVERS, TURN_SECRET }) => TURN_SECRET || !/(^|,)turn/.test(String(ICE_SERVERS)), {
    path: ['TURN_SECRET'],
    message: 'TURN_SECRET is needed for a TURN server in ICE_SERVERS.',
  })
export type Settings = z.infer<typeof Settings>

export let settings = Settings.parse({})

/** Refuses a bad setting by its name, without its value, which may hold a password. An empty one counts as unset. */
export function loadSettings(environment: Record<string, string | undefined>): void {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined])
  const { data, error } = Settings.safeParse(Object.fromEntries(given))
  if (error)
    throw Refusal.inWords('invalid', error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join('\n'))
  if (data.REDIS_URL && !data.DATABASE_URL)
    throw Refusal.inWords(
      'invalid',
      'REDIS_URL: Servers cannot share SQLite. Set DATABASE_URL too, or unset REDIS_URL.',
    )
  settings = data
}
