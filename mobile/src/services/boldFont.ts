/** A phone reads a font's weight from its file. */
export function declareBoldFont(): void {}
