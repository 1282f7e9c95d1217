import { readFile } from 'node:fs/promises'
import { Refusal } from '@tandem/domain/common/refusal'
import { parseCohort } from '@tandem/domain/matching/cohort-file'
import { matchCohort } from '@tandem/domain/matching/solve'
import type { Command } from 'commander'

async function readJson(file: string): Promise<unknown> {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file)))
  } catch (error) {
    throw Refusal.inWords('invalid', `Cannot read ${file} as JSON in UTF-8: ${(error as Error).message}`)
  }
}

export function registerMatch(program: Command): void {
  program
    .command('match')
    .description('print the best pairs for a cohort file, without touching the database')
    .argument('<file>', 'JSON with at, universities, learners and blocks: see docs/matching.md')
    .action(async (file: string) => {
      const cohort = parseCohort(await readJson(file))
      const startedAt = performance.now()
      const pairs = matchCohort(cohort)
      console.log(JSON.stringify({ ms: Math.ceil(performance.now() - startedAt), pairs }))
    })
}
