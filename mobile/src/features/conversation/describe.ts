import type { Media } from '@tandem/domain/media/media'
import { i18n } from '@/i18n'

/** A message where only text can stand, as in a list or a quote: "Photo: the menu". */
export function summaryOf({ body, media }: { body: string; media?: Pick<Media, 'kind'> | null }): string {
  if (!media) return body
  const label = i18n.t(`media.kind.${media.kind}`)
  return body ? i18n.t('media.captioned', { label, caption: body }) : label
}
