import type { MeetingPlan } from '@tandem/domain/meetings/meeting'
import type { MyTandem } from '@tandem/domain/tandems/contract'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Dialog } from '@/components/Dialog'
import { EmptyState } from '@/components/EmptyState'
import { ShowMore } from '@/components/PagedList'
import { QueryState } from '@/components/QueryState'
import { Text } from '@/components/Text'
import { usePagedRead } from '@/hooks/useApi'
import { HoursRow } from './HoursRow'
import { MeetingActions } from './MeetingActions'
import { MeetingFacts } from './MeetingFacts'
import { MeetingOutcome } from './MeetingOutcome'

interface MeetingsDialogProps {
  tandem: MyTandem
  /** To propose a meeting, or to move this one. */
  onPlan: (moved?: MeetingPlan) => void
  onClose: () => void
}

/** A tandem's hours, the meetings ahead with the next one first, and then those that are over. */
export function MeetingsDialog({ tandem, onPlan, onClose }: MeetingsDialogProps) {
  const { t } = useTranslation()
  const query = usePagedRead('listMeetings', { tandemId: tandem.id })
  const isActive = tandem.status === 'active'
  const ahead = query.items.filter(({ isOver }) => !isOver).reverse()
  const over = query.items.filter(({ isOver, status }) => isOver && status === 'agreed')

  return (
    <Dialog
      visible
      title={t('meetings.title')}
      onClose={onClose}
      footer={
        isActive && (
          <Button variant="outline" icon="calendar-plus" label={t('meetings.propose')} onPress={() => onPlan()} />
        )
      }
    >
      <View className="-mx-4">
        <HoursRow tandemId={tandem.id} />
        <Text variant="small" tone="muted" className="px-4">
          {t('meetings.hours.rule')}
        </Text>
      </View>
      {ahead.map((meeting) => (
        <Card key={meeting.id}>
          <MeetingFacts
            plan={meeting}
            action={meeting.status === 'agreed' ? 'accept' : 'propose'}
            partner={tandem.partner}
          />
          <MeetingActions
            tandem={tandem}
            plan={meeting}
            status={meeting.status}
            isOwnProposal={meeting.isOwnProposal}
            onMove={onPlan}
          />
        </Card>
      ))}
      {over.map((meeting) => (
        <MeetingOutcome key={meeting.id} meeting={meeting} canAnswer={isActive} />
      ))}
      {ahead.length + over.length === 0 && (
        <QueryState query={query}>{() => <EmptyState icon="calendar-days" title={t('meetings.none')} />}</QueryState>
      )}
      <ShowMore query={query} />
    </Dialog>
  )
}
