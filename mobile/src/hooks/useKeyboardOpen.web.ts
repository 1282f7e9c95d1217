import { create } from 'zustand'
import { isTouchScreen } from '@/services/touch'

/** Less than any keyboard, and more than a browser's own bars, which also come and go. */
const SMALLEST_KEYBOARD = 120

const useKeyboard = create(() => ({ open: false }))
const page = document.documentElement
let withoutKeyboard = { width: page.clientWidth, height: page.clientHeight }

/** No event tells of the keyboard. It shows as a visual viewport that shrinks while a field has the focus. */
function follow(this: VisualViewport): void {
  const isTyping = isTouchScreen() && !!document.activeElement?.matches('input, textarea')
  const { clientWidth: width, clientHeight: height } = page
  const isTurned = width !== withoutKeyboard.width
  withoutKeyboard = { width, height: isTyping && !isTurned ? Math.max(height, withoutKeyboard.height) : height }

  const visibleHeight = this.height * this.scale
  const open = isTyping && withoutKeyboard.height - visibleHeight > SMALLEST_KEYBOARD
  useKeyboard.setState({ open })
  // Safari lays the keyboard over the page and slides the page up. index.html fits the app to what is left.
  page.style.setProperty('--visible-height', open ? `${visibleHeight}px` : null)
  page.style.setProperty('--visible-top', open && this.scale === 1 ? `${this.offsetTop}px` : null)
}

window.visualViewport?.addEventListener('resize', follow)
window.visualViewport?.addEventListener('scroll', follow)

export const useKeyboardOpen = () => useKeyboard(({ open }) => open)
