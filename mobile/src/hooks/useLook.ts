import { palettes } from '@tandem/theme/colors'
import { createContext, use } from 'react'
import { Appearance, AppState, useWindowDimensions } from 'react-native'
import { create } from 'zustand'

const WIDE_WINDOW = 900
const NARROW_WINDOW = 350
const SHORT_WINDOW = 420

/** True under the coordinator's layout, where shared components take their calm, dense form. */
export const DenseContext = createContext(false)
export const useDense = () => use(DenseContext)

// Not useColorScheme: it asks the browser on every render, and Chromium sends no event for a change that was already
// asked about. Text would then keep its dark colours on a light page.
const useAppearance = create(() => ({ colorScheme: Appearance.getColorScheme() }))

/**
 * Classes and the palette must change together. Like NativeWind, this ignores the "unspecified" that a phone reports
 * on its way to the front, and whatever it reports in the background.
 */
function followScheme(colorScheme: ReturnType<typeof Appearance.getColorScheme>): void {
  const isKnown = colorScheme === 'light' || colorScheme === 'dark'
  if (isKnown && AppState.currentState === 'active') useAppearance.setState({ colorScheme })
}
Appearance.addChangeListener(({ colorScheme }) => followScheme(colorScheme))
AppState.addEventListener('change', () => followScheme(Appearance.getColorScheme()))

export const useScheme = () => useAppearance(({ colorScheme }) => (colorScheme === 'dark' ? 'dark' : 'light'))

/** The colours, for where a class cannot be used. */
export const usePalette = () => palettes[useScheme()]

export const useWide = () => useWindowDimensions().width >= WIDE_WINDOW

/** True on a phone held sideways or in a zoomed window, where the bars give way to the content. */
export const useShort = () => useWindowDimensions().height < SHORT_WINDOW

/** True on a small phone, or with large text, where a picture beside a name would leave it no room. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < NARROW_WINDOW
}
