import { callingDevice } from '../backend/test/helpers/calls'
import { DESKTOP, expect, test } from './helpers/fixtures'
import { button } from './helpers/locators'

const ALLOWED = { permissions: ['camera', 'microphone'] }
const callScreen = (page) => page.getByRole('dialog', { name: 'Video call' })
const callsOf = async (learner) => (await learner.api.listMyCalls({})).items

async function expectMovingPicture(page) {
  const frames = () =>
    page.getByLabel("Your partner's picture").evaluate((video) => video.getVideoPlaybackQuality().totalVideoFrames)
  await expect.poll(frames).toBeGreaterThan((await frames()) + 5)
}

test('acceptance 7: both see video, and after hang-up a call session has a duration', async ({ server, openApp }) => {
  const { ana, ben, tandem } = await server.pair()
  const anas = await openApp(ana, `/partner/${tandem.id}`, ALLOWED)
  const bens = await openApp(ben, '/support', { ...ALLOWED, viewport: DESKTOP })
  const bensOther = await openApp(ben, '/me')
  await bens.getByRole('textbox').fill('Half a thought')

  await button(anas, 'Call').click()
  for (const page of [bens, bensOther]) await expect(page.getByText('is calling you')).toBeVisible()
  // Someone who goes on typing must not decline by it.
  await bens.keyboard.press('Enter')
  await button(bens, 'Accept').click()
  await expect(callScreen(bensOther)).toBeHidden()
  for (const page of [anas, bens]) await expectMovingPicture(page)

  await button(anas, 'Mute').click()
  await button(anas, 'Stop camera').click()
  await expect(bens.getByText('Muted')).toBeVisible()
  await expect(bens.getByText('Camera off')).toBeVisible()
  await button(anas, 'Start camera').click()
  await expectMovingPicture(bens)

  await button(bens, 'Use the app during the call').click()
  await expect(bens.getByRole('textbox')).toHaveValue('Half a thought')
  await server.restart()
  await bens.getByRole('button', { name: /Back to your call with Ana/ }).click()
  await expectMovingPicture(bens)
  // This reaches Ben only once both have told the new server where they are.
  await button(anas, 'Unmute').click()
  await expect(bens.getByText('Muted')).toBeHidden()

  await button(bens, 'Hang up').click()
  for (const page of [anas, bens]) await expect(callScreen(page).getByText(/Call lasted \d+/)).toBeVisible()
  const [session] = await callsOf(ana)
  expect(session).toMatchObject({ tandemId: tandem.id, status: 'ended', carriedMedia: true })
  expect(session.durationSec).toBeGreaterThan(0)
  await button(anas, 'Close').click()
  await expect(anas.getByText(/You called/)).toBeVisible()
})

test.describe('with a short ring', () => {
  test.use({ serverSettings: { CALL_RING_SECONDS: '8' } })

  test('acceptance 8: an unanswered call is missed and notified, even if the server restarts while it rings', async ({
    server,
    openApp,
  }) => {
    const { ana, ben, tandem } = await server.pair()
    const anas = await openApp(ana, `/chat/${tandem.id}`, ALLOWED)
    const bens = await openApp(ben, '/notifications')
    await button(anas, 'Call Ben').click()
    await expect(bens.getByText('is calling you')).toBeVisible()
    await server.restart()

    await expect(callScreen(anas).getByText('No answer')).toBeVisible({ timeout: 40_000 })
    await expect(callScreen(bens)).toBeHidden()
    await expect(bens.getByText(/missed .*Ana/i)).toBeVisible()
    expect(await callsOf(ben)).toMatchObject([{ status: 'missed', direction: 'incoming', durationSec: 0 }])
  })
})

test('a call is declined, says when nothing is carried, and ends with its tab', async ({ server, openApp }) => {
  const { ana, ben, tandem } = await server.pair()
  const page = await openApp(ana, '/', { ...ALLOWED, colorScheme: 'dark' })
  const phone = await callingDevice(ben)
  await phone.ring(tandem)
  await button(page, 'Decline').click()
  await expect.poll(() => phone.received('call:decline')).toHaveLength(1)

  const call = await phone.ring(tandem)
  await button(page, 'Accept').click()
  await expect(page.getByText('No picture or sound is carried')).toBeVisible()
  await expect(page.getByText(/The phone app cannot carry them/)).toBeVisible()
  await phone.hangUp(call)

  // A browser whose answer never comes, as behind a firewall.
  const blocked = await callingDevice(ben, { transport: 'webrtc' })
  await button(page, 'Call again').click()
  await expect.poll(() => blocked.received('call:ring')).toHaveLength(1)
  await blocked.ring(tandem)
  await expect(page.getByText('Connecting…')).toBeVisible()
  await expect(page.getByText(/may be blocking calls/)).toBeVisible()
  await page.reload()
  await expect.poll(() => blocked.received('call:end')).toMatchObject([{ endReason: 'hung_up', carriedMedia: false }])
})

test('with the camera denied or offline, the screen explains and the chat still works', async ({ server, openApp }) => {
  const { ana, ben, tandem } = await server.pair()
  const page = await openApp(ana, `/partner/${tandem.id}`, { permissions: [] })
  await button(page, 'Call').click()
  await expect(page.getByText('The camera or microphone is blocked')).toBeVisible()
  await button(page, 'Open chat').click()
  await page.getByRole('textbox', { name: 'Message' }).fill('Ma caméra est bloquée')
  await button(page, 'Send').click()
  await expect
    .poll(async () => (await ben.api.listMessages({ conversationId: tandem.id })).messages)
    .toMatchObject([{ body: 'Ma caméra est bloquée' }])

  await page.context().setOffline(true)
  await button(page, 'Call Ben').click()
  await expect(callScreen(page).getByText("You're offline", { exact: true })).toBeVisible()
  expect(await callsOf(ben)).toEqual([])
})
