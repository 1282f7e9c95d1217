import { expect, test } from './helpers/fixtures'
import { demoTest, walkAsCoordinator } from './walks/coordinator'
import { defineScrambled, findMisfits, readTexts } from './walks/in-page'
import { walkAsLearner } from './walks/learner'
import { atSize, changeLocale } from './walks/looks'

const SMALLEST_PHONE = { width: 320, height: 640 }
const LATIN_WORDS = /\p{Script=Latin}[\p{Script=Latin}' ]*[a-z]{2}/gu

/** The pseudo-language is served in place of French. It has no Latin letters. */
const servePseudoLanguage = (page) =>
  page.context().route('**/_expo/**/index-*.js', async (route) => {
    const script = await (await route.fetch()).text()
    const body = script.includes('catalogue:fr') ? `((__d) => {${script}\n})(${defineScrambled})` : script
    await route.fulfill({ body, contentType: 'text/javascript; charset=utf-8' })
  })

/** Collects the texts in the server's replies and events: names, messages and whatever else users wrote. */
function watchData(page) {
  const data = new Set<string>()
  const collect = (json) =>
    json.match(/"(?:[^"\\]|\\.)*":?/g)?.forEach((text) => text.endsWith(':') || data.add(JSON.parse(text)))
  page.on('response', (response) => response.url().includes('/api/') && response.text().then(collect, () => {}))
  page.on('websocket', (socket) => socket.on('framereceived', ({ payload }) => collect(String(payload))))
  return () => [...data]
}

async function judgeOf(page) {
  await servePseudoLanguage(page)
  const data = watchData(page)
  const latinOnScreen = async () => (await page.evaluate(readTexts)).flatMap((text) => text.match(LATIN_WORDS) ?? [])
  const expectNone = (find, message) =>
    expect
      .configure({ soft: true })
      .poll(async () => [...new Set(await find())], { message, timeout: 1500 })
      .toEqual([])

  async function expectNoEnglish(screen) {
    const english = await latinOnScreen()
    const isLeft = (words) => english.includes(words) && !data().some((text) => text.includes(words))
    await changeLocale(page, 'fr')
    await expectNone(async () => (await latinOnScreen()).filter(isLeft), `English in ${screen}`)
  }

  // A long name or message may end in an ellipsis.
  const holdsData = (shown) =>
    data().some((text) => text.length > 8 && text.includes(' ') && shown.includes(text.slice(0, 20)))
  const misfits = async () =>
    (await page.evaluate(findMisfits))
      .filter(({ fault, text }) => fault === 'overlaps' || !holdsData(text))
      .map(({ fault, text }) => `${fault}: ${text}`)

  let number = 100
  const expectGermanToFit = (screen) =>
    atSize(page, SMALLEST_PHONE, async () => {
      await changeLocale(page, 'de')
      await expectNone(misfits, `German in ${screen}`)
      await page.screenshot({ path: test.info().outputPath(`german-${++number}.png`) })
    })

  return async (screen) => {
    await expectNoEnglish(screen)
    await expectGermanToFit(screen)
    // The walk finds its way in English.
    await changeLocale(page, 'en')
  }
}

test.describe.configure({ timeout: 600_000 })
// It would answer with the real French.
test.use({ serviceWorkers: 'block' })

test("a learner's screens hold no English of their own, and German fits the smallest phone", ({ server, openApp }) =>
  walkAsLearner({ server, openApp }, judgeOf))

demoTest("a coordinator's screens hold no English of their own, and German fits the smallest phone", async ({ page }) =>
  walkAsCoordinator(page, await judgeOf(page)),
)
