// Draws the app's icons and splash image from the theme's logo: npx tsx scripts/draw-icons.ts
import { chromium } from '@playwright/test'
import { palettes } from '@tandem/theme/colors'
import { logoPaths } from '@tandem/theme/logo'
import { chromiumOptions } from './browser'

// Android crops an adaptive icon to its middle two thirds, in any shape.
const pictures = [
  { name: 'icon', side: 1024, logoShare: 0.68, ground: palettes.light.info.soft },
  { name: 'adaptive-icon', side: 1024, logoShare: 0.46 },
  { name: 'splash', side: 512, logoShare: 0.66 },
  { name: 'favicon', side: 96, logoShare: 1 },
]

const browser = await chromium.launch(chromiumOptions())
for (const { name, side, logoShare, ground = 'transparent' } of pictures) {
  const page = await browser.newPage({ viewport: { width: side, height: side } })
  const paths = logoPaths.map(({ d, fill }) => `<path d="${d}" fill="${fill}"/>`).join('')
  await page.setContent(`
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${ground}">
      <svg viewBox="0 0 100 100" width="${side * logoShare}">${paths}</svg>
    </body>`)
  await page.screenshot({ path: `mobile/assets/${name}.png`, omitBackground: true })
}
await browser.close()
