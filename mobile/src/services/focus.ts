import { AccessibilityInfo, type Text } from 'react-native'

/** Starts a screen reader at a heading that has come into view. Returns what to call when it goes. */
export function focusHeading(heading: Text): () => void {
  AccessibilityInfo.sendAccessibilityEvent(heading, 'focus')
  return () => undefined
}

/** Only a browser has a window to name. */
export const setWindowTitleFrom: (heading: Text) => void = () => undefined
