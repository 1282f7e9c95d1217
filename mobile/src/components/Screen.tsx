import { useIsFocused, type Href } from 'expo-router'
import { createContext, use, useRef, useState, type PropsWithChildren, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useGoBack } from '@/hooks/useGoBack'
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen'
import { useCramped, useDense, useShort } from '@/hooks/useLook'
import { OfflineBanner } from './Banner'
import { IconButton } from './Button'
import { HeaderTitle } from './HeaderTitle'
import { Scroller } from './Scroller'
import { InViewContext } from './Text'

/** True where a tab bar already keeps the screen clear of the home bar. */
export const AboveTabBarContext = createContext(false)

interface HeaderProps {
  title?: string
  subtitle?: string
  /** Shows a back button: `true`, where to go when there is no history, or what to do instead. */
  back?: boolean | Href | (() => void)
  /** Before the title, such as an Avatar. */
  leading?: ReactNode
  /** In place of the title and subtitle, such as a link that holds them. */
  heading?: ReactNode
  actions?: ReactNode
}

interface ScreenProps extends PropsWithChildren<HeaderProps> {
  /** False for content that scrolls by itself, which then gets no padding. */
  scroll?: boolean
  /** Stays in view under the content, above the keyboard. */
  footer?: ReactNode
}

/** Learner screens keep a readable width; a coordinator's use the window. */
const useColumn = () => (useDense() ? 'w-full' : 'w-full max-w-[640px] self-center')

/** Also heads a pane of a ListDetail. */
export function Header({ title, subtitle, back, leading, heading, actions }: HeaderProps) {
  const { t } = useTranslation()
  const dense = useDense()
  const short = useShort()
  const isCrowded = useCramped() && !!actions
  const column = useColumn()
  const goBack = useGoBack(typeof back === 'string' || typeof back === 'object' ? back : dense ? '/coordinator' : '/')
  return (
    <View className={`border-line bg-surface ${dense ? 'border-b' : 'border-b-2'}`}>
      <View className={`flex-row items-center gap-3 px-4 ${short ? 'min-h-11' : 'min-h-16 py-2'} ${column}`}>
        {!!back && (
          <IconButton
            icon="chevron-left"
            label={t('common.back')}
            onPress={typeof back === 'function' ? back : goBack}
          />
        )}
        {!short && !isCrowded && leading}
        {heading ?? <HeaderTitle title={title} subtitle={subtitle} variant={back ? 'heading' : 'title'} />}
        {actions && <View className="flex-row items-center gap-2">{actions}</View>}
      </View>
    </View>
  )
}

/** KeyboardAvoidingView measures from its parent, so it has to be told of what lies above that, such as a call's bar. */
function AboveKeyboard({ children }: PropsWithChildren) {
  const frame = useRef<View>(null)
  const [top, setTop] = useState(0)
  const measure = () => frame.current?.measure((_x, _y, _width, _height, _pageX, pageY) => setTop(pageY))
  return (
    <View ref={frame} className="flex-1" onLayout={measure}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </View>
  )
}

export function Screen({ scroll = true, footer, children, ...header }: ScreenProps) {
  const insets = useSafeAreaInsets()
  const column = useColumn()
  const keyboardOpen = useKeyboardOpen()
  const bottom = use(AboveTabBarContext) || keyboardOpen ? 0 : insets.bottom
  const short = useShort()
  const isInView = useIsFocused()
  const hasHeader = header.title !== undefined

  return (
    <InViewContext value={isInView}>
      <AboveKeyboard>
        <View role="main" className="flex-1 bg-page" style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
          <View className={hasHeader ? 'bg-surface' : 'bg-page'} style={{ height: insets.top }} />
          {hasHeader && <Header {...header} />}
          <OfflineBanner />
          {scroll ? (
            <Scroller contentContainerStyle={{ flexGrow: 1 }}>
              <View className={`grow gap-4 p-4 pb-6 ${column}`}>{children}</View>
            </Scroller>
          ) : (
            <View className={`flex-1 ${column}`}>{children}</View>
          )}
          {!!footer && (
            <View className="border-t border-line bg-surface">
              <View className={`gap-2 px-4 ${short ? 'py-1' : 'py-3'} ${column}`}>{footer}</View>
            </View>
          )}
          <View className={footer ? 'bg-surface' : 'bg-page'} style={{ height: bottom }} />
        </View>
      </AboveKeyboard>
    </InViewContext>
  )
}
