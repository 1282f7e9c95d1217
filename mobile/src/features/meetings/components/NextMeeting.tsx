import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { UserText } from '@/components/Text'
import { useRead } from '@/hooks/useApi'
import { formatMeetingTime, meetingsHref, placeOf } from '../describe'

/** On Home: the next meeting, and the question after the last one. Nothing while there is neither. */
export function NextMeeting() {
  const { t } = useTranslation()
  const router = useRouter()
  const { next, unanswered } = useRead('getNextMeeting').data ?? {}
  if (!next && !unanswered) return null
  return (
    <Card flush>
      {next && (
        <ListRow
          icon={next.status === 'agreed' ? 'calendar-check' : 'calendar-plus'}
          tone={next.status === 'agreed' ? 'primary' : 'info'}
          title={t(`meetings.home.${next.status === 'agreed' ? 'agreed' : 'proposed'}`, { name: next.partnerName })}
          subtitle={formatMeetingTime(next)}
          onPress={() => router.push(meetingsHref(next.tandemId))}
        >
          <UserText variant="small" tone="muted" numberOfLines={2} className="text-left">
            {placeOf(next)}
          </UserText>
        </ListRow>
      )}
      {unanswered && (
        <ListRow
          icon="circle-question"
          tone="warning"
          title={t('meetings.notice.meeting_question', { name: unanswered.partnerName, at: unanswered.startsAt })}
          onPress={() => router.push(meetingsHref(unanswered.tandemId))}
        />
      )}
    </Card>
  )
}
