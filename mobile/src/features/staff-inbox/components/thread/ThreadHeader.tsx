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
import { formatDate, msSince } from '@/i18n/format'
import { useResolveThread } from '../../hooks/useResolveThread'
import { useShortcuts } from '../../hooks/useShortcuts'
import { FollowUpDialog } from './FollowUpDialog'
import { HandOverDialog } from './HandOverDialog'

interface ThreadHeaderProps {
  detail: ThreadDetail
  onClose: () => void
  /** Left out when the context is already shown beside the thread. */
  onOpenContext: (() => void) | undefined
}

export function ThreadHeader({ detail: { thread, today }, onClose, onOpenContext }: ThreadHeaderProps) {
  const { t } = useTranslation()
  const wide = useWide()
  const keyboardOpen = useKeyboardOpen()
  const [dialog, setDialog] = useState<'handOver' | 'followUp'>()
  const closeDialog = () => setDialog(undefined)
  const resolution = useResolveThread(thread, () => wide || onClose())
  useShortcuts({
    resolve: resolution.toggle,
    followUp: () => setDialog('followUp'),
    handOver: () => setDialog('handOver'),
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
        subtitle={t(`inbox.state.${state}`, { time: waitingSince ? msSince(waitingSince) : 0 })}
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
            onPress={() => setDialog('handOver')}
          />
          <Chip icon="bell" label={followUp} selected={followUpOn !== null} onPress={() => setDialog('followUp')} />
        </View>
      )}
      {dialog === 'handOver' && <HandOverDialog thread={thread} onClose={closeDialog} />}
      {dialog === 'followUp' && <FollowUpDialog thread={thread} today={today} onClose={closeDialog} />}
    </>
  )
}
