/** A phone cannot ask before its app is closed. */
export const warnBeforeClosing = () => (): void => undefined

/** Nor is it told. */
export const onClosing = (_listener: () => void) => (): void => undefined
