import { useCallback, useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef, useState } from 'react'
import { FlatList, type ViewToken } from 'react-native'
import type { Row } from '../rows'
import type { ScrollerProps } from './scroller'

const END_SLACK = 32
const LAYOUT_WAIT_MS = 80
const keepPlace = { minIndexForVisible: 0 }
// The wait leaves out the rows that pass by on the way to `stopAtKey`.
const wholeRows = { itemVisiblePercentThreshold: 100, minimumViewTime: 3 * LAYOUT_WAIT_MS }

/** Inverted, so that the end is offset 0: it stays put when the keyboard opens, and history is simply appended. */
export function MessageScroller(props: ScrollerProps) {
  const { ref, label, rows, renderRow, header, footer, stopAtKey, onNearStart, onSeen, onReach } = props
  const { hasNewer, onNearEnd } = props
  const list = useRef<FlatList<Row>>(null)
  const newestFirst = useMemo(() => [...rows].reverse(), [rows])
  const [atEnd, setAtEnd] = useState(true)
  const [passedKey, setPassedKey] = useState<string>()
  const stop = useRef<'waiting' | 'seeking' | 'reached'>('waiting')
  const isStopping = stopAtKey !== undefined && stopAtKey !== passedKey
  const lastKey = hasNewer ? null : (newestFirst[0]?.key ?? null)

  const scrollTo = (offset: number) => list.current?.scrollToOffset({ offset, animated: false })
  useImperativeHandle(ref, () => ({
    jumpToLatest() {
      setAtEnd(true)
      scrollTo(0)
    },
  }))

  // A row can be scrolled to only once it has been laid out, which for a far one takes several tries.
  const approachStop = useEffectEvent(() => {
    const index = newestFirst.findIndex(({ key }) => key === stopAtKey)
    const isReadingElsewhere = stop.current === 'waiting' && !atEnd
    if (index < 0 || isReadingElsewhere || stop.current === 'reached') return setPassedKey(stopAtKey)
    stop.current = 'reached'
    list.current?.scrollToIndex({ index, viewPosition: 1, animated: false })
  })
  useEffect(() => {
    if (!isStopping) return
    stop.current = 'waiting'
    const timer = setInterval(() => approachStop(), LAYOUT_WAIT_MS)
    return () => clearInterval(timer)
  }, [isStopping])

  useEffect(() => {
    if (!isStopping) onSeen(atEnd ? lastKey : null)
  }, [isStopping, atEnd, lastKey, onSeen])

  const [lowestKey, setLowestKey] = useState<string>()
  const noteLowest = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Row>[] }) => setLowestKey(viewableItems[0]?.key),
    [],
  )
  useEffect(() => {
    // The last row is in view before the list has scrolled to where reading resumes.
    if (!isStopping && lowestKey !== lastKey) onReach(lowestKey)
  }, [isStopping, lowestKey, lastKey, onReach])

  return (
    <FlatList
      ref={list}
      inverted
      accessibilityLabel={label}
      data={newestFirst}
      renderItem={({ item }) => renderRow(item)}
      initialNumToRender={16}
      ListHeaderComponent={footer}
      ListFooterComponent={header}
      maintainVisibleContentPosition={atEnd && !hasNewer ? undefined : keepPlace}
      viewabilityConfig={wholeRows}
      onViewableItemsChanged={noteLowest}
      onEndReached={onNearStart}
      onEndReachedThreshold={1}
      onStartReached={isStopping ? undefined : onNearEnd}
      onStartReachedThreshold={1}
      onScroll={({ nativeEvent }) => setAtEnd(nativeEvent.contentOffset.y < END_SLACK)}
      onScrollToIndexFailed={({ index, averageItemLength }) => {
        stop.current = 'seeking'
        scrollTo(index * averageItemLength)
      }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  )
}
