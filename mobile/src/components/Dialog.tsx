import { useEffect, useId, type PropsWithChildren, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDense, useShort, useWide } from '@/hooks/useLook'
import { useSingleTap } from '@/hooks/useSingleTap'
import { useConfirmStore } from '@/stores/confirm'
import { useToastStore } from '@/stores/toast'
import { Button, IconButton } from './Button'
import { DialogLayer } from './DialogLayer'
import { Scroller } from './Scroller'
import { Heading, Text } from './Text'
import { Toast } from './Toast'

interface DialogProps extends PropsWithChildren {
  visible: boolean
  title: string
  /** Also called by Escape, Android's back button and a tap outside. */
  onClose: () => void
  /** Stays in view under the content. */
  footer?: ReactNode
  /** False for content that scrolls by itself, which then gets a tall dialog and no padding. */
  scroll?: boolean
}

function Frame({
  title,
  onClose,
  footer,
  scroll = true,
  isQuestion,
  children,
}: Omit<DialogProps, 'visible'> & { isQuestion?: boolean }) {
  const { t } = useTranslation()
  const wide = useWide()
  const insets = useSafeAreaInsets()
  const short = useShort()
  const tapOutside = useSingleTap(() => onClose())
  const dialogShape = useDense() ? 'rounded-xl' : 'rounded-3xl'
  return (
    <DialogLayer title={title} onClose={onClose} isQuestion={isQuestion}>
      <View
        className={`flex-1 items-center ${wide ? 'justify-center pb-8' : 'justify-end'}`}
        style={{ paddingTop: insets.top + (short ? 4 : 32) }}
      >
        <View
          aria-hidden
          className="absolute inset-0 bg-scrim"
          onStartShouldSetResponder={() => true}
          onResponderRelease={tapOutside}
        />
        <View
          className={`w-full max-w-[560px] shrink overflow-hidden bg-surface web:forced-colors:border ${wide ? dialogShape : 'rounded-t-3xl'} ${scroll ? '' : 'h-[640px]'}`}
          style={{ paddingBottom: wide ? 0 : insets.bottom }}
        >
          <View className="flex-row items-center gap-2 pb-1 pl-5 pr-2 pt-3">
            <Heading takesFocus numberOfLines={3} className="flex-1 text-left">
              {title}
            </Heading>
            <IconButton variant="ghost" icon="xmark" label={t('common.close')} onPress={onClose} />
          </View>
          {scroll ? (
            <Scroller>
              <View className="gap-4 px-5 pb-5 pt-1">{children}</View>
            </Scroller>
          ) : (
            <View className="flex-1">{children}</View>
          )}
          {!!footer && <View className="gap-2 px-5 pb-5 pt-1">{footer}</View>}
        </View>
      </View>
      {!isQuestion && <Overlays />}
    </DialogLayer>
  )
}

/** At the bottom of a phone's screen, and centred on a wide window. Its content is mounted only while it is open. */
export function Dialog({ visible, ...props }: DialogProps) {
  return visible ? <Frame {...props} /> : null
}

function ConfirmDialog() {
  const { t } = useTranslation()
  const asked = useConfirmStore((state) => state.asked)
  if (!asked) return null
  const { title, message, confirmLabel, cancelLabel, destructive, answer } = asked
  return (
    <Frame isQuestion title={title} onClose={() => answer(false)}>
      {!!message && <Text tone="muted">{message}</Text>}
      <View className="gap-2">
        <Button label={confirmLabel} tone={destructive ? 'danger' : 'primary'} onPress={() => answer(true)} />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="outline"
          tone="neutral"
          onPress={() => answer(false)}
        />
      </View>
    </Frame>
  )
}

/** Shows toasts and questions. The app and each open dialog have one, since nothing outside a dialog can appear over it. */
export function Overlays() {
  const id = useId()
  const onTop = useToastStore(({ hosts }) => hosts.at(-1) === id)
  useEffect(() => {
    useToastStore.setState(({ hosts }) => ({ hosts: [...hosts, id] }))
    return () => useToastStore.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }))
  }, [id])
  if (!onTop) return null
  return (
    <>
      <Toast />
      <ConfirmDialog />
    </>
  )
}
