/** A browser loads the fonts by itself, from the rules that scripts/build-fonts.ts puts in the page. */
export const useBundledFonts = () => true
