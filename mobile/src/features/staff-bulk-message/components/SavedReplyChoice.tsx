import type { SavedReply } from '@tandem/domain/support/thread'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/Button'
import { Dialog } from '@/components/Dialog'
import { EmptyState } from '@/components/EmptyState'
import { ListRow } from '@/components/ListRow'
import { PagedList } from '@/components/PagedList'
import { usePagedRead } from '@/hooks/useApi'

/** Offers the saved replies as they are written, with their placeholders still open. */
export function SavedReplyChoice({ onPick }: { onPick: (reply: SavedReply) => void }) {
  const { t } = useTranslation()
  const [isOpen, setOpen] = useState(false)
  const replies = usePagedRead('listSavedReplies', {}, { enabled: isOpen })

  function pick(reply: SavedReply) {
    setOpen(false)
    onPick(reply)
  }

  return (
    <>
      <IconButton icon="bookmark" label={t('inbox.replies.title')} onPress={() => setOpen(true)} />
      <Dialog visible={isOpen} scroll={false} title={t('inbox.replies.title')} onClose={() => setOpen(false)}>
        <PagedList
          layout="rows"
          query={replies}
          renderItem={(reply) => (
            <ListRow title={reply.title} subtitle={reply.body.replace(/\s+/g, ' ')} onPress={() => pick(reply)} />
          )}
          empty={<EmptyState icon="bookmark" title={t('inbox.replies.empty')} />}
        />
      </Dialog>
    </>
  )
}
