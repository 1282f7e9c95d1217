/** Phones have no key events outside a field, so here the shortcuts are absent. */
export const hasKeyboard = false

export const listenForKeys: (onKey: (key: string) => boolean) => () => void = () => () => undefined

export const focusById: (id: string) => void = () => undefined
