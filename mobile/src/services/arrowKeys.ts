// Only a browser needs these. A phone moves among controls by itself when it has a keyboard.

export const arrowGroup = {}
export const arrowRow = {}
export const listenForArrowKeys = (): void => undefined
