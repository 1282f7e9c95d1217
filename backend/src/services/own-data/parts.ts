import { setImmediate as nextTurn } from 'node:timers/promises'
import type { Page, PageRequest } from '@tandem/domain/common/paging'
import type { MessageExtras } from '@tandem/domain/conversations/message'
import { fileNameOf } from '@tandem/domain/media/media'
import type { Attributes, Model, ModelStatic, WhereOptions } from 'sequelize'
import { findPage, orderBy } from '../../lib/database/paging'
import { toInstant } from '../../lib/time'
import { MessageRow } from '../../models/conversation'
import { EventRow, RegistrationRow } from '../../models/event'
import { PartnerWishRow } from '../../models/matching'
import { MeetingRow } from '../../models/meeting'
import { NotebookItemRow } from '../../models/notebook'
import { whereEitherLearner } from '../../models/pair'
import { AttemptRow } from '../../models/placement'
import { SheetRow, toSkills } from '../../models/sheet'
import { TandemRow } from '../../models/tandem'
import { listMyCalls } from '../calls/own-calls'
import { listNotifications } from '../notifications/list'
import { listMyReports } from '../reports/my-reports'
import { getMyTandem } from '../tandems/my-tandems'

const PAGE_SIZE = 100

async function* itemsOf<Item>(read: (request: PageRequest) => Promise<Page<Item>>): AsyncGenerator<Item> {
  let cursor: string | undefined
  do {
    const page = await read({ cursor, limit: PAGE_SIZE })
    yield* page.items
    cursor = page.nextCursor ?? undefined
    // SQLite answers at once, so nothing else would get a turn.
    await nextTurn()
  } while (cursor)
}

const rowsOf = <Row extends Model>(
  table: ModelStatic<Row>,
  where: WhereOptions<Attributes<Row>>,
  ...order: (keyof Attributes<Row> & string)[]
) => itemsOf((request) => findPage(table, { where, order: orderBy('ASC', ...order) }, request))

const tandemsOf = (learnerId: string) => rowsOf(TandemRow, whereEitherLearner(learnerId), 'createdAt', 'id')

/** A correction's original is left out, since the partner wrote it. */
function contentOf({ sentAt, body, extras }: InstanceType<typeof MessageRow>) {
  const { correction, attachment, media, senderName } = JSON.parse(extras ?? '{}') as MessageExtras
  const file = media && `media/${fileNameOf(media)}`
  return { sentAt: toInstant(sentAt), senderName, body, correctionNote: correction?.note, attachment, file }
}

async function* notebookItems(userId: string, kinds: string[]) {
  for await (const { kind, content } of rowsOf(NotebookItemRow, { userId }, 'revision'))
    if (kinds.includes(kind)) yield content
}

/**
 * Each part becomes one JSON list in "Download my data". It holds what the learner stored or did, and of other people no
 * more than the app shows them: no partner's message or profile, no coordinator's note, and no report or block on them.
 */
export const parts: Record<string, (learnerId: string) => AsyncIterable<object>> = {
  async *tandems(learnerId) {
    for await (const { id, endedById, endNote } of tandemsOf(learnerId)) {
      const { partner, ...tandem } = await getMyTandem(learnerId, id)
      yield { ...tandem, partnerName: partner.displayName, yourEndNote: endedById === learnerId ? endNote : null }
    }
  },
  async *wishes(userId) {
    for await (const { language, tandemId, createdAt } of rowsOf(PartnerWishRow, { userId }, 'id'))
      yield { language, tandemToCarryOn: tandemId, askedAt: toInstant(createdAt) }
  },
  async *messages(learnerId) {
    for await (const { id, learnerAId } of tandemsOf(learnerId)) {
      const side = learnerAId === learnerId ? 'a' : 'b'
      for await (const message of rowsOf(MessageRow, { conversationId: id, side }, 'seq'))
        yield { tandemId: id, ...contentOf(message) }
    }
  },
  async *support(learnerId) {
    for await (const message of rowsOf(MessageRow, { conversationId: learnerId }, 'seq'))
      yield { from: message.side === 'a' ? 'you' : 'coordinator', ...contentOf(message) }
  },
  calls: (learnerId) => itemsOf((request) => listMyCalls(learnerId, request)),
  async *meetings(learnerId) {
    for await (const { id: tandemId, learnerAId } of tandemsOf(learnerId)) {
      for await (const meeting of rowsOf(MeetingRow, { tandemId }, 'startsAt', 'id')) {
        const { status, startsAt, minutes, place } = meeting
        const minutesYouSaid = learnerAId === learnerId ? meeting.minutesSaidByA : meeting.minutesSaidByB
        yield { tandemId, status, startsAt: toInstant(startsAt), minutes, place, minutesYouSaid }
      }
    }
  },
  vocabulary: (learnerId) => notebookItems(learnerId, ['list', 'word']),
  journal: (learnerId) => notebookItems(learnerId, ['journal']),
  async *placement(userId) {
    for await (const { language, items, choices } of rowsOf(AttemptRow, { userId }, 'language')) {
      for (const [index, choice] of choices.entries()) {
        const { prompt, options } = items[index]!
        yield { language, question: prompt, answer: choice === null ? null : options[choice] }
      }
    }
  },
  async *sheets(authorId) {
    for await (const sheet of rowsOf(SheetRow, { authorId }, 'submittedAt', 'id')) {
      const { title, language, level, skillBits, body, status, reason, submittedAt } = sheet
      const skills = toSkills(skillBits)
      yield { title, language, level, skills, body, status, reason, submittedAt: toInstant(submittedAt) }
    }
  },
  async *registrations(userId) {
    for await (const { eventId, createdAt } of rowsOf(RegistrationRow, { userId }, 'eventId')) {
      const { title, startsAt } = await EventRow.findByPk(eventId, { rejectOnEmpty: true })
      yield { event: title, startsAt: toInstant(startsAt), registeredAt: toInstant(createdAt) }
    }
  },
  reports: (learnerId) => itemsOf((request) => listMyReports(learnerId, request)),
  notifications: (learnerId) => itemsOf((request) => listNotifications(learnerId, request)),
}
