/** A phone cannot ask before its app is closed. */
export const warnBeforeClosing = () => (): void => undefined
