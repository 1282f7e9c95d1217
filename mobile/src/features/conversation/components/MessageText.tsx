import { splitLinks } from '@tandem/domain/conversations/links'
import { UserText, type InkTone } from '@/components/Text'
import { WebLink } from '@/components/WebLink'
import { useLongPressWords } from '../hooks/useLongPressWords'
import { withOffsets } from '../longPress'

/** The words of a message, as they were typed, with http(s) URLs as links. */
export function MessageText({ text, tone }: { text: string; tone?: InkTone }) {
  const { textProps, draw } = useLongPressWords(text)
  return (
    <UserText text={text} tone={tone} className="max-w-full" {...textProps}>
      {withOffsets(splitLinks(text)).map(({ text: part, href, offset }, index) =>
        href ? (
          <WebLink key={index} href={href} tone={tone}>
            {part}
          </WebLink>
        ) : (
          draw(part, offset)
        ),
      )}
    </UserText>
  )
}
