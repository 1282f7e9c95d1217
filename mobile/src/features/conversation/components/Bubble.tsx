import type { Palette } from '@tandem/theme/colors'
import { useTranslation } from 'react-i18next'
import { View, type ViewStyle } from 'react-native'
import { Icon } from '@/components/Icon'
import { Text, type InkTone } from '@/components/Text'
import { useDense, usePalette } from '@/hooks/useLook'
import { formatTime } from '@/i18n/format'
import type { ContentOf } from '../extensions'
import type { Delivery, Row, ShownMessage } from '../rows'
import { MessageText } from './MessageText'

interface BubbleProps extends Pick<Row, 'at' | 'delivery' | 'startsGroup' | 'endsGroup'> {
  message: ShownMessage
  contentOf: ContentOf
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

type BubbleColors = { fill: string; border: string; edge: string; ink?: InkTone }

function colorsOf(palette: Palette, dense: boolean, delivery?: Delivery, outlined?: boolean): BubbleColors {
  const { info, danger, surface } = palette
  if (!delivery) return { fill: surface, border: palette.line, edge: palette.edge }
  if (delivery === 'failed') return { fill: danger.soft, border: danger.soft, edge: danger.soft }
  if (outlined) return { fill: surface, border: info.solid, edge: info.edge }
  if (dense) return { fill: info.soft, border: info.soft, edge: info.soft }
  return { fill: info.solid, border: info.solid, edge: info.edge, ink: 'onSolid' }
}

/** Tight corners on the sender's side tie a group together. */
function shapeOf(dense: boolean, { delivery, startsGroup }: BubbleProps): ViewStyle {
  const borderRadius = dense ? 12 : 20
  const top = startsGroup ? borderRadius : 6
  const corners = delivery
    ? { borderTopRightRadius: top, borderBottomRightRadius: 6 }
    : { borderTopLeftRadius: top, borderBottomLeftRadius: 6 }
  return { borderRadius, borderWidth: dense ? 1 : 2, ...corners }
}

export function Bubble(props: BubbleProps) {
  const { message, contentOf, at, delivery, endsGroup } = props
  const { card, text = message.body, outlined, width } = contentOf(message) ?? {}
  const dense = useDense()
  const { fill, border, edge, ink } = colorsOf(usePalette(), dense, delivery, outlined)
  const colors = { backgroundColor: fill, borderColor: border, borderBottomColor: endsGroup && !dense ? edge : border }

  return (
    <View testID="bubble" className="shrink gap-1 px-3 py-2" style={[shapeOf(dense, props), colors]}>
      {card}
      <View className="flex-row flex-wrap items-end gap-x-2.5" style={{ maxWidth: width }}>
        {!!text && <MessageText text={text} tone={ink} />}
        <Stamp at={at} delivery={delivery} tone={ink ?? (delivery === 'failed' ? 'danger' : 'muted')} />
      </View>
    </View>
  )
}
