import { useRef, useState, type PropsWithChildren, type TouchEvent } from 'react'
import { useRefreshScreen } from '@/hooks/useApi'
import { Spinner } from './QueryState'

const PULL_DISTANCE = 70

/** react-native-web's RefreshControl does nothing, so this one follows the finger itself. The list is its child. */
export function PullToRefresh({ children }: PropsWithChildren) {
  const { refreshing, refresh } = useRefreshScreen()
  const [isPulled, setPulled] = useState(false)
  const startY = useRef(Infinity)

  function begin({ currentTarget, target, touches }: TouchEvent) {
    const list = currentTarget.lastElementChild!
    // React also passes on the touches of a dialog that a row has opened.
    startY.current = list.scrollTop <= 0 && list.contains(target as Node) ? touches[0]!.clientY : Infinity
  }

  function release() {
    if (isPulled) refresh()
    setPulled(false)
  }

  return (
    <div
      className="flex min-h-0 shrink grow flex-col"
      onTouchStart={begin}
      onTouchMove={({ touches }) => setPulled(touches[0]!.clientY - startY.current > PULL_DISTANCE)}
      onTouchEnd={release}
      onTouchCancel={() => setPulled(false)}
    >
      {(isPulled || refreshing) && <Spinner />}
      {children}
    </div>
  )
}
