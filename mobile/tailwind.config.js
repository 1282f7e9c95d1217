const { tailwindBase, tailwindColors, tailwindFonts } = require('../packages/theme/src/tailwind.ts')

/** @type {import('tailwindcss').Config} */
module.exports = {
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  content: ['./app/**/*.tsx', './src/**/*.{ts,tsx}'],
  theme: { colors: tailwindColors, extend: { fontFamily: tailwindFonts } },
  plugins: [({ addBase }) => addBase(tailwindBase)],
}
