import { useRouter } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconTile } from '@/components/Icon'
import { Tag } from '@/components/Tag'
import { Tappable } from '@/components/Tappable'
import { Text, UserText } from '@/components/Text'
import type { ContentOf } from '@/features/conversation/extensions'
import { describeSheet } from '@/features/sheets/components/SheetText'
import { useRead } from '@/hooks/useApi'
import { useAccount } from '@/hooks/useSession'
import { cardIcons, describeEvent } from './describe'
import { SheetPreview } from './SheetPreview'
import type { CardRef } from './useCardDraft'

/** Shows what the sheet or event is now. A learner opens either; a coordinator can read a sheet in place. */
export function MessageCard({ card: { kind, id, title: titleWhenSent } }: { card: CardRef }) {
  const { t } = useTranslation()
  const router = useRouter()
  const isLearner = useAccount().role === 'learner'
  const [reading, setReading] = useState(false)
  const { state = 'available', sheet, event } = useRead('getAttachment', { kind, id }).data ?? {}
  const title = (sheet ?? event)?.title ?? titleWhenSent
  const detail = sheet ? describeSheet(sheet) : event && describeEvent(event)
  const canOpen = state !== 'gone' && state !== 'locked' && (isLearner || kind === 'sheet')
  const Frame = canOpen ? Tappable : View
  const open = () => (isLearner ? router.push(`/${kind}s/${id}`) : setReading(true))

  return (
    <>
      <Frame
        className="my-1 flex-row items-center gap-3 rounded-xl border border-line bg-surface p-2 pr-3"
        {...(canOpen && { role: isLearner ? 'link' : 'button', onPress: open })}
      >
        <IconTile name={cardIcons[kind]} tone={state === 'available' ? 'accent' : 'neutral'} size={36} />
        <View className="shrink gap-0.5">
          <Text variant="caption" tone="muted" className="text-left">
            {t(`cards.kind.${kind}`)}
          </Text>
          {!!title && (
            <UserText variant="label" className="text-left">
              {title}
            </UserText>
          )}
          {!!detail && (
            <Text variant="caption" tone="muted" className="text-left">
              {detail}
            </Text>
          )}
          {state !== 'available' && <Tag tone="warning" label={t(`cards.state.${state}`)} />}
        </View>
      </Frame>
      {reading && <SheetPreview sheetId={id} onClose={() => setReading(false)} />}
    </>
  )
}

/** Shows a support message's sheet or event in the message list. */
export const cardContentOf: ContentOf = ({ attachment }) =>
  attachment ? { card: <MessageCard card={attachment} /> } : undefined
