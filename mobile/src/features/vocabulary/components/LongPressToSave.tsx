import type { Excerpt } from '@tandem/domain/notebook/words'
import { useState, type PropsWithChildren } from 'react'
import { Keyboard, View } from 'react-native'
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler'
import { WordTouchContext, type FindExcerpt } from '@/features/conversation/longPress'
import { ignoreNextTap, isTouchScreen } from '@/services/touch'
import { SaveWordDialog } from './SaveWordDialog'

/** One gesture serves the whole conversation. Each text reports the touched word when a touch begins. */
function createLongPress(onHeld: (excerpt: Excerpt) => void) {
  // Not a variable: the gesture's callbacks are compiled as worklets, which would capture it by value.
  const touched: { find?: FindExcerpt } = {}
  const note = (find: FindExcerpt) => void (touched.find = find)
  const clear = () => {
    touched.find = undefined
    return false
  }
  const gesture = Gesture.LongPress()
    .withTestId('hold-word')
    .runOnJS(true)
    .onStart(() => {
      const excerpt = touched.find?.()
      if (excerpt) onHeld(excerpt)
    })
    .onFinalize(clear)
  return { gesture, note, clear }
}

/** Goes around a chat's messages, so that a long press on a word offers it to the vocabulary. */
export function LongPressToSave({ language, children }: PropsWithChildren<{ language: string }>) {
  const [held, setHeld] = useState<Excerpt>()
  const [{ gesture, note, clear }] = useState(() =>
    createLongPress((excerpt) => {
      ignoreNextTap()
      Keyboard.dismiss()
      setHeld(excerpt)
    }),
  )
  // Under a finger, a browser's own selection and menu would come up with the dialog. A mouse keeps both.
  const [underFinger] = useState(isTouchScreen)

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <WordTouchContext value={note}>
        <GestureDetector
          gesture={gesture}
          touchAction="manipulation"
          userSelect={underFinger ? 'none' : 'auto'}
          enableContextMenu={!underFinger}
        >
          <View collapsable={false} style={{ flex: 1 }} onStartShouldSetResponderCapture={clear}>
            {children}
          </View>
        </GestureDetector>
      </WordTouchContext>
      {held && <SaveWordDialog excerpt={held} language={language} onClose={() => setHeld(undefined)} />}
    </GestureHandlerRootView>
  )
}
