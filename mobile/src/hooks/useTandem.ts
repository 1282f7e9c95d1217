import { MINUTE_MS } from '@tandem/domain/common/values'
import { usePagedRead, useRead } from './useApi'

/** One of the learner's tandems. It comes from their saved list if possible, so that a chat opens at once, and offline. */
export function useTandem(tandemId: string) {
  const listed = usePagedRead('listMyTandems', {}, { staleTime: MINUTE_MS }).items.find(({ id }) => id === tandemId)
  const query = useRead('getMyTandem', { tandemId }, { enabled: !listed })
  return { ...query, data: listed ?? query.data }
}
