import { randomUUID } from 'node:crypto'
import { Refusal } from '@tandem/domain/common/refusal'
import { hasPlacementTest } from '@tandem/domain/placement/bands'
import type { Attempt, GivenAnswer } from '@tandem/domain/placement/contract'
import { transaction } from '../../lib/database/transaction'
import { announceChange, userRoom } from '../../lib/live'
import { AttemptRow } from '../../models/placement'
import { recordLevel, requireSeat } from '../profiles/seats'
import { lockUsers } from '../users/users'
import { banks } from './bank'
import type { Bank } from './bank/draw'
import { askNext, promptsOf, toAttempt } from './progress'

function requireBank(language: string): Bank {
  if (hasPlacementTest(language)) return banks[language]
  throw new Refusal('not_found', { key: 'refusals.placement.noTest', facts: { language } })
}

async function latestAttempt(userId: string, language: string): Promise<AttemptRow | null> {
  await requireSeat(userId, language)
  return AttemptRow.findOne({ where: { userId, language } })
}

export async function findAttempt(userId: string, language: string): Promise<Attempt | null> {
  const attempt = await latestAttempt(userId, language)
  return attempt && toAttempt(attempt)
}

/** The learner's level stays as it is until the new attempt is over. */
export function startAttempt(userId: string, language: string, { startOver = false } = {}): Promise<Attempt> {
  return transaction(async () => {
    await lockUsers([userId])
    const latest = await latestAttempt(userId, language)
    const resumed = latest && toAttempt(latest)
    if (resumed?.question && !startOver) return resumed

    const earlierPrompts = promptsOf(latest?.items ?? [])
    const progress = askNext(requireBank(language), { items: [], choices: [] }, earlierPrompts)
    const fresh = { id: randomUUID(), earlierPrompts, ...progress }
    const attempt = await (latest ? latest.update(fresh) : AttemptRow.create({ userId, language, ...fresh }))
    announceChange([userRoom(userId)], 'placement')
    return toAttempt(attempt)
  })
}

export function answerQuestion(userId: string, { language, attemptId, number, choice }: GivenAnswer): Promise<Attempt> {
  return transaction(async () => {
    await lockUsers([userId])
    const attempt = await latestAttempt(userId, language)
    if (attempt?.id !== attemptId) throw new Refusal('conflict', 'refusals.placement.restarted')
    const { items, choices, earlierPrompts } = attempt
    if (number <= choices.length) return toAttempt(attempt)
    if (number > items.length)
      throw new Refusal('conflict', { key: 'refusals.placement.answerFirst', facts: { number: items.length } })

    await attempt.update(askNext(requireBank(language), { items, choices: [...choices, choice] }, earlierPrompts))
    const answered = toAttempt(attempt)
    if (answered.result) {
      const { level, correct } = answered.result
      await recordLevel(userId, language, { level, levelSource: 'tested', testScore: correct })
    }
    announceChange([userRoom(userId)], 'placement')
    return answered
  })
}
