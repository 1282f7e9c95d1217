import { splitLinks } from '@tandem/domain/conversations/links'
import { Linking, Platform } from 'react-native'
import { Text, UserText, type InkTone } from '@/components/Text'
import { showError } from '@/stores/toast'

const linkProps = (href: string) =>
  Platform.OS === 'web'
    ? { href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
    : { onPress: () => void Linking.openURL(href).catch(showError) }

/** The words of a message, as they were typed, with http(s) addresses as links. */
export function MessageText({ text, tone }: { text: string; tone?: InkTone }) {
  return (
    <UserText text={text} tone={tone} className="max-w-full">
      {splitLinks(text).map(({ text: part, href }, index) =>
        href ? (
          <Text key={index} role="link" tone={tone ?? 'info'} className="underline" {...linkProps(href)}>
            {part}
          </Text>
        ) : (
          part
        ),
      )}
    </UserText>
  )
}
