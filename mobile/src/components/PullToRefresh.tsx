import type { PropsWithChildren } from 'react'
import { RefreshControl } from 'react-native'
import { useRefreshScreen } from '@/hooks/useApi'
import { usePalette } from '@/hooks/useLook'

/** A list's `refreshControl`. Android hands it the list itself, as its child. */
export function PullToRefresh(props: PropsWithChildren) {
  const { refreshing, refresh } = useRefreshScreen()
  return <RefreshControl {...props} refreshing={refreshing} onRefresh={refresh} tintColor={usePalette().muted} />
}
