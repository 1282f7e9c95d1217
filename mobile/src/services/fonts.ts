import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold'
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold'
import solidIcons from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/FontAwesome6_Solid.ttf'
import { ICON_FONT } from '@tandem/theme/typography'
import { useFonts } from 'expo-font'

/** True once text can be drawn. */
export function useBundledFonts(): boolean {
  const [isLoaded, error] = useFonts({ Nunito_600SemiBold, Nunito_800ExtraBold, [ICON_FONT]: solidIcons })
  return isLoaded || error !== null
}
