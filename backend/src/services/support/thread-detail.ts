import { advise } from '@tandem/domain/support/advise'
import { NO_CONTACT } from '@tandem/domain/support/attention'
import type { MySupport, ThreadDetail } from '@tandem/domain/support/contract'
import { starterTopicsFor } from '@tandem/domain/support/starter-topics'
import { forEachLocale } from '@tandem/domain/support/university-facts'
import type { Locale } from '@tandem/i18n/locales'
import type { Actor } from '../../lib/actor'
import { ThreadRow } from '../../models/support'
import { UserRow } from '../../models/user'
import { requireSide } from '../conversations/participants'
import { findAttentionReasons } from './attention'
import { loadContact } from './attention-candidates'
import { todayAt } from './calendar'
import { loadContext } from './context'
import { wordDraft, wordSituation } from './draft-words'
import { suggestDrafts } from './drafts'
import { usualReplyMsAt } from './inbox'
import { placeholderValuesIn } from './placeholder-values'
import { loadUniversityFacts } from './university-facts'
import { describeThread } from './views'

export async function getThread(coordinator: Actor, learnerId: string, reader: Locale): Promise<ThreadDetail> {
  await requireSide(coordinator, learnerId)
  const now = Date.now()
  const today = await todayAt(coordinator.universityId, now)
  const thread = await describeThread(learnerId, today)
  const context = await loadContext(learnerId, now)
  const contact = (await loadContact(learnerId)) ?? NO_CONTACT
  const [reason] = await findAttentionReasons([{ context, contact }], now)
  const sources = { context, coordinator, facts: await loadUniversityFacts(coordinator.universityId) }
  return {
    thread,
    context,
    situations: advise(context, now).map((plan) => wordSituation(plan, reader)),
    ...(await suggestDrafts(learnerId, sources, reader, reason?.draft)),
    attention: reason ? { ...reason, draft: wordDraft(reason.draft, sources, reader), learner: thread.learner } : null,
    placeholderValues: placeholderValuesIn('en', sources),
    placeholdersByLanguage: context.targets.map((target) => ({
      language: target.language,
      values: placeholderValuesIn('en', sources, target),
      valuesIn: forEachLocale((locale) => placeholderValuesIn(locale, sources, target)),
    })),
    today,
  }
}

/** The route's schema takes out of the context what is for coordinators only. */
export async function getMySupport(learner: Actor): Promise<MySupport> {
  const now = Date.now()
  const context = await loadContext(learner.id, now)
  const coordinatorId = (await ThreadRow.findByPk(learner.id))?.coordinatorId
  const coordinator = coordinatorId ? await UserRow.findByPk(coordinatorId) : null
  return {
    coordinatorName: coordinator?.displayName ?? null,
    usualReplyMs: await usualReplyMsAt(learner.universityId),
    topics: starterTopicsFor(context, now),
    context,
  }
}
