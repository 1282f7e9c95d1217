#!/usr/bin/env node
import { Refusal } from '@tandem/domain/common/refusal'
import { Command } from 'commander'
import dotenv from 'dotenv'
import { loadSettings } from '../lib/settings'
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
registerMatch(program)

try {
  dotenv.config({ quiet: true })
  loadSettings(process.env)
  await program.parseAsync()
} catch (error) {
  console.error(error instanceof Refusal ? `error: ${error.message}` : error)
  process.exitCode = 1
}
