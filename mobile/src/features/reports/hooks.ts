import type { Message } from '@tandem/domain/conversations/message'
import { useInfiniteQuery } from '@tanstack/react-query'
import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import type { MessageAction } from '@/features/conversation/extensions'
import { isStored, type ShownMessage } from '@/features/conversation/rows'
import { useRead } from '@/hooks/useApi'
import { useAccount } from '@/hooks/useSession'
import { api } from '@/services/server'

/** Opens the report form, with one message attached if its `seq` is given. */
export function useOpenReportForm() {
  const router = useRouter()
  return (tandemId: string, seq?: number) => router.push(`/report/${tandemId}${seq ? `?message=${seq}` : ''}`)
}

/** The partner's messages can be reported from their dialog, also after the tandem has ended. */
export function useReportActions(tandemId: string): (message: ShownMessage) => MessageAction[] {
  const { t } = useTranslation()
  const { id } = useAccount()
  const openReport = useOpenReportForm()
  const look = { label: t('reports.thisMessage'), icon: 'flag', destructive: true } as const
  return (message) =>
    isStored(message) && message.senderId !== id ? [{ ...look, run: () => openReport(tandemId, message.seq) }] : []
}

/** A chat's messages, latest first. `find` also knows the one that the form was opened with, however old. */
export function useReportableMessages(conversationId: string, firstSeq: number | undefined) {
  const query = useInfiniteQuery({
    queryKey: ['attachable', conversationId],
    queryFn: async ({ pageParam }) => (await api.listMessages({ conversationId, beforeSeq: pageParam })).messages,
    initialPageParam: undefined as number | undefined,
    getNextPageParam: ([oldest]) => (oldest && oldest.seq > 1 ? oldest.seq : undefined),
    gcTime: 0,
  })
  const range = { conversationId, afterSeq: (firstSeq ?? 1) - 1, limit: 1 }
  const first = useRead('listMessages', range, { enabled: !!firstSeq }).data?.messages ?? []
  const items = query.data?.pages.flatMap((page) => [...page].reverse()) ?? []
  const known = new Map<number, Message>([...first, ...items].map((message) => [message.seq, message]))
  return { ...query, items, find: (seq: number) => known.get(seq) }
}
