import { mergeEdit, type Edit } from '@tandem/domain/common/edit'
import { Refusal } from '@tandem/domain/common/refusal'
import { teachableBy } from '@tandem/domain/matching/teachable'
import { languageClash, type ProfileFields } from '@tandem/domain/profiles/profile'
import { transaction } from '../../lib/database/transaction'
import { signInNeeded } from '../../lib/dispatch'
import { announceChange, userRoom } from '../../lib/live'
import { ProfileRow, SeatRow } from '../../models/profile'
import type { UserRow } from '../../models/user'
import { activeTandemsOf, tandemSeenBy } from '../partners/find-tandems'
import { lockUsers, nameColumns } from '../users/users'
import { updateSeatsAndProposals } from './seats'
import { updateTandemModes } from './tandem-modes'

type Languages = Pick<ProfileFields, 'nativeLanguages' | 'fluentLanguages' | 'targetLanguages'>

function refuseClash(languages: Languages): void {
  const clash = languageClash(languages)
  if (clash) throw new Refusal('invalid', clash, { field: 'targetLanguages' })
}

function refuseRemoval(language: string, field: keyof Languages, kept: readonly string[]): void {
  if (kept.includes(language)) return
  throw new Refusal('invalid', { key: 'refusals.profile.hasTandem', facts: { language } }, { field })
}

const fluentOnly = ({ nativeLanguages, fluentLanguages = [] }: Languages) =>
  fluentLanguages.filter((language) => !nativeLanguages.includes(language))

async function setTargets({ id: userId, universityId }: UserRow, languages: string[], seats: SeatRow[]): Promise<void> {
  for (const seat of seats) if (!languages.includes(seat.language)) await seat.destroy()
  for (const [position, language] of languages.entries()) {
    const seat = seats.find((existing) => existing.language === language)
    await (seat ? seat.update({ position }) : SeatRow.create({ userId, language, universityId, position }))
  }
}

export async function createProfile(learner: UserRow, fields: Omit<ProfileFields, 'displayName'>): Promise<void> {
  refuseClash(fields)
  const { targetLanguages, ...traits } = fields
  await ProfileRow.create({ userId: learner.id, ...traits, fluentLanguages: fluentOnly(fields) })
  await setTargets(learner, targetLanguages, [])
  await updateSeatsAndProposals([learner])
}

export function editProfile(userId: string, edit: Edit<ProfileFields>): Promise<void> {
  const { displayName, preferredName, targetLanguages, seen, ...traits } = edit
  return transaction(async () => {
    const [learner] = await lockUsers([userId])
    const profile = await ProfileRow.findByPk(userId)
    if (!learner || !profile) throw signInNeeded()
    const seats = await SeatRow.findAll({ where: { userId }, order: ['position'] })
    const current = {
      ...profile.get({ plain: true }),
      displayName: learner.displayName,
      preferredName: learner.preferredName ?? '',
      targetLanguages: seats.map(({ language }) => language),
    }
    const languages: Languages = mergeEdit<ProfileFields>(current, edit)
    refuseClash(languages)
    const tandems = (await activeTandemsOf([userId])).map((tandem) => tandemSeenBy(tandem, userId))
    for (const { learning, teaching } of tandems) {
      refuseRemoval(learning, 'targetLanguages', languages.targetLanguages)
      const listedUnder = profile.fluentLanguages.includes(teaching) ? 'fluentLanguages' : 'nativeLanguages'
      refuseRemoval(
        teaching,
        listedUnder,
        teachableBy([...languages.nativeLanguages, ...fluentOnly(languages)], learning),
      )
    }

    if (displayName) await learner.update(nameColumns(displayName))
    if (preferredName !== undefined) await learner.update({ preferredName: preferredName || null })
    await profile.update({ ...traits, fluentLanguages: fluentOnly(languages) })
    await setTargets(learner, languages.targetLanguages, seats)
    await updateSeatsAndProposals([learner])
    await updateTandemModes(userId)
    announceChange([userId, ...tandems.map(({ partnerId }) => partnerId)].map(userRoom), 'tandems')
  })
}
