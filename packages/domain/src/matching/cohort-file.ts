import { z } from 'zod'
import { inField, readFault, type Wording } from '../common/faults'
import { Language } from '../common/languages'
import { Refusal } from '../common/refusal'
import { fold } from '../common/search'
import { optionalText, requiredText } from '../common/text'
import { DAY_MS, setOf } from '../common/values'
import { Availability, Level, Mode, TimeZone } from '../profiles/traits'
import { LANGUAGE_LIMIT, languageClash } from '../profiles/profile'
import type { Cohort } from './cohort'

const LEARNER_LIMIT = 200_000
const TAG_LIMIT = 100

const Key = requiredText('id', 200)

const MOMENT_HINT = 'Use a date or moment such as 2027-03-01T09:00:00Z.'

const Moment = z
  .string(MOMENT_HINT)
  .trim()
  .overwrite((moment) => moment.replace(' ', 'T'))
  .pipe(z.union([z.iso.datetime({ offset: true }), z.iso.date()], MOMENT_HINT))

const Target = z.object({
  language: Language,
  level: z.string().trim().toUpperCase().pipe(Level),
  // A spreadsheet's empty cell arrives as empty text.
  waitingSince: z.preprocess((since) => (since === '' ? null : since), Moment.nullish()),
})

const Learner = z.object({
  id: Key,
  universityId: Key,
  nativeLanguages: setOf(Language).max(LANGUAGE_LIMIT),
  targets: z.array(Target).max(LANGUAGE_LIMIT),
  interests: setOf(optionalText('interest', 200).overwrite(fold))
    .overwrite((tags) => tags.filter(Boolean))
    .max(TAG_LIMIT),
  availability: Availability,
  mode: z
    .string()
    .overwrite((mode) => fold(mode).replace(/^in ?person$/, 'in_person'))
    .pipe(Mode),
})

const CohortFile = z.object({
  at: Moment,
  universities: z.array(z.object({ id: Key, timeZone: TimeZone, isPartner: z.boolean() })),
  learners: z.array(Learner).max(LEARNER_LIMIT),
  blocks: z.array(z.tuple([Key, Key])),
})
type CohortFile = z.infer<typeof CohortFile>

function refuse(path: readonly PropertyKey[], problem: Wording): never {
  const field = z.core.toDotPath(path)
  throw new Refusal('invalid', { wording: inField(field, problem) }, { field })
}

/** Refuses a list in which two items have the same `key`, and returns the keys' values. */
function distinct<Field extends string>(items: Record<Field, string>[], key: Field, path: PropertyKey[]): Set<string> {
  const seen = new Set<string>()
  items.forEach(({ [key]: value }, index) => {
    if (seen.has(value)) refuse([...path, index, key], `"${value}" appears twice.`)
    seen.add(value)
  })
  return seen
}

function checkReferences({ universities, learners, blocks }: CohortFile): void {
  const universityIds = distinct(universities, 'id', ['universities'])
  const learnerIds = distinct(learners, 'id', ['learners'])
  learners.forEach(({ universityId, nativeLanguages, targets }, index) => {
    if (!universityIds.has(universityId)) {
      refuse(['learners', index, 'universityId'], `No university has the id "${universityId}".`)
    }
    const path = ['learners', index, 'targets']
    const clash = languageClash({ nativeLanguages, targetLanguages: [...distinct(targets, 'language', path)] })
    if (clash) refuse(path, clash)
  })
  blocks.forEach((pair, index) => {
    const unknown = pair.find((id) => !learnerIds.has(id))
    if (unknown) refuse(['blocks', index], `No learner has the id "${unknown}".`)
  })
}

/** A wait may start on the day of the run, since `at` can be a date, which stands for the start of that day. */
function checkWaits({ at, learners }: CohortFile): void {
  const dayAfter = Date.parse(at) + DAY_MS
  learners.forEach(({ targets }, index) => {
    const late = targets.findIndex(({ waitingSince }) => waitingSince && Date.parse(waitingSince) >= dayAfter)
    if (late >= 0)
      refuse(['learners', index, 'targets', late, 'waitingSince'], `This is after the day of the run, ${at}.`)
  })
}

/** Checks and tidies the JSON of a cohort file. A refusal starts with the field at fault. */
export function parseCohort(json: unknown): Cohort {
  const result = CohortFile.safeParse(json)
  if (!result.success) refuse(result.error.issues[0]!.path, readFault(result.error.issues[0]!.message))
  checkReferences(result.data)
  checkWaits(result.data)
  const { at, universities, learners, blocks } = result.data
  return { at: new Date(at), universities, learners, excludedPairs: blocks }
}
