export const isTouchScreen = () => window.matchMedia('(pointer: coarse)').matches

/** A browser may take the lifting of the finger for a tap, on whatever has opened under it meanwhile. */
export function ignoreNextTap(): void {
  const untilNextPress = new AbortController()
  const options = { capture: true, passive: false, signal: untilNextPress.signal }
  window.addEventListener('touchend', (event) => event.cancelable && event.preventDefault(), options)
  window.addEventListener('pointerdown', () => untilNextPress.abort(), options)
}
