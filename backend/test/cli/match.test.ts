import { execFile } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { parseCohort } from '@tandem/domain/matching/cohort-file'
import { matchCohort } from '@tandem/domain/matching/solve'
import { afterAll, expect, test } from 'vitest'
import { inWords } from '../../src/lib/wording'
import { TANDEM } from '../helpers/process'

const example = readFileSync(new URL('../../../docs/cohort.example.json', import.meta.url), 'utf8')
const pairs = [{ learnerAId: 'camille', languageA: 'en', learnerBId: 'noah', languageB: 'fr', score: 0.55 }]

const folder = mkdtempSync(join(tmpdir(), 'tandem-match-'))
afterAll(() => rmSync(folder, { recursive: true }))

function match(name: string, content?: string) {
  if (content !== undefined) writeFileSync(join(folder, name), content)
  return new Promise((resolve) => {
    execFile(process.execPath, [TANDEM, 'match', name], { cwd: folder }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    )
  })
}

function edited(edit) {
  const cohort = JSON.parse(example)
  edit(cohort)
  return cohort
}

function printedFaultOf(file) {
  try {
    parseCohort(file)
  } catch (refusal) {
    return inWords('en', refusal.wording)
  }
}

test('prints the pair of the worked example', async () => {
  const { code, stdout } = await match('example.json', example)
  expect([code, JSON.parse(stdout)]).toEqual([0, { ms: expect.any(Number), pairs }])
})

test('a BOM, other case, spaces and repeats give the same result as clean input', async () => {
  const untidy = edited(({ learners: [camille, noah] }) => {
    camille.nativeLanguages = [' FR', 'fr']
    camille.targets = [{ language: 'EN', level: 'b2 ' }]
    camille.interests = ['Cafés', 'FILMS ', 'films', 'Rock  climbing', '']
    noah.interests = ['films', 'rock climbing', 'music']
    noah.mode = 'Online'
  })
  const { stdout } = await match('untidy.json', `\ufeff${JSON.stringify(untidy)}\r\n`)
  expect(JSON.parse(stdout).pairs).toEqual(pairs)
})

test.each([
  ['2027-01-04', 'lea'],
  [' 2027-01-04 09:00:00+01:00', 'lea'],
  ['2027-02-01T20:00:00Z', 'camille'],
  ['', 'camille'],
  [null, 'camille'],
])('a lower score with waitingSince %j gives the partner to %s', (waitingSince, chosen) => {
  const file = edited(({ learners }) =>
    learners.push({ ...learners[0], id: 'lea', targets: [{ language: 'en', level: 'C2', waitingSince }] }),
  )
  expect(matchCohort(parseCohort(file))).toMatchObject([{ learnerAId: chosen, learnerBId: 'noah' }])
})

test.each([
  ['04/01/2027', 'Use a date'],
  ['2027-02-30', 'Use a date'],
  ['2027-01-04T09:00:00', 'Use a date'],
  [1799000000, 'Use a date'],
  ['2072-01-04', 'This is after the day of the run'],
])('refuses waitingSince %j', (waitingSince, message) => {
  const file = edited(({ learners }) => (learners[1].targets[0].waitingSince = waitingSince))
  expect(printedFaultOf(file)).toContain(`learners[1].targets[0].waitingSince: ${message}`)
})

test.each([
  ['missing.json', undefined, /^error: Cannot read missing\.json .*no such file/],
  ['table.json', 'id,mode\n1,both', /^error: Cannot read table\.json as JSON/],
  ['no-zone.json', example.replace('Europe/Paris', 'Lyon'), /^error: universities\[0\]\.timeZone: Use an IANA/],
])('refuses %s with the reason', async (name, content, message) => {
  expect(await match(name, content)).toEqual({ code: 1, stdout: '', stderr: expect.stringMatching(message) })
})

test.each([
  ['learners[1].universityId: No university has the id "oslo"', (file) => (file.learners[1].universityId = 'oslo')],
  ['learners[1].id: "camille" appears twice', (file) => (file.learners[1].id = 'camille')],
  ['universities[1].id: "lyon" appears twice', (file) => (file.universities[1].id = 'lyon')],
  ['learners[0].targets[1].language: "en" appears twice', ({ learners: [{ targets }] }) => targets.push(targets[0])],
  ['learners[0].targets: English cannot be both', (file) => file.learners[0].nativeLanguages.push('en')],
  ['learners[0].targets[0].level', (file) => (file.learners[0].targets[0].level = 'B3')],
  ['learners[0].nativeLanguages[0]: Use a two-letter', (file) => (file.learners[0].nativeLanguages = ['French'])],
  ['learners[0].availability: Availability has 21 slots', (file) => file.learners[0].availability.pop()],
  ['learners[0].interests[0]', (file) => (file.learners[0].interests = [7])],
  ['learners[0].mode', (file) => delete file.learners[0].mode],
  ['blocks[0]: No learner has the id "zoe"', (file) => file.blocks.push(['noah', 'zoe'])],
  ['at: Use a date', (file) => (file.at = '01/02/2027')],
])('names the field: %s', (message, edit) => {
  expect(printedFaultOf(edited(edit))).toContain(message)
})
