import { storedMessages } from '../../backend/test/helpers/history'
import { expect, test } from '../helpers/fixtures'
import { button } from '../helpers/locators'
import { chooseFromMenu, countUnsentFiles, openChatForOffline } from './media'
import { bubbles, composer, log, send } from './screen'

const [LOW_HZ, HIGH_HZ] = [440, 1200]

/** The browser still asks for the microphone, but hears a second of one tone and then another. */
const singIntoMicrophone = (page) =>
  page.evaluate(
    ([low, high]) => {
      const { mediaDevices } = navigator
      const open = mediaDevices.getUserMedia.bind(mediaDevices)
      mediaDevices.getUserMedia = async (wanted) => {
        for (const track of (await open(wanted)).getTracks()) track.stop()
        const sound = new AudioContext()
        const [voice, microphone] = [
          new OscillatorNode(sound, { frequency: low }),
          sound.createMediaStreamDestination(),
        ]
        voice.frequency.setValueAtTime(high, sound.currentTime + 1.5)
        voice.connect(microphone)
        voice.start()
        return microphone.stream
      }
    },
    [LOW_HZ, HIGH_HZ],
  )

/** The tones in a file, in order. A tone's frequency is how often the wave rises through zero. */
async function tonesIn(page, bytes: Uint8Array) {
  const pitches = await page.evaluate(async (bytes) => {
    const sound = await new OfflineAudioContext(1, 1, 44_100).decodeAudioData(new Uint8Array(bytes).buffer)
    const wave = sound.getChannelData(0)
    return Array.from({ length: Math.floor(sound.duration * 10) }, (_, index) => {
      const tenth = wave.subarray(index * 4410, (index + 1) * 4410)
      return 10 * tenth.filter((value, at) => value >= 0 && tenth[at - 1] < 0).length
    })
  }, Array.from(bytes))
  const heard = pitches.flatMap((pitch) => [LOW_HZ, HIGH_HZ].filter((tone) => Math.abs(tone - pitch) <= 10))
  expect(heard.length).toBeGreaterThan(pitches.length / 2)
  return heard.filter((tone, index) => tone !== heard[index - 1])
}

async function record(page, untilSecond: number) {
  await chooseFromMenu(page, 'Voice note')
  await expect(page.getByRole('timer')).toHaveText(new RegExp(`^0:(0[${untilSecond}-9]|[1-5]\\d) / 3:00`))
}

test('voice: a note recorded offline survives a restart, arrives once, and holds the sound', async ({
  server,
  openApp,
}) => {
  const { ana, ben, tandem } = await server.pair()
  const anas = await openChatForOffline(openApp, ana, tandem, { permissions: ['microphone'] })
  await singIntoMicrophone(anas)
  await anas.context().setOffline(true)
  await record(anas, 4)
  await button(anas, 'Stop recording').click()
  await button(anas, 'Play the voice note').click()
  await expect(anas.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0')
  await button(anas, 'Send').click()
  await send(anas, 'Comme ça ?')

  await anas.reload()
  await expect(bubbles(anas)).toHaveText([/0:\d\d.*Queued/, /Comme ça \?Queued/])
  await server.restart()
  await anas.context().setOffline(false)
  const bens = await openApp(ben)
  await bens.getByRole('tab', { name: 'Chat' }).click()
  await bens.getByRole('button', { name: /^Ana.*Comme ça/ }).waitFor()
  const loaded = await bens.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name))
  expect(loaded.filter((url) => /mediaTools|aacEncoder/.test(url))).toEqual([])
  await bens.getByRole('button', { name: /^Ana.*Comme ça/ }).click()
  await expect(bubbles(bens)).toHaveText([/0:\d\d1×/, /Comme ça/])

  const stored = await storedMessages(ben, tandem)
  expect(stored.map(({ media }) => media?.kind)).toEqual(['voice', undefined])
  const { type, bytes } = await ben.api.getMedia({ mediaId: stored[0].media.id })
  expect(type).toBe('audio/mp4')
  expect(await tonesIn(bens, bytes)).toEqual([LOW_HZ, HIGH_HZ])
  expect(await countUnsentFiles(anas)).toBe(0)

  await bens.evaluate(() => {
    const { play } = HTMLMediaElement.prototype
    HTMLMediaElement.prototype.play = function () {
      window['played'] = {
        speed: this.playbackRate,
        keepsPitch: this.preservesPitch,
        isPastStart: this.currentTime > 1,
      }
      return play.call(this)
    }
  })
  const position = log(bens).getByRole('slider', { name: 'Position' })
  await position.click()
  await expect(position).toHaveAttribute('aria-valuenow', /^(49|50|51)$/)
  await bens.getByRole('switch', { name: 'Slower speed' }).click()
  await button(bens, 'Play the voice note').click()
  await expect(position).toHaveAttribute('aria-valuenow', '0')
  await expect(button(bens, 'Play the voice note')).toBeVisible()
  expect(await bens.evaluate(() => window['played'])).toEqual({ speed: 0.75, keepsPitch: true, isPastStart: true })
})

test('voice: a denied microphone is explained, and a call or a reload loses no recording', async ({
  server,
  openApp,
}) => {
  const { ana, ben, tandem } = await server.pair()
  const page = await openApp(ana, `/chat/${tandem.id}`, { permissions: [] })
  await chooseFromMenu(page, 'Voice note')
  await expect(page.getByText('The microphone is blocked').first()).toBeVisible()
  await button(page, 'Close').click()

  await page.context().grantPermissions(['microphone'])
  await record(page, 1)
  await (
    await ben.connect()
  ).send('call:ring', { tandemId: tandem.id, deviceId: crypto.randomUUID(), transport: 'stand_in' })
  await button(page, 'Decline').click()
  const draft = page.getByRole('group', { name: 'Your recording, not sent yet' })
  await expect(draft).toContainText(/0:\d\d/)

  await page.reload()
  await button(draft, 'Discard the recording').click()
  await button(page.getByRole('dialog'), 'Discard').click()
  await expect(composer(page)).toBeVisible()
  await expect.poll(() => countUnsentFiles(page)).toBe(0)
  expect(await storedMessages(ben, tandem)).toEqual([])
})
