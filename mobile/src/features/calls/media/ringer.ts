import { Vibration } from 'react-native'

/** A phone vibrates without being touched first. */
export const prepareRinging = () => (): void => undefined

/** Returns the function that stops it. */
export function startRinging(): () => void {
  Vibration.vibrate([0, 600, 1400], true)
  return () => Vibration.cancel()
}
