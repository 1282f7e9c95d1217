import { fonts } from '@tandem/theme/typography'

/** expo-font declares every font at normal weight, so a browser would thicken the heavy one again for bold text. */
export function declareBoldFont(): void {
  document.fonts.forEach((face) => {
    if (face.family.includes(fonts.heavy)) face.weight = 'bold'
  })
}
