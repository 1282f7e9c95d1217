import type { Conversations } from '@tandem/client/conversations/conversations'
import type { ConversationRef } from '@tandem/client/conversations/state'
import { router, type Href } from 'expo-router'
import { useEffect } from 'react'
import { i18n } from '@/i18n'
import { inWords } from '@/i18n/format'
import { showToast } from '@/stores/toast'

const onScreen = new Set<string>()

/** A conversation that is on screen shows a refusal itself, under the message. */
export function useShowsOwnFailures(id: string, inFront: boolean): void {
  useEffect(() => {
    if (!inFront) return
    onScreen.add(id)
    return () => void onScreen.delete(id)
  }, [id, inFront])
}

function pathOf({ kind, id }: ConversationRef, accountId: string): Href {
  if (kind === 'tandem') return `/chat/${id}`
  return id === accountId ? '/support' : `/coordinator/support?learner=${id}`
}

/** Tells the author of a queued message that it was refused, wherever they have gone since. */
export function useFailureToast({ store, accountId }: Conversations): void {
  useEffect(
    () =>
      store.subscribe(({ outbox }, before) => {
        if (outbox === before.outbox) return
        const queued = new Set(before.outbox.flatMap(({ failure, clientId }) => (failure ? [] : clientId)))
        const refused = outbox.find(
          ({ failure, clientId, to }) => failure && queued.has(clientId) && !onScreen.has(to.id),
        )
        if (!refused?.failure) return
        showToast(i18n.t('conversation.refused', { reason: inWords(refused.failure) }), {
          label: i18n.t('conversation.show'),
          onPress: () => router.navigate(pathOf(refused.to, accountId)),
        })
      }),
    [store, accountId],
  )
}
