import type { Excerpt } from '@tandem/domain/notebook/words'
import { useState, type PropsWithChildren } from 'react'
import { Keyboard, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { NoteTouchContext, type FindExcerpt } from '@/features/conversation/holding'
import { dropComingTap, isTouchScreen } from '@/services/touch'
import { HeldWordSheet } from './HeldWordSheet'

/** One gesture serves the whole conversation. The text under the finger says what it is as the touch begins. */
function createHold(onHeld: (excerpt: Excerpt) => void) {
  // Not a variable: the gesture's callbacks are compiled as worklets, which would capture it by value.
  const touched: { find?: FindExcerpt } = {}
  const note = (find: FindExcerpt) => void (touched.find = find)
  const forget = () => {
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
    .onFinalize(forget)
  return { gesture, note, forget }
}

/** Goes around a chat's messages, so that a long press on a word offers it to the vocabulary. */
export function WordCatcher({ language, children }: PropsWithChildren<{ language: string }>) {
  const [held, setHeld] = useState<Excerpt>()
  const [{ gesture, note, forget }] = useState(() =>
    createHold((excerpt) => {
      dropComingTap()
      Keyboard.dismiss()
      setHeld(excerpt)
    }),
  )
  // Under a finger, a browser's own selection and menu would come up with the sheet. A mouse keeps both.
  const [underFinger] = useState(isTouchScreen)

  return (
    <>
      <NoteTouchContext value={note}>
        <GestureDetector
          gesture={gesture}
          touchAction="manipulation"
          userSelect={underFinger ? 'none' : 'auto'}
          enableContextMenu={!underFinger}
        >
          <View collapsable={false} style={{ flex: 1 }} onStartShouldSetResponderCapture={forget}>
            {children}
          </View>
        </GestureDetector>
      </NoteTouchContext>
      {held && <HeldWordSheet excerpt={held} language={language} onClose={() => setHeld(undefined)} />}
    </>
  )
}
