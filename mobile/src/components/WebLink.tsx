import type { PropsWithChildren } from 'react'
import { Linking, Platform, Text } from 'react-native'
import { usePalette } from '@/hooks/useLook'
import { showError } from '@/stores/toast'
import { textColorOf, type InkTone } from './Text'

const linkProps = (href: string) =>
  Platform.OS === 'web'
    ? { href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
    : { onPress: () => void Linking.openURL(href).catch(showError) }

/** A link inside a text. With any URL but an http(s) one, it is only its words. */
export function WebLink({ href, tone = 'info', children }: PropsWithChildren<{ href: string; tone?: InkTone }>) {
  const color = textColorOf(usePalette(), tone)
  if (!/^https?:\/\//i.test(href)) return children
  return (
    <Text role="link" style={{ color, textDecorationLine: 'underline' }} {...linkProps(href)}>
      {children}
    </Text>
  )
}
