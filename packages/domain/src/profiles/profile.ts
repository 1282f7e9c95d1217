import { z } from 'zod'
import { fault, type Reason } from '../common/faults'
import { Language } from '../common/languages'
import { isVisible, optionalText, requiredText } from '../common/text'
import { Id, Instant, setOf } from '../common/values'
import { Availability, Interest, Level, LevelSource, Mode, Skill } from './traits'

export const LANGUAGE_LIMIT = 5
export const BIO_LIMIT = 300

const NAME_LIMIT = 60
const onOneLine = (name: string) => name.replace(/\s+/g, ' ')

export const DisplayName = requiredText('displayName', NAME_LIMIT).overwrite(onOneLine)

const PreferredName = optionalText('displayName', NAME_LIMIT)
  .overwrite((name) => (isVisible(name) ? onOneLine(name) : ''))
  .describe('What greetings call the learner. If it is empty, they use the whole name.')

const Languages = setOf(Language).max(
  LANGUAGE_LIMIT,
  fault({ key: 'rules.profile.tooManyLanguages', facts: { max: LANGUAGE_LIMIT } }),
)

/** What a learner fills in at sign-up, and can edit later. */
export const ProfileFields = z.object({
  displayName: DisplayName,
  preferredName: PreferredName.optional(),
  nativeLanguages: Languages.min(1, fault('rules.profile.nativeMissing')),
  fluentLanguages: Languages.optional().describe('Spoken well enough to teach. A native language is left out of it.'),
  acceptsFluent: z.boolean().optional().describe('A partner who is fluent, but no native speaker, would suit.'),
  targetLanguages: Languages.min(1, fault('rules.profile.targetMissing')),
  goals: setOf(Skill).min(1, fault('rules.choose.skill')),
  interests: setOf(Interest),
  availability: Availability.refine((slots) => slots.includes(1), fault('rules.profile.neverFree')),
  mode: Mode,
  bio: optionalText('bio', BIO_LIMIT),
})
export type ProfileFields = z.infer<typeof ProfileFields>

/** The message for a language chosen as both native and target, if there is one. */
export function languageClash(fields: Pick<ProfileFields, 'nativeLanguages' | 'targetLanguages'>) {
  const clash = fields.targetLanguages.find((language) => fields.nativeLanguages.includes(language))
  return clash ? ({ key: 'rules.profile.languageClash', facts: { language: clash } } satisfies Reason) : undefined
}

export const Target = z.object({
  language: Language,
  level: Level,
  levelSource: LevelSource.nullable().describe('Null until the learner has set a level; it counts as A0 until then.'),
  testScore: z.number().nullable(),
  testedAt: Instant.nullable(),
  looking: z.boolean(),
  waitingSince: Instant.nullable().describe('Set while the seat is open: active, looking and without a tandem.'),
  tandemId: Id.nullable().describe('The active tandem in this language.'),
  askToLookAgain: z.boolean().describe('A tandem ended, and the learner has not said whether to look again.'),
})
export type Target = z.infer<typeof Target>

export const Profile = ProfileFields.omit({ displayName: true, preferredName: true, targetLanguages: true }).extend({
  targets: z.array(Target),
})
export type Profile = z.infer<typeof Profile>
