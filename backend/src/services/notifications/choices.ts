import type { NotificationKind } from '@tandem/domain/notifications/notification'
import { subjectOf, type NotificationSubject } from '@tandem/domain/notifications/subjects'
import { selectByKeys } from '../../lib/database/by-key'
import { announceChange, userRoom } from '../../lib/live'
import { MutedSubjectRow } from '../../models/notification'
import { UserRow } from '../../models/user'

export async function getNotificationChoices(userId: string) {
  const rows = await MutedSubjectRow.findAll({ where: { userId } })
  return { muted: rows.map(({ subject }) => subject) }
}

export async function chooseNotifications(userId: string, subject: NotificationSubject, wanted: boolean) {
  if (wanted) await MutedSubjectRow.destroy({ where: { userId, subject } })
  else await MutedSubjectRow.bulkCreate([{ userId, subject }], { ignoreDuplicates: true })
  announceChange([userRoom(userId)], 'me', 'mail')
  return getNotificationChoices(userId)
}

/** Leaves out what its user has muted, and everything for an account that has been deleted meanwhile. */
export async function onlyWanted<Notice extends { userId: string; kind: NotificationKind }>(notices: Notice[]) {
  const keys = [...new Set(notices.map(({ userId }) => userId))].map((id) => ({ id }))
  const rows = await selectByKeys(UserRow, ['id', 'status'], keys, {
    leftJoin: { model: MutedSubjectRow, on: 'userId', column: 'subject' },
  })
  const deleted = new Set(rows.filter(({ status }) => status === 'deleted').map(({ id }) => id))
  const muted = new Set(rows.flatMap(({ id, subject }) => (subject ? `${id} ${subject}` : [])))
  return notices.filter(({ userId, kind }) => !deleted.has(userId) && !muted.has(`${userId} ${subjectOf[kind]}`))
}
