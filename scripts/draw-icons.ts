// Draws the app's icons and splash image from the theme's logo: npx tsx scripts/draw-icons.ts
import { chromium } from '@playwright/test'
import { palettes } from '@tandem/theme/colors'
import { logoPaths } from '@tandem/theme/logo'
import { chromiumOptions } from './browser'

// Android crops an adaptive icon to its middle two thirds, in any shape.
const pictures = [
  { name: 'assets/icon', side: 1024, logoShare: 0.68, ground: palettes.light.info.soft },
  { name: 'assets/adaptive-icon', side: 1024, logoShare: 0.46 },
  { name: 'assets/splash', side: 512, logoShare: 0.66 },
  { name: 'assets/favicon', side: 96, logoShare: 1 },
  // Android draws only its outline.
  { name: 'assets/notification-icon', side: 96, logoShare: 0.92 },
  { name: 'public/icons/192', side: 192, logoShare: 0.68, ground: palettes.light.info.soft },
  { name: 'public/icons/512', side: 512, logoShare: 0.68, ground: palettes.light.info.soft },
  { name: 'public/icons/maskable', side: 512, logoShare: 0.56, ground: palettes.light.info.soft },
]

const browser = await chromium.launch(chromiumOptions())
for (const { name, side, logoShare, ground = 'transparent' } of pictures) {
  const page = await browser.newPage({ viewport: { width: side, height: side } })
  const paths = logoPaths.map(({ d, fill }) => `<path d="${d}" fill="${fill}"/>`).join('')
  await page.setContent(`
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${ground}">
      <svg viewBox="0 0 100 100" width="${side * logoShare}">${paths}</svg>
    </body>`)
  await page.screenshot({ path: `mobile/${name}.png`, omitBackground: true })
}
await browser.close()
