import { DAY_MS } from '@tandem/domain/common/values'
import type { InboxEntry } from '@tandem/domain/support/thread'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { fromDateValue } from '@/components/dateValue'
import { Icon, type IconName } from '@/components/Icon'
import { Badge, Tag } from '@/components/Tag'
import { Text, UserText, type InkTone } from '@/components/Text'
import { useDraft, useTypists, useUnsent } from '@/features/conversation/hooks/useConversations'
import { formatDate, formatList, statusName, timeAgo, timeSince } from '@/i18n/format'
import { LearnerRow } from './LearnerRow'

const isLongWait = (since: string) => Date.now() - Date.parse(since) >= 2 * DAY_MS

function Mark({ icon, label, tone = 'muted' }: { icon: IconName; label: string; tone?: InkTone }) {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon name={icon} size={10} tone={tone} />
      <Text variant="caption" tone={tone} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  )
}

function When({ entry: { waitingSince, found, lastMessage } }: { entry: InboxEntry }) {
  const at = (found ?? lastMessage)?.sentAt
  if (waitingSince && !found) {
    return (
      <Text variant="label" tone={isLongWait(waitingSince) ? 'danger' : 'warning'}>
        {timeSince(waitingSince)}
      </Text>
    )
  }
  return (
    <Text variant="caption" tone="muted">
      {at && timeAgo(at)}
    </Text>
  )
}

function Preview({ entry: { learner, found, lastMessage, unread } }: { entry: InboxEntry }) {
  const { t } = useTranslation()
  const typists = useTypists(learner.id).map(({ displayName }) => displayName)
  const line = { variant: 'small', numberOfLines: 2, className: 'flex-1 text-left' } as const
  if (typists.length > 0) {
    return (
      <Text {...line} tone="info">
        {t('conversation.typing', { names: formatList(typists), count: typists.length })}
      </Text>
    )
  }
  if (found) {
    return (
      <UserText {...line} tone="muted" text={found.before + found.match}>
        {found.before}
        <Text variant="label" className="bg-warning-soft">
          {found.match}
        </Text>
        {found.after}
      </UserText>
    )
  }
  return (
    <UserText {...line} tone={unread > 0 ? 'ink' : 'muted'} text={lastMessage?.preview}>
      {lastMessage?.side === 'b' && `${t('inbox.row.answer')} `}
      {lastMessage?.preview ?? t('inbox.state.empty')}
    </UserText>
  )
}

export function ThreadRow({ entry, ...row }: { entry: InboxEntry; selected: boolean; onPress: () => void }) {
  const { t } = useTranslation()
  const { learner, state, coordinator, followUpOn, followUpDue, unread } = entry
  const hasDraft = useDraft(learner.id).trim() !== ''
  const hasFailed = useUnsent(learner.id).some(({ failure }) => failure)
  return (
    <LearnerRow learner={learner} aside={<When entry={entry} />} {...row}>
      {entry.urgent && <Tag tone="danger" icon="triangle-exclamation" label={t('urgent.mark')} />}
      <View className="flex-row items-start gap-2">
        <Preview entry={entry} />
        <Badge count={unread} />
      </View>
      <View className="flex-row flex-wrap gap-x-3">
        {hasFailed && <Mark icon="circle-exclamation" tone="danger" label={t('conversation.delivery.failed')} />}
        {learner.status !== 'active' && <Mark icon="user-clock" tone="warning" label={statusName(learner.status)} />}
        {followUpOn && (
          <Mark
            icon="bell"
            tone={followUpDue ? 'warning' : 'muted'}
            label={followUpDue ? t('inbox.followUp.due') : formatDate(fromDateValue(followUpOn))}
          />
        )}
        {state === 'resolved' && <Mark icon="check" tone="primary" label={t('inbox.state.resolved')} />}
        {coordinator && <Mark icon="user" label={coordinator.displayName} />}
        {entry.found?.noteId && <Mark icon="lock" label={t('inbox.row.inNote')} />}
        {hasDraft && <Mark icon="pen" tone="accent" label={t('inbox.row.draft')} />}
      </View>
    </LearnerRow>
  )
}
