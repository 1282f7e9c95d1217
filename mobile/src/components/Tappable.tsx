import { Platform, Pressable, type GestureResponderEvent, type PressableProps } from 'react-native'

type KeyEvent = GestureResponderEvent & { key: string }

/** A Pressable that dims when pressed, is a button unless told otherwise, and answers to Space in any role. */
export function Tappable({ role = 'button', className = '', ...props }: PressableProps) {
  function onKeyDown(event: KeyEvent) {
    if (event.key !== ' ' || props.disabled) return
    event.preventDefault()
    props.onPress?.(event)
  }
  const keyboard = Platform.OS === 'web' && role !== 'button' ? { onKeyDown } : {}
  return <Pressable role={role} className={`active:opacity-70 ${className}`} {...keyboard} {...props} />
}
