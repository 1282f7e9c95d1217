import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
} from 'react'
import { createScrollAnchor } from './scrollAnchor.web'
import type { ScrollerProps } from './scroller'

// A window of rows in reading order. A recycling list shuffles them in the page, which screen readers, the Tab key
// and text selection all follow.
const FIRST_ROWS = 16
const MOST_ROWS = 120
const STEP_ROWS = 20
const NEAR_EDGE = 800

const viewportStyle: CSSProperties = {
  flex: '1 1 0',
  display: 'flex',
  flexDirection: 'column',
  position: 'relative',
  overflowY: 'auto',
  overflowAnchor: 'none',
  overscrollBehavior: 'contain',
  outlineOffset: -2,
}

export function MessageScroller(props: ScrollerProps) {
  const { ref, label, rows, renderRow, header, footer, stopAtKey, onNearStart, onSeen, onReach } = props
  const { hasNewer, onNearEnd } = props
  const viewport = useRef<HTMLDivElement>(null)
  const content = useRef<HTMLDivElement>(null)
  const rowParent = useRef<HTMLDivElement>(null)
  const [keeper] = useState(createScrollAnchor)
  const [firstKey, setFirstKey] = useState<string>()
  // Kept apart from the key, so that history which arrives later joins the window in the same commit.
  const [step, setStep] = useState(0)
  const [following, setFollowing] = useState(true)
  const [passedKey, setPassedKey] = useState<string>()

  const indexOf = (key: string | undefined) => (key ? rows.findIndex((row) => row.key === key) : -1)
  const stopIndex = following && stopAtKey !== passedKey ? indexOf(stopAtKey) : -1
  const start = Math.max(0, chooseStart())
  const includesEnd = start + MOST_ROWS >= rows.length

  function chooseStart() {
    const firstIndex = indexOf(firstKey)
    const held = firstIndex + step
    const usual = firstIndex < 0 ? rows.length - FIRST_ROWS : following ? Math.max(held, rows.length - MOST_ROWS) : held
    return stopIndex < 0 ? usual : Math.min(usual, stopIndex - 3)
  }

  function settle() {
    // A screen that is covered by another has no size.
    if (!viewport.current?.clientHeight || !rowParent.current) return
    const elements = Array.from(rowParent.current.children) as HTMLElement[]
    const place = keeper.settle(viewport.current, elements, includesEnd && !hasNewer, elements[stopIndex - start])
    const nearStart = place.above < (place.following ? 1 : NEAR_EDGE)

    setFirstKey(rows[start]?.key)
    setStep(nearStart ? -STEP_ROWS : !includesEnd && place.below < NEAR_EDGE ? STEP_ROWS : 0)
    setFollowing(place.following)
    setPassedKey(stopAtKey)
    onSeen(place.following ? (rows.at(-1)?.key ?? null) : null)
    onReach(rows[start + place.lowestInView]?.key)
    if (nearStart && start === 0) onNearStart?.()
    if (includesEnd && place.below < NEAR_EDGE) onNearEnd?.()
  }

  const onLayout = useEffectEvent(settle)
  useLayoutEffect(() => onLayout())
  useEffect(() => {
    const observer = new ResizeObserver(() => onLayout())
    for (const element of [viewport.current, content.current]) if (element) observer.observe(element)
    return () => observer.disconnect()
  }, [])

  useImperativeHandle(ref, () => ({
    jumpToLatest() {
      if (following) return
      keeper.follow()
      setFollowing(true)
      setFirstKey(undefined)
    },
  }))

  return (
    <div
      ref={viewport}
      role="log"
      data-arrows="group"
      aria-live="off"
      aria-label={label}
      tabIndex={0}
      style={viewportStyle}
      onScroll={settle}
    >
      <div ref={content} style={{ marginTop: 'auto' }}>
        {start === 0 && header}
        <div ref={rowParent}>
          {rows.slice(start, start + MOST_ROWS).map((row) => (
            <div key={row.key} data-arrows="row">
              {renderRow(row)}
            </div>
          ))}
        </div>
        {includesEnd && footer}
      </div>
    </div>
  )
}
