import { endOfMeeting, type MeetingPlan, type MeetingStatus } from '@tandem/domain/meetings/meeting'
import type { MyTandem } from '@tandem/domain/tandems/contract'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { TagRow } from '@/components/Tag'
import { Text } from '@/components/Text'
import { useNow } from '@/hooks/useNow'
import { confirm } from '@/stores/confirm'
import { showError } from '@/stores/toast'
import { useHasQueuedStep, useSaveCalendarFile, useSendStep } from '../hooks'

interface MeetingActionsProps {
  tandem: MyTandem
  plan: MeetingPlan
  status: MeetingStatus
  isOwnProposal: boolean
  onMove: (plan: MeetingPlan) => void
}

function CalendarButton({ meetingId, label }: { meetingId: string; label: string }) {
  const save = useSaveCalendarFile()
  return (
    <Button small variant="outline" label={label} loading={save.isPending} onPress={() => save.mutate(meetingId)} />
  )
}

function Note({ text }: { text: string }) {
  return (
    <Text variant="small" tone="muted">
      {text}
    </Text>
  )
}

/** What the learner can do with a meeting that is not over. */
export function MeetingActions({ tandem, plan, status, isOwnProposal, onMove }: MeetingActionsProps) {
  const { t } = useTranslation()
  const sendStep = useSendStep(tandem.id)
  const isQueued = useHasQueuedStep(plan.id)
  const isOver = endOfMeeting(plan) <= useNow()
  const name = tandem.partner.displayName
  const take = (action: 'accept' | 'decline' | 'cancel') => sendStep(action, plan).catch(showError)

  async function askToCancel() {
    const question = { title: t('meetings.cancel.title'), message: t('meetings.cancel.message', { name }) }
    const answers = { confirmLabel: t('meetings.cancel.action'), cancelLabel: t('meetings.cancel.keep') }
    if (await confirm({ ...question, ...answers, destructive: true })) await take('cancel')
  }

  if (isQueued) return null
  if (isOver) return status === 'proposed' && <Note text={t('meetings.lapsed')} />
  const isOff = status === 'declined' || status === 'cancelled'
  if (isOff || tandem.status === 'ended') {
    // It takes a proposal and an acceptance before a meeting can be in anyone's calendar.
    const mayBeInCalendar = status === 'agreed' || plan.revision > 2
    return (
      <View className="items-start gap-2 pt-1">
        {!isOff && <Note text={t('meetings.endedWithTandem')} />}
        {mayBeInCalendar && <CalendarButton meetingId={plan.id} label={t('meetings.calendar.update')} />}
      </View>
    )
  }
  if (status === 'proposed' && !isOwnProposal) {
    return (
      <View className="gap-2 pt-1">
        <Button small icon="check" label={t('meetings.accept')} onPress={() => take('accept')} />
        <TagRow>
          <Button small variant="outline" label={t('meetings.another')} onPress={() => onMove(plan)} />
          <Button
            small
            variant="outline"
            tone="neutral"
            label={t('meetings.decline')}
            onPress={() => take('decline')}
          />
        </TagRow>
      </View>
    )
  }
  return (
    <View className="gap-2 pt-1">
      {status === 'agreed' ? (
        <CalendarButton meetingId={plan.id} label={t('meetings.calendar.add')} />
      ) : (
        <Note text={t('meetings.awaiting', { name })} />
      )}
      <TagRow>
        <Button small variant="outline" label={t('meetings.move')} onPress={() => onMove(plan)} />
        <Button small variant="outline" tone="neutral" label={t('meetings.cancel.action')} onPress={askToCancel} />
      </TagRow>
    </View>
  )
}
