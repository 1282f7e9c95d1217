import { expect } from './helpers/fixtures'
import { test } from './helpers/mail'
import { coordinatorWalks, demoTest, walkAsCoordinator } from './walks/coordinator'
import { defineScrambled, findMisfits, readTexts } from './walks/in-page'
import { learnerWalks, walkAsLearner } from './walks/learner'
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
  const isData = (response) => response.url().includes('/api/') && response.headers()['content-type']?.includes('json')
  page.on('response', (response) => isData(response) && response.text().then(collect, () => {}))
  page.on('websocket', (socket) => socket.on('framereceived', ({ payload }) => collect(String(payload))))
  return () => [...data]
}

const withoutMarkdown = (text) => text.replace(/[#*[\]]/g, '').replace(/\s+/g, ' ')

/** Whether `shown` is this saved reply, with its placeholders filled. */
function isFilledFrom(reply, shown) {
  const parts = reply.replace(/\s+/g, ' ').split(/\{\{\w+\}\}/)
  return parts.length > 1 && parts.join('').length > 20 && parts.every((part) => shown.includes(part))
}

/** What `find` still finds once the screen has had a moment to settle. */
async function lasting(find) {
  let found = await find()
  const isClear = async () => expect((found = await find())).toEqual([])
  if (found.length > 0)
    await expect(isClear)
      .toPass({ timeout: 3000 })
      .catch(() => {})
  return [...new Set<string>(found)]
}

async function judgeOf(page) {
  await servePseudoLanguage(page)
  const data = watchData(page)
  const savedReplies = () => data().filter((text) => text.includes('{{'))
  const latinOnScreen = async () =>
    (await page.evaluate(readTexts))
      .filter((shown) => !savedReplies().some((reply) => isFilledFrom(reply, shown)))
      .flatMap((text) => text.match(LATIN_WORDS) ?? [])

  async function findEnglish() {
    const english = await latinOnScreen()
    const isLeft = (words) =>
      english.includes(words) && !data().some((text) => text.includes(words) || withoutMarkdown(text).includes(words))
    await changeLocale(page, 'fr')
    return lasting(async () => (await latinOnScreen()).filter(isLeft).map((words) => `English: ${words}`))
  }

  // A long name or message may end in an ellipsis.
  const holdsData = (shown) =>
    data().some((text) => text.length > 8 && text.includes(' ') && shown.includes(text.slice(0, 20)))
  const misfits = async () =>
    (await page.evaluate(findMisfits))
      .filter(({ fault, text }) => fault === 'overlaps' || !holdsData(text))
      .map(({ fault, text }) => `${fault}: ${text}`)

  let number = 100
  async function findGermanMisfits() {
    await changeLocale(page, 'de')
    const found = await lasting(misfits)
    await page.screenshot({ path: test.info().outputPath(`german-${++number}.png`) })
    return found
  }

  return async ({ isQuestion }) => {
    // A question keeps the language in which it was asked.
    if (isQuestion) return []
    try {
      return [...(await findEnglish()), ...(await atSize(page, SMALLEST_PHONE, findGermanMisfits))]
    } finally {
      // The walk finds its way in English.
      await changeLocale(page, 'en')
    }
  }
}

test.describe.configure({ timeout: 600_000 })
// It would answer with the real French.
test.use({ serviceWorkers: 'block' })

for (const walk of learnerWalks) {
  test(`no English is left, and German fits the smallest phone: ${walk.name}`, ({ server, openApp }) =>
    walkAsLearner({ server, openApp }, walk, judgeOf))
}

for (const walk of coordinatorWalks) {
  demoTest(`no English is left, and German fits the smallest phone: ${walk.name}`, ({ page }) =>
    walkAsCoordinator(page, walk, judgeOf),
  )
}
