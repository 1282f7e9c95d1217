import { palettes } from '@tandem/theme/colors'
import { createContext, use } from 'react'
import { useColorScheme, useWindowDimensions } from 'react-native'

const WIDE_WINDOW = 900

/** True under the coordinator's layout, where shared components take their calm, dense form. */
export const DenseContext = createContext(false)
export const useDense = () => use(DenseContext)

export const useScheme = () => (useColorScheme() === 'dark' ? 'dark' : 'light')

/** The colours, for where a class cannot be used. */
export const usePalette = () => palettes[useScheme()]

export const useWide = () => useWindowDimensions().width >= WIDE_WINDOW
