#!/usr/bin/env node
import { resolve } from 'node:path'
import { Refusal } from '@tandem/domain/common/refusal'
import { Command } from 'commander'
import dotenv from 'dotenv'
import { logFailure } from '../lib/log'
import { loadSettings } from '../lib/settings'
import { inWords } from '../lib/wording'
import { registerBackup } from './backup'
import { registerCoordinator } from './coordinator'
import { registerDemo } from './demo'
import { registerLearner } from './learner'
import { registerMail } from './mail'
import { registerMatch } from './match'
import { registerServe } from './serve'
import { registerUniversity } from './university'

const program = new Command('tandem')
  .description('Runs and administers a Tandem Language Exchange. Settings come from the environment or a .env file.')
  .showHelpAfterError('Add --help to see the usage.')

registerServe(program)
registerDemo(program)
registerUniversity(program)
registerCoordinator(program)
registerLearner(program)
registerBackup(program)
registerMail(program)
registerMatch(program)

/** Going on without a file that is there would start an empty installation with the default settings. */
function readEnvFile(): void {
  const code: string | undefined = dotenv.config({ quiet: true }).error?.code
  if (code && code !== 'ENOENT' && code !== 'EISDIR')
    throw Refusal.inWords('invalid', `Cannot read ${resolve('.env')} (${code}).`)
}

try {
  readEnvFile()
  loadSettings(process.env)
  await program.parseAsync()
} catch (error) {
  if (error instanceof Refusal) console.error(`error: ${inWords('en', error.wording)}`)
  else logFailure('the command', error)
  process.exitCode = 1
}
