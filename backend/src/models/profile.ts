import type { Availability, Interest, Level, LevelSource, Mode, Skill } from '@tandem/domain/profiles/traits'
import { column, defineTable } from '../lib/database/table'

export const ProfileRow = defineTable('profiles', {
  userId: column.text().key(),
  nativeLanguages: column.json<string[]>(),
  fluentLanguages: column.json<string[]>(),
  acceptsFluent: column.flag().default(false),
  goals: column.json<Skill[]>(),
  interests: column.json<Interest[]>(),
  availability: column.json<Availability>(),
  mode: column.text<Mode>(),
  bio: column.text(),
})
export type ProfileRow = InstanceType<typeof ProfileRow>

/** One learner's one target language. */
export const SeatRow = defineTable('seats', {
  userId: column.text().key(),
  language: column.text().key(),
  universityId: column.text(),
  position: column.number(),
  level: column.text<Level>().default('A0'),
  levelSource: column.text<LevelSource>().nullable(),
  testScore: column.number().nullable(),
  testedAt: column.instant().nullable(),
  looking: column.flag().default(true),
  askToLookAgain: column.flag().default(false),
  /** The active tandem. Being one column, it cannot hold two. */
  tandemId: column.text().nullable(),
  /** Set exactly while the seat is open; `updateSeatsAndProposals` keeps it so. */
  waitingSince: column.instant().nullable(),
})
export type SeatRow = InstanceType<typeof SeatRow>
