import { useId } from 'react'
import type { GestureResponderEvent } from 'react-native'

const doubleTap = { withinMs: 700, withinPoints: 32 }

interface Tap {
  controlId: string
  x: number
  y: number
  time: number
}

let lastTap: Tap | undefined

/** A key press is no tap. In a browser it comes as a click with a count of 0, or as a bare DOM event. */
function tapOf({ nativeEvent, timeStamp }: GestureResponderEvent, controlId: string): Tap | undefined {
  if (!nativeEvent?.pageX || ('detail' in nativeEvent && nativeEvent.detail === 0)) return undefined
  return { controlId, x: nativeEvent.pageX, y: nativeEvent.pageY, time: timeStamp }
}

const follows = (first: Tap, second: Tap) =>
  second.time - first.time < doubleTap.withinMs &&
  Math.hypot(second.x - first.x, second.y - first.y) < doubleTap.withinPoints

/** False for the neighbour of what was tapped, however near it is. */
function liesUnder({ x, y }: Tap, { currentTarget }: GestureResponderEvent): boolean {
  const { left, right, top, bottom } = currentTarget.getBoundingClientRect()
  return x >= left && x <= right && y >= top && y <= bottom
}

/**
 * Drops the second tap of a double tap, whether it lands on the same control or on one that has just come under the
 * finger. A control that `repeats`, such as a checkbox, takes each of its own taps.
 */
export function useSingleTap(onPress: ((event: GestureResponderEvent) => unknown) | null | undefined, repeats = false) {
  const controlId = useId()
  return (event: GestureResponderEvent) => {
    if (!isSecondTap(event, controlId, repeats)) onPress?.(event)
  }
}

function isSecondTap(event: GestureResponderEvent | undefined, controlId: string, repeats: boolean): boolean {
  const tap = event && tapOf(event, controlId)
  const isMeant = repeats && lastTap?.controlId === controlId
  if (tap && lastTap && !isMeant && follows(lastTap, tap) && liesUnder(lastTap, event)) return true
  lastTap = tap
  return false
}
