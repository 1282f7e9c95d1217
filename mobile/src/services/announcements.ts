import { AccessibilityInfo } from 'react-native'

/** Only a browser needs a place for them. */
export function prepareAnnouncements(): void {}

/** Has a screen reader say this, after whatever it is saying. */
export const announce = (text: string) => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true })

/** For text that is shown with the role `alert` or `status`, which a phone does not read out by itself. */
export const announceAlert = announce
