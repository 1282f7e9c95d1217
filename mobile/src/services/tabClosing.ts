/** A phone cannot ask before its app is closed. */
export const warnBeforeClosing = () => (): void => undefined

/** A phone's app is not told when it is closed. */
export const onClosing = (_listener: () => void) => (): void => undefined
