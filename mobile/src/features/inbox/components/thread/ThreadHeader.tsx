import type { ThreadDetail } from '@tandem/domain/support/contract'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Avatar } from '@/components/Avatar'
import { Button } from '@/components/Button'
import { Chip } from '@/components/Chips'
import { fromDateValue } from '@/components/dateValue'
import { Header } from '@/components/Screen'
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen'
import { useWide } from '@/hooks/useLook'
import { formatDate, timeSince } from '@/i18n/format'
import { useResolution } from '../../hooks/useResolution'
import { useShortcuts } from '../../hooks/useShortcuts'
import { FollowUpSheet } from './FollowUpSheet'
import { HandOverSheet } from './HandOverSheet'

interface ThreadHeaderProps {
  detail: ThreadDetail
  onClose: () => void
  /** Missing while the context stands beside the thread. */
  onOpenContext: (() => void) | undefined
}

export function ThreadHeader({ detail: { thread, today }, onClose, onOpenContext }: ThreadHeaderProps) {
  const { t } = useTranslation()
  const wide = useWide()
  const keyboardOpen = useKeyboardOpen()
  const [sheet, setSheet] = useState<'handOver' | 'followUp'>()
  const closeSheet = () => setSheet(undefined)
  const resolution = useResolution(thread, () => wide || onClose())
  useShortcuts({
    resolve: resolution.toggle,
    followUp: () => setSheet('followUp'),
    handOver: () => setSheet('handOver'),
  })

  const { learner, state, waitingSince, coordinator, followUpOn, followUpDue } = thread
  const name = learner.displayName
  const owner = coordinator?.displayName ?? t('inbox.thread.unassigned')
  const followUp = followUpOn
    ? t(followUpDue ? 'inbox.followUp.due' : 'inbox.followUp.on', { date: formatDate(fromDateValue(followUpOn)) })
    : t('inbox.followUp.title')

  return (
    <>
      <Header
        title={name}
        subtitle={t(`inbox.state.${state}`, { time: waitingSince ? timeSince(waitingSince) : '' })}
        back={!wide && onClose}
        leading={wide && <Avatar name={name} />}
        actions={
          state !== 'empty' && (
            <Button
              variant="outline"
              tone={state === 'resolved' ? 'neutral' : 'primary'}
              icon={state === 'resolved' ? 'rotate-left' : 'check'}
              label={t(state === 'resolved' ? 'inbox.thread.reopen' : 'inbox.thread.resolve')}
              loading={resolution.isPending}
              onPress={resolution.toggle}
            />
          )
        }
      />
      {!keyboardOpen && (
        <View className="flex-row flex-wrap gap-2 border-b border-line bg-surface px-3 py-1.5">
          {onOpenContext && <Chip icon="address-card" label={t('inbox.context.open')} onPress={onOpenContext} />}
          <Chip
            icon="user"
            label={owner}
            aria-label={t('inbox.thread.coordinator', { name: owner })}
            onPress={() => setSheet('handOver')}
          />
          <Chip icon="bell" label={followUp} selected={followUpOn !== null} onPress={() => setSheet('followUp')} />
        </View>
      )}
      {sheet === 'handOver' && <HandOverSheet thread={thread} onClose={closeSheet} />}
      {sheet === 'followUp' && <FollowUpSheet thread={thread} today={today} onClose={closeSheet} />}
    </>
  )
}
