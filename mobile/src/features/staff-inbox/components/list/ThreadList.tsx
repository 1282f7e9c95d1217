import type { InboxFilter } from '@tandem/domain/support/thread'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/EmptyState'
import { PagedList } from '@/components/PagedList'
import { usePagedRead } from '@/hooks/useApi'
import { useNextThreadKeys } from '../../hooks/useNextThreadKeys'
import { refetchEveryMinute } from '../../hooks/useSupportFigures'
import type { OpenThreadOptions } from '../thread/ThreadPane'
import { ThreadRow } from './ThreadRow'

interface ThreadListProps {
  filter: InboxFilter
  search?: string
  openId: string | undefined
  onOpen: (learnerId: string, opening: OpenThreadOptions) => void
}

export function ThreadList({ filter, search, openId, onOpen }: ThreadListProps) {
  const { t } = useTranslation()
  const threads = usePagedRead('listInbox', { filter, search }, { keepPrevious: true, ...refetchEveryMinute })
  const ids = threads.items.map(({ learner }) => learner.id)
  function open(id: string) {
    const found = threads.items[ids.indexOf(id)]?.found
    // A note may come before the first message.
    onOpen(id, found ? { foundSeq: Math.max(found.seq, 1), foundNoteId: found.noteId ?? undefined } : {})
  }
  useNextThreadKeys(ids, openId, open)
  const emptiness = search ? 'search' : filter

  return (
    <PagedList
      query={threads}
      keyOf={({ learner }) => learner.id}
      renderItem={(entry) => (
        <ThreadRow entry={entry} selected={entry.learner.id === openId} onPress={() => open(entry.learner.id)} />
      )}
      empty={
        <EmptyState
          icon={search ? 'magnifying-glass' : 'inbox'}
          title={t(`inbox.empty.${emptiness}.title`)}
          message={t(`inbox.empty.${emptiness}.message`)}
        />
      }
    />
  )
}
