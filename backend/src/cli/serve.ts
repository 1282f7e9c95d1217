import { existsSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { Refusal } from '@tandem/domain/common/refusal'
import type { Command } from 'commander'
import type { Router } from 'express'
import { withDatabase } from '../database'
import { log } from '../lib/log'
import { settings } from '../lib/settings'
import { startServer } from '../server'
import { hasAnyCoordinator } from '../services/accounts/coordinators'
import { asOnlyServer } from './only-server'
import { refuseIfDatabaseLost, whenToStop } from './stopping'

const WEB_FOLDER = fileURLToPath(new URL('web', import.meta.url))

const FIRST_STEPS = `
This installation has no accounts yet. Add a university and its first coordinator
("tandem" is "npx tandem" where the package is installed, and "npm run -s tandem --" in a checkout):

  tandem university add --name "Example University" --country France --domains uni.example \\
    --time-zone Europe/Paris --contact tandem@uni.example
  tandem coordinator add --university "Example University" --name "Your Name" --email you@uni.example
`

function explainListening(error: NodeJS.ErrnoException): never {
  const { HOST, PORT } = settings
  if (error.code === 'EADDRINUSE')
    throw Refusal.inWords('conflict', `Port ${PORT} is in use. Stop what uses it, or set PORT to another.`)
  if (error.syscall !== 'listen' && error.syscall !== 'getaddrinfo') throw error
  if (error.code === 'EACCES') throw Refusal.inWords('invalid', `PORT: This user may not listen on port ${PORT}.`)
  throw Refusal.inWords('invalid', `HOST: ${HOST} is not an address of this machine.`)
}

/** Serves until the process is told to stop, or its database is gone. */
export async function serveUntilStopped(
  onListening: (url: string) => Promise<void> | void,
  extraPages?: Router,
): Promise<void> {
  const stopRequested = whenToStop()
  const server = await startServer(existsSync(WEB_FOLDER) ? WEB_FOLDER : undefined, extraPages).catch(explainListening)
  try {
    await onListening(server.url)
    log.info('stopping', { reason: await stopRequested })
  } finally {
    await server.stop()
  }
  refuseIfDatabaseLost()
}

async function printWelcome(url: string): Promise<void> {
  const firstSteps = (await hasAnyCoordinator()) ? '' : `\n${FIRST_STEPS}`
  console.log(`Tandem is running at ${url}${firstSteps}`)
}

export function registerServe(program: Command): void {
  program
    .command('serve')
    .description('run the server and the web app')
    .action(() => asOnlyServer(() => withDatabase(() => serveUntilStopped(printWelcome))))
}
