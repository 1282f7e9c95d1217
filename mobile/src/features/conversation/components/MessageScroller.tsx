import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react'
import type { NativeScrollEvent } from 'react-native'
import type { Row } from '../rows'
import type { ScrollerProps } from './scroller'

const END_SLACK = 48
/** With no more rows than this after it, a row is on screen when the list is at its end. */
const ROWS_ON_SCREEN = 6
const keepPlace = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.1 }

export function MessageScroller(props: ScrollerProps) {
  const { ref, label, rows, renderRow, header, footer, stopAtKey, onNearStart, onSeen } = props
  const list = useRef<FlashListRef<Row>>(null)
  const atEnd = useRef(true)
  const [drawn, setDrawn] = useState(false)
  const lastKey = rows.at(-1)?.key ?? null

  useImperativeHandle(ref, () => ({ jumpToLatest: () => list.current?.scrollToEnd({ animated: false }) }))

  const stopAt = useEffectEvent((key: string | undefined) => {
    const index = rows.findIndex((row) => row.key === key)
    if (!atEnd.current || index < 0 || rows.length - index <= ROWS_ON_SCREEN) return
    atEnd.current = false
    void list.current?.scrollToIndex({ index, animated: false })
  })
  useEffect(() => {
    if (drawn) stopAt(stopAtKey)
  }, [drawn, stopAtKey])
  useEffect(() => {
    if (drawn) onSeen(atEnd.current ? lastKey : null)
  }, [drawn, lastKey, onSeen])

  function follow({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    atEnd.current = contentSize.height - layoutMeasurement.height - contentOffset.y < END_SLACK
    onSeen(atEnd.current ? lastKey : null)
  }

  return (
    <FlashList
      ref={list}
      accessibilityLabel={label}
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ message, delivery }) => (message ? (delivery ? 'own' : 'other') : 'extra')}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={keepPlace}
      onStartReached={onNearStart}
      onStartReachedThreshold={1}
      onLoad={() => setDrawn(true)}
      onScroll={({ nativeEvent }) => follow(nativeEvent)}
      // The keyboard and a growing composer both shorten the list.
      onLayout={() => atEnd.current && list.current?.scrollToEnd({ animated: false })}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  )
}
