import { Children, createElement, type ReactNode, type Ref } from 'react'

const close = (element: unknown) => (element as HTMLElement | null)?.setAttribute('translate', 'no')

/** A ref that keeps a browser's translator out of its element. react-native-web passes no `translate` prop on. */
export function noTranslateRef<Target>(ref?: Ref<Target>): Ref<Target> | undefined {
  if (!ref) return close
  return (element) => {
    close(element)
    if (typeof ref === 'function') return ref(element)
    ref.current = element
  }
}

const isText = (child: ReactNode) => typeof child === 'string' || typeof child === 'number'

/**
 * A translator replaces text nodes, and React throws when it then moves or removes one. It never does that to an
 * element's only text, so each piece of text gets an element to itself.
 */
export function safeToTranslate(children: ReactNode): ReactNode {
  if (!Array.isArray(children)) return children
  const pieces = Children.toArray(children)
  if (pieces.every(isText)) return pieces.join('')
  return pieces.map((piece, key) => (isText(piece) ? createElement('span', { key }, piece) : piece))
}
