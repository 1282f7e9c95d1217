import { HOUR_MS } from '@tandem/domain/common/values'
import { wallTimeAt } from '@tandem/domain/common/zones'
import { col, fn, type Model, type ModelStatic, type WhereOptions } from 'sequelize'
import { transaction } from '../../lib/database/transaction'
import { loadMailState, MailDigestRow } from '../../models/mail'
import { ProposalRow } from '../../models/matching'
import { SheetRow } from '../../models/sheet'
import { ThreadRow } from '../../models/support'
import { UserRow } from '../../models/user'
import { queueMails } from '../notifications/mail-queue'
import type { MailContext } from '../notifications/mailed-kinds'
import { whereOpenAt } from '../proposals/proposals'
import { allUniversities } from '../universities/universities'
import { coordinatorIdsOf } from '../users/users'
import { mutedCategoriesOf } from './choices'
import type { MailContent } from './content'

const MORNING = { from: '07:00', until: '12:00' }
const CURRENT_FOR_MS = 12 * HOUR_MS

/** Queues each university's digests once a day, in its morning. */
export async function queueDigests(now = Date.now()): Promise<void> {
  const lastDays = new Map((await MailDigestRow.findAll()).map((row) => [row.universityId, row.queuedOn]))
  for (const { id: universityId, timeZone } of await allUniversities()) {
    const { date, time } = wallTimeAt(now, timeZone)
    if (time < MORNING.from || time >= MORNING.until || lastDays.get(universityId) === date) continue
    await transaction(async () => {
      await loadMailState({ lock: true })
      if ((await MailDigestRow.findByPk(universityId))?.queuedOn === date) return
      await MailDigestRow.upsert({ universityId, queuedOn: date })
      const readers = await coordinatorIdsOf(universityId)
      await queueMails(readers.map((userId) => ({ userId, kind: 'digest', expiresAt: now + CURRENT_FOR_MS })))
    })
  }
}

async function tally<Row extends Model>(model: ModelStatic<Row>, where: WhereOptions, arrivedAt: keyof Row & string) {
  const totals = await model.findOne({
    where,
    attributes: [
      [fn('COUNT', col('*')), 'count'],
      [fn('MAX', col(arrivedAt)), 'latest'],
    ],
    raw: true,
  })
  return totals as unknown as { count: number; latest: number }
}

async function waitingAt(universityId: string) {
  const pending = { universityId, status: 'pending' }
  const sections = [
    { name: 'learners', ...(await tally(UserRow, { ...pending, role: 'learner' }, 'createdAt')) },
    { name: 'support', ...(await tally(ThreadRow, { universityId, state: 'waiting' }, 'waitingSince')) },
    { name: 'matching', ...(await tally(ProposalRow, whereOpenAt(universityId), 'proposedAt')) },
    { name: 'sheets', ...(await tally(SheetRow, pending, 'submittedAt')) },
  ] as const
  return sections.filter(({ count }) => count > 0)
}

/** What waits for a coordinator. There is no digest unless some of it came after mail was switched on. */
export async function digestContent({ reader }: MailContext): Promise<MailContent | undefined> {
  if ((await mutedCategoriesOf(reader.id)).has('digest')) return undefined
  const sections = await waitingAt(reader.universityId)
  const { switchedOnAt } = await loadMailState()
  if (!sections.some(({ latest }) => latest > (switchedOnAt ?? Infinity))) return undefined
  return {
    subject: { key: 'mail.digest.subject' },
    paragraphs: sections.map(({ name, count }) => ({
      text: { key: `mail.digest.${name}`, facts: { count } },
      path: `/coordinator/${name}`,
    })),
    button: { key: 'mail.open.app', path: '/coordinator' },
    categories: ['digest'],
  }
}
