import { Platform, Pressable, type GestureResponderEvent, type PressableProps } from 'react-native'
import { useSingleTap } from '@/hooks/useSingleTap'

type KeyEvent = GestureResponderEvent & { key: string; repeat: boolean }

/** A Pressable that dims when pressed, is a button unless told otherwise, and answers to Space and Enter in any role. */
export function Tappable({ role = 'button', className = '', ...props }: PressableProps) {
  const onPress = useSingleTap(props.onPress, role === 'checkbox' || role === 'switch')
  function onKeyDown(event: KeyEvent) {
    // react-native-web leaves a link's Enter to the browser, which acts only on one that has an `href`.
    const isPress = event.key === ' ' || (event.key === 'Enter' && role === 'link')
    if (!isPress || props.disabled) return
    event.preventDefault()
    if (!event.repeat) onPress(event)
  }
  const keyboard = Platform.OS === 'web' && role !== 'button' ? { onKeyDown } : {}
  return (
    <Pressable role={role} className={`active:opacity-70 ${className}`} {...keyboard} {...props} onPress={onPress} />
  )
}
