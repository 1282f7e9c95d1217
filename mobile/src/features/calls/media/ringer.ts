import { Vibration } from 'react-native'

/** Returns the function that stops it. */
export function startRinging(): () => void {
  Vibration.vibrate([0, 600, 1400], true)
  return () => Vibration.cancel()
}
