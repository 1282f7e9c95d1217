import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { Refusal } from '@tandem/domain/common/refusal'
import type { Command } from 'commander'
import { settings } from '../lib/settings'
import { startServer } from '../server'
import { hasAnyCoordinator } from '../services/accounts/coordinators'
import { withDatabase } from './with-database'

const WEB_FOLDER = fileURLToPath(new URL('web', import.meta.url))

const FIRST_STEPS = `
This installation has no accounts yet. Add a university and its first coordinator
(in a checkout, "tandem" is "npm run -s tandem --"):

  tandem university add --name "Example University" --country France --domains uni.example \\
    --time-zone Europe/Paris --contact tandem@uni.example
  tandem coordinator add --university "Example University" --name "Your Name" --email you@uni.example
`

function explainBusyPort(error: NodeJS.ErrnoException): never {
  if (error.code !== 'EADDRINUSE') throw error
  throw new Refusal('conflict', `Port ${settings.PORT} is in use. Stop what uses it, or set PORT to another.`)
}

/** Serves until the process is told to stop. */
export async function serveUntilStopped(onListening: (url: string) => Promise<void> | void): Promise<void> {
  const stopRequested = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')])
  const server = await startServer(existsSync(WEB_FOLDER) ? WEB_FOLDER : undefined).catch(explainBusyPort)
  await onListening(server.url)
  await stopRequested
  await server.stop()
}

export function registerServe(program: Command): void {
  program
    .command('serve')
    .description('run the server and the web app')
    .action(() =>
      withDatabase(() =>
        serveUntilStopped(async (url) => {
          console.log(`Tandem is running at ${url}`)
          if (!(await hasAnyCoordinator())) console.log(FIRST_STEPS)
        }),
      ),
    )
}
