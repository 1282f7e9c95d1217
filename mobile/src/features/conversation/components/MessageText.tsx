import { splitLinks } from '@tandem/domain/conversations/links'
import { UserText, type InkTone } from '@/components/Text'
import { WebLink } from '@/components/WebLink'

/** The words of a message, as they were typed, with http(s) addresses as links. */
export function MessageText({ text, tone }: { text: string; tone?: InkTone }) {
  return (
    <UserText text={text} tone={tone} className="max-w-full">
      {splitLinks(text).map(({ text: part, href }, index) =>
        href ? (
          <WebLink key={index} href={href} tone={tone}>
            {part}
          </WebLink>
        ) : (
          part
        ),
      )}
    </UserText>
  )
}
