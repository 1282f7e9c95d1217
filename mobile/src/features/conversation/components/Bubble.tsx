import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '@/components/Icon'
import { Text, type InkTone } from '@/components/Text'
import { useDense, usePalette } from '@/hooks/useLook'
import { formatTime } from '@/i18n/format'
import type { Delivery, Row, ShownMessage } from '../rows'
import { AttachmentCard, type Attachment } from './AttachmentCard'
import { CorrectionDiff } from './CorrectionDiff'
import { MessageText } from './MessageText'

interface BubbleProps extends Pick<Row, 'at' | 'delivery' | 'startsGroup' | 'endsGroup'> {
  message: ShownMessage
  onOpenAttachment?: (attachment: Attachment) => void
}

const marks = { queued: 'clock', failed: 'circle-exclamation', sent: 'check', read: 'check-double' } as const

function Stamp({ at, delivery, tone }: { at: string; delivery?: Delivery; tone: InkTone }) {
  const { t } = useTranslation()
  const mark = delivery && t(`conversation.delivery.${delivery}`)
  const isUnsent = delivery === 'queued' || delivery === 'failed'
  return (
    <View className="ml-auto flex-row items-center gap-1 pb-px">
      <Text variant="caption" tone={tone}>
        {isUnsent ? mark : formatTime(at)}
      </Text>
      {delivery && (
        <View className="w-3.5 items-center" {...(!isUnsent && { accessible: true, role: 'img', 'aria-label': mark })}>
          <Icon name={marks[delivery]} size={11} tone={tone} />
        </View>
      )}
    </View>
  )
}

function useBubbleLook({ message, delivery, startsGroup, endsGroup }: BubbleProps) {
  const palette = usePalette()
  const dense = useDense()
  const tint = delivery === 'failed' ? palette.danger : palette.info
  const isFilled = delivery !== undefined && !message.correction
  const isSolid = isFilled && !dense && delivery !== 'failed'
  const fill = isSolid ? tint.solid : tint.soft
  const round = dense ? 12 : 20
  const corners = [startsGroup ? round : 6, 6]
  const [borderTopLeftRadius, borderBottomLeftRadius] = delivery ? [round, round] : corners
  const [borderTopRightRadius, borderBottomRightRadius] = delivery ? corners : [round, round]
  return {
    isSolid,
    style: {
      backgroundColor: isFilled ? fill : palette.surface,
      borderColor: isFilled ? fill : palette.line,
      borderWidth: dense ? 1 : 2,
      ...(endsGroup && !dense && { borderBottomColor: isSolid ? tint.edge : isFilled ? fill : palette.edge }),
      borderTopLeftRadius,
      borderBottomLeftRadius,
      borderTopRightRadius,
      borderBottomRightRadius,
    },
  }
}

export function Bubble(props: BubbleProps) {
  const { message, at, delivery, onOpenAttachment } = props
  const { body, correction, attachment } = message
  const { t } = useTranslation()
  const { isSolid, style } = useBubbleLook(props)
  const text = correction ? correction.note : body

  return (
    <View testID="bubble" className="shrink gap-1 px-3 py-2" style={style}>
      {correction && (
        <>
          <View className="flex-row items-center gap-2">
            <Icon name="pen" size={12} tone="accent" />
            <Text variant="label" tone="accent">
              {t('corrections.title')}
            </Text>
          </View>
          <CorrectionDiff original={correction.original} corrected={body} />
          {!!text && <View className="my-1 h-px bg-line" />}
        </>
      )}
      {attachment && <AttachmentCard attachment={attachment} onOpen={onOpenAttachment} />}
      <View className="flex-row flex-wrap items-end gap-x-2.5">
        {!!text && <MessageText text={text} tone={isSolid ? 'onSolid' : undefined} />}
        <Stamp at={at} delivery={delivery} tone={isSolid ? 'onSolid' : delivery === 'failed' ? 'danger' : 'muted'} />
      </View>
    </View>
  )
}
