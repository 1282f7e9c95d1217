export const hasKeyboard = true

/** Reports keys pressed outside any field or dialog. `onKey` returns whether it used the key. Escape leaves a field. */
export function listenForKeys(onKey: (key: string) => boolean): () => void {
  function listener(event: KeyboardEvent) {
    const { target, key, ctrlKey, metaKey, altKey, isComposing } = event
    if (ctrlKey || metaKey || altKey || isComposing || document.querySelector('[aria-modal]')) return
    if (target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement) {
      if (key === 'Escape') target.blur()
    } else if (onKey(key.toLowerCase())) {
      event.preventDefault()
    }
  }
  // While capturing, because a TextInput stops its key events from bubbling.
  document.addEventListener('keydown', listener, true)
  return () => document.removeEventListener('keydown', listener, true)
}

/** Also scrolls it into view. */
export const focusById = (id: string) => document.getElementById(id)?.focus()
