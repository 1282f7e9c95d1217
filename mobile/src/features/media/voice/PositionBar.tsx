import { useState } from 'react'
import { Platform, View, type GestureResponderEvent } from 'react-native'

interface PositionBarProps {
  label: string
  /** The position in words, for screen readers. */
  spoken: string
  /** From 0 to 1. */
  value: number
  onChange: (value: number) => void
}

const STEP = 0.1
const THUMB = 14
const stepsOfKey: Record<string, number> = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1, Home: -Infinity }
const clamp = (value: number) => Math.min(Math.max(value, 0), 1)

/** A slider for a tap, a drag, the arrow keys and a screen reader's swipes. */
export function PositionBar({ label, spoken, value, onChange }: PositionBarProps) {
  const [width, setWidth] = useState(1)
  const [dragged, setDragged] = useState<number>()
  const percent = clamp(dragged ?? value) * 100
  const valueAt = ({ nativeEvent }: GestureResponderEvent) =>
    clamp((nativeEvent.locationX - THUMB / 2) / (width - THUMB))
  const step = (steps: number) => onChange(clamp(value + steps * STEP))

  function onKeyDown(event: KeyboardEvent) {
    const steps = stepsOfKey[event.key]
    if (!steps) return
    event.preventDefault()
    step(steps)
  }

  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      aria-valuetext={spoken}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1)}
      {...(Platform.OS === 'web' && { onKeyDown })}
      className="h-11 flex-1 justify-center rounded-lg"
      style={{ paddingHorizontal: THUMB / 2 }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderMove={(event) => setDragged(valueAt(event))}
      onResponderTerminate={() => setDragged(undefined)}
      onResponderRelease={(event) => {
        onChange(valueAt(event))
        setDragged(undefined)
      }}
    >
      <View className="h-1.5 justify-center rounded-full bg-edge" style={{ pointerEvents: 'none' }}>
        <View className="h-full rounded-full bg-info" style={{ width: `${percent}%` }} />
        <View
          className="absolute rounded-full bg-info web:forced-colors:border"
          style={{ left: `${percent}%`, marginLeft: -THUMB / 2, width: THUMB, height: THUMB }}
        />
      </View>
    </View>
  )
}
