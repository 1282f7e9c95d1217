import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Chip } from '@/components/Chips'
import { Field } from '@/components/Field'
import { Tag } from '@/components/Tag'
import { useRead } from '@/hooks/useApi'
import { formatDateTime } from '@/i18n/format'

function useMeetingName(meetingId: string): string {
  const { t } = useTranslation()
  const meeting = useRead('getMeeting', { meetingId }).data
  return meeting
    ? t('meetings.journal.name', { name: meeting.partnerName, when: formatDateTime(meeting.startsAt) })
    : t('meetings.journal.label')
}

export const MeetingTag = ({ meetingId }: { meetingId: string }) => (
  <Tag icon="calendar-check" label={useMeetingName(meetingId)} />
)

function ChosenMeeting({ meetingId, onUnlink }: { meetingId: string; onUnlink: () => void }) {
  const { t } = useTranslation()
  const label = useMeetingName(meetingId)
  const name = t('journal.call.unlink', { call: label })
  return (
    <Field label={t('meetings.journal.label')}>
      <View className="flex-row">
        <Chip selected icon="calendar-check" trailingIcon="xmark" label={label} aria-label={name} onPress={onUnlink} />
      </View>
    </Field>
  )
}

/** An entry gets its meeting from the offer after that meeting. Here it can only be unlinked. */
export function LinkedMeetingField({ value, onChange }: { value?: string | null; onChange: (none: null) => void }) {
  return value ? <ChosenMeeting meetingId={value} onUnlink={() => onChange(null)} /> : null
}
