import type { NotificationKind } from '@tandem/domain/notifications/notification'
import { type NoticeSubject, subjectOf } from '@tandem/domain/notifications/subjects'
import { selectByKeys } from '../../lib/database/by-key'
import { announceChange, userRoom } from '../../lib/live'
import { MutedSubjectRow } from '../../models/notification'

export async function getNotificationChoices(userId: string) {
  const rows = await MutedSubjectRow.findAll({ where: { userId } })
  return { muted: rows.map(({ subject }) => subject) }
}

export async function chooseNotifications(userId: string, subject: NoticeSubject, wanted: boolean) {
  if (wanted) await MutedSubjectRow.destroy({ where: { userId, subject } })
  else await MutedSubjectRow.bulkCreate([{ userId, subject }], { ignoreDuplicates: true })
  announceChange([userRoom(userId)], 'me')
  return getNotificationChoices(userId)
}

export async function onlyWanted<Notice extends { userId: string; kind: NotificationKind }>(notices: Notice[]) {
  const rows = await selectByKeys<{ userId: string; subject: NoticeSubject }>(
    'SELECT userId, subject FROM mutedSubjects',
    notices.filter(({ kind }) => subjectOf[kind]).map(({ userId }) => ({ userId })),
  )
  const muted = new Set(rows.map(({ userId, subject }) => `${userId} ${subject}`))
  return notices.filter(({ userId, kind }) => !muted.has(`${userId} ${subjectOf[kind]}`))
}
