#!/usr/bin/env node
import { Refusal } from '@tandem/domain/common/refusal'
import { Command } from 'commander'
import dotenv from 'dotenv'
import { logFailure } from '../lib/log'
import { loadSettings } from '../lib/settings'
import { registerBackup } from './backup'
import { registerCoordinator } from './coordinator'
import { registerDemo } from './demo'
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
registerBackup(program)
registerMatch(program)

try {
  dotenv.config({ quiet: true })
  loadSettings(process.env)
  await program.parseAsync()
} catch (error) {
  if (error instanceof Refusal) console.error(`error: ${error.message}`)
  else logFailure('the command', error)
  process.exitCode = 1
}
