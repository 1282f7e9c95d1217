import { wallTimeAt } from '@tandem/domain/common/zones'
import { isTimeZone } from '@tandem/domain/profiles/traits'
import type { MyTandem } from '@tandem/domain/tandems/contract'
import { useConversationsState } from '@/features/conversation/hooks/useConversations'
import { usePagedRead } from '@/hooks/useApi'
import { useNow } from '@/hooks/useNow'
import { formatTime } from '@/i18n/format'

/** Active tandems first, and among those the latest message first. */
export function useChats() {
  const query = usePagedRead('listMyTandems')
  const conversations = useConversationsState((state) => state.conversations)
  const activity = ({ id, startedAt }: MyTandem) => conversations[id]?.lastMessage?.sentAt ?? startedAt
  const items = [...query.items].sort(
    (a, b) => Number(a.status === 'ended') - Number(b.status === 'ended') || activity(b).localeCompare(activity(a)),
  )
  return { ...query, items }
}

/** The time in that zone, kept current. Nothing where it is the viewer's own, or unknown to this device. */
export function useLocalTime(timeZone: string | undefined): string | undefined {
  const now = useNow()
  const there = timeZone && isTimeZone(timeZone) ? wallTimeAt(now, timeZone).time : undefined
  return there === formatTime(now) ? undefined : there
}
