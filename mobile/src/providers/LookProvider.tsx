import { palettes } from '@tandem/theme/colors'
import { fonts } from '@tandem/theme/typography'
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router'
import type { PropsWithChildren } from 'react'
import { configureFonts, PaperProvider } from 'react-native-paper'
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper/lib/module/styles/themes'
import { Icon, type IconName } from '@/components/Icon'
import { useScheme } from '@/hooks/useLook'

function themesFor(scheme: keyof typeof palettes) {
  const palette = palettes[scheme]
  const [paper, router] = scheme === 'dark' ? [MD3DarkTheme, DarkTheme] : [MD3LightTheme, DefaultTheme]
  const shared = { primary: palette.info.ink, background: palette.page }
  return {
    router: { ...router, colors: { ...router.colors, ...shared, card: palette.surface, text: palette.ink } },
    paper: {
      ...paper,
      fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 } }),
      colors: {
        ...paper.colors,
        ...shared,
        onPrimary: palette.surface,
        surface: palette.surface,
        surfaceVariant: palette.sunken,
        onSurface: palette.ink,
        onSurfaceVariant: palette.muted,
        outline: palette.outline,
        outlineVariant: palette.line,
        error: palette.danger.ink,
        backdrop: palette.scrim,
        inverseSurface: palette.ink,
        inverseOnSurface: palette.surface,
        inversePrimary: palette.info.soft,
      },
    },
  }
}

const themes = { light: themesFor('light'), dark: themesFor('dark') }

const paperSettings = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Icon name={name as IconName} size={size} color={color} />
  ),
}

/** Hands the theme's tokens to Paper and to the router. */
export function LookProvider({ children }: PropsWithChildren) {
  const { paper, router } = themes[useScheme()]
  return (
    <PaperProvider theme={paper} settings={paperSettings}>
      <ThemeProvider value={router}>{children}</ThemeProvider>
    </PaperProvider>
  )
}
