import type { Page } from '@tandem/domain/common/paging'
import { searchable, searchFor } from '@tandem/domain/common/search'
import { DRAFT_LIMIT, type Draft } from '@tandem/domain/support/advice'
import type { DraftSearch, ThreadDetail } from '@tandem/domain/support/contract'
import type { DraftPlan } from '@tandem/domain/support/drafts/wording'
import { unknownPlaceholderMessage } from '@tandem/domain/support/placeholders'
import { urgentTopics } from '@tandem/domain/support/question-topics'
import { rankDrafts, type RankedPlan } from '@tandem/domain/support/rank-drafts'
import { withSavedReplies, type RankedReply } from '@tandem/domain/support/rank-saved-replies'
import type { Locale } from '@tandem/i18n/locales'
import { say } from '@tandem/i18n/server'
import type { Actor } from '../../lib/actor'
import { byId } from '../../lib/collections'
import { positionOf, toPage } from '../../lib/database/paging'
import { SavedReplyRow } from '../../models/support'
import { requireSide } from '../conversations/participants'
import { loadContext } from './context'
import { titleOf, wordDraft, wordSavedReply } from './draft-words'
import type { ReplySources } from './placeholder-values'
import { loadQuestion } from './question'
import { loadReplyHeadings } from './saved-replies'
import { loadUniversityFacts } from './university-facts'

type Ranked = RankedPlan | RankedReply

const likeliestLanguage = (plans: RankedPlan[]) => plans.find(({ basis, language }) => basis && language)?.language

async function word(chosen: Ranked[], plans: RankedPlan[], sources: ReplySources, reader: Locale): Promise<Draft[]> {
  const replyIds = chosen.flatMap(({ kind, id }) => (kind === 'saved_reply' ? id : []))
  const replies = byId(replyIds.length > 0 ? await SavedReplyRow.findAll({ where: { id: replyIds } }) : [])
  return chosen.flatMap((one) => {
    if (one.kind !== 'saved_reply') return wordDraft(one, sources, reader)
    const body = replies.get(one.id)?.body
    // An old reply with a mistyped placeholder would be sent as typed.
    if (!body || unknownPlaceholderMessage(body)) return []
    return wordSavedReply({ ...one, body }, likeliestLanguage(plans) ?? null, sources, reader)
  })
}

/** The drafts that come with a thread. `pressing` is the one for which the learner is under Needs attention. */
export async function suggestDrafts(
  learnerId: string,
  sources: ReplySources & { coordinator: Actor },
  reader: Locale,
  pressing: DraftPlan | undefined,
): Promise<Pick<ThreadDetail, 'question' | 'drafts' | 'urgentDrafts'>> {
  const { context, coordinator } = sources
  const question = await loadQuestion(learnerId)
  const plans = rankDrafts(context, Date.now(), question, pressing)
  const replies = question ? await loadReplyHeadings(coordinator) : []
  const suggested = withSavedReplies(plans, replies, question, context.locale).filter(({ basis }) => basis)
  const urgent = urgentTopics.map((topic) => plans.find(({ id }) => id === topic)!)
  return {
    question: question?.messages ?? [],
    drafts: await word(suggested.slice(0, DRAFT_LIMIT), plans, sources, reader),
    urgentDrafts: await word(urgent, plans, sources, reader),
  }
}

/** Those whose title matches, then those that other words find. The database has searched the saved replies. */
function found(ranked: Ranked[], search: string, reader: Locale): Ranked[] {
  const matches = (text: string) => searchFor(search)(searchable(text))
  const titled = ranked.map((one) => ({ one, title: one.kind === 'saved_reply' ? one.title : titleOf(one, reader) }))
  const byOtherWords = titled.filter(
    ({ one: { kind }, title }) =>
      kind === 'saved_reply' || matches(`${title} ${say(reader, { key: `advice.searchWords.${kind}` })}`),
  )
  return [...new Set([...titled.filter(({ title }) => matches(title)), ...byOtherWords])].map(({ one }) => one)
}

export async function listDrafts(coordinator: Actor, request: DraftSearch, reader: Locale): Promise<Page<Draft>> {
  const { learnerId, search, cursor, limit } = request
  await requireSide(coordinator, learnerId)
  const now = Date.now()
  const context = await loadContext(learnerId, now)
  const question = await loadQuestion(learnerId)
  const plans = rankDrafts(context, now, question)
  const ranked = withSavedReplies(plans, await loadReplyHeadings(coordinator, search), question, context.locale)
  const placed = (search ? found(ranked, search, reader) : ranked).map((one, place) => ({ one, place }))
  const after = cursor ? Number(positionOf(cursor, 1)[0]) : -1
  const page = toPage(
    placed.filter(({ place }) => place > after),
    limit,
    ({ place }) => [place],
  )
  const sources = { context, coordinator, facts: await loadUniversityFacts(coordinator.universityId) }
  const chosen = page.items.map(({ one }) => one)
  return { ...page, items: await word(chosen, plans, sources, reader) }
}
