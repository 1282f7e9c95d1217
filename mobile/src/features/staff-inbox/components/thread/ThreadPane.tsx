import type { ThreadDetail } from '@tandem/domain/support/contract'
import type { Thread } from '@tandem/domain/support/thread'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Dialog } from '@/components/Dialog'
import { EmptyState } from '@/components/EmptyState'
import { QueryState } from '@/components/QueryState'
import { Header } from '@/components/Screen'
import { MessageList } from '@/features/conversation/components/MessageList'
import { useRead } from '@/hooks/useApi'
import { useWide } from '@/hooks/useLook'
import { useFailedReplyActions } from '../../hooks/useFailedReplyActions'
import { useNotes } from '../../hooks/useNotes'
import { refetchEveryMinute } from '../../hooks/useSupportFigures'
import { LearnerPanel } from '../context/LearnerPanel'
import { threadContentOf } from './messageContent'
import { ThreadFooter } from './ThreadFooter'
import { ThreadHeader } from './ThreadHeader'
import { UrgentBar } from './UrgentBar'

/** The least width at which the rail, the inbox, a readable thread and the context all fit. */
const THREE_PANES = 1240

/** How a thread opens, depending on the row that was pressed. */
export interface OpenThreadOptions {
  /** When the Needs attention row was pressed. The reply is prefilled only from data loaded after that. */
  draftWantedAt?: number
  /** The message that a search found. */
  foundSeq?: number
  /** The note that it found, after that message. */
  foundNoteId?: string
}

interface ThreadPaneProps extends OpenThreadOptions {
  learnerId: string
  onClose: () => void
}

function Messages({ thread, foundSeq, foundNoteId }: OpenThreadOptions & { thread: Thread }) {
  const { t } = useTranslation()
  const { id: learnerId, displayName: name } = thread.learner
  const urgentSeq = thread.urgent?.seq
  const contentOf = useMemo(() => threadContentOf(urgentSeq), [urgentSeq])
  const notes = useNotes(learnerId)
  const actionsFor = useFailedReplyActions()
  return (
    <>
      {notes.failed && (
        <Banner tone="warning" message={t('inbox.notes.failed')}>
          <Button variant="outline" label={t('common.retry')} onPress={notes.refetch} />
        </Banner>
      )}
      <MessageList
        conversationId={learnerId}
        otherName={name}
        contentOf={contentOf}
        extras={notes.rows}
        foundSeq={foundSeq}
        foundKey={foundNoteId}
        actionsFor={actionsFor}
        empty={
          <EmptyState icon="comment" title={t('inbox.thread.empty', { name })} message={t('inbox.thread.emptyHint')} />
        }
      />
    </>
  )
}

function OpenThread({
  detail,
  learnerId,
  startingDraft,
  foundSeq,
  foundNoteId,
  onClose,
}: ThreadPaneProps & { detail: ThreadDetail; startingDraft: string | undefined }) {
  const { t } = useTranslation()
  const contextBeside = useWindowDimensions().width >= THREE_PANES
  const [contextOpen, setContextOpen] = useState(false)
  const name = detail.thread.learner.displayName
  const contextTitle = t('inbox.context.title', { name })

  return (
    <View className="flex-1 flex-row">
      <View className="flex-1">
        <ThreadHeader
          detail={detail}
          onClose={onClose}
          onOpenContext={contextBeside ? undefined : () => setContextOpen(true)}
        />
        {detail.thread.urgent && <UrgentBar learnerId={learnerId} mark={detail.thread.urgent} />}
        <Messages thread={detail.thread} foundSeq={foundSeq} foundNoteId={foundNoteId} />
        <ThreadFooter detail={detail} startingDraft={startingDraft} />
      </View>
      {contextBeside ? (
        <View role="region" aria-label={contextTitle} className="w-[300px] border-l border-line bg-surface">
          <ScrollView tabIndex={0} contentContainerStyle={{ padding: 12, paddingTop: 20 }}>
            <LearnerPanel detail={detail} />
          </ScrollView>
        </View>
      ) : (
        <Dialog visible={contextOpen} title={contextTitle} onClose={() => setContextOpen(false)}>
          <LearnerPanel detail={detail} />
        </Dialog>
      )}
    </View>
  )
}

export function ThreadPane(props: ThreadPaneProps) {
  const { t } = useTranslation()
  const wide = useWide()
  const detail = useRead('getSupportThread', { learnerId: props.learnerId }, refetchEveryMinute)
  const isCurrent = detail.dataUpdatedAt >= (props.draftWantedAt ?? Infinity)
  const startingDraft = isCurrent ? detail.data?.attention?.draft.body : undefined
  if (detail.data) return <OpenThread detail={detail.data} startingDraft={startingDraft} {...props} />
  return (
    <>
      {!wide && <Header title={t('inbox.title')} back={props.onClose} />}
      <View className="flex-1 justify-center p-4">
        <QueryState query={detail}>{() => null}</QueryState>
      </View>
    </>
  )
}
