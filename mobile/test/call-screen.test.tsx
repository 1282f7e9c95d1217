import { beforeEach, expect, jest, test } from '@jest/globals'
import type { LiveCall } from '@tandem/domain/calls/call'
import { screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { PartnerScreen } from '@/features/partner/PartnerScreen'
import { permission } from './fakeMedia'
import { server } from './fakeServer'
import { idOf, pageOf, tandem } from './fixtures'
import { press, renderScreen } from './render'

jest.mock('@/services/ids', () => ({ newId: () => 'this device' }))

const ringing: LiveCall = {
  id: idOf(700),
  tandemId: tandem.id,
  partnerName: tandem.partner.displayName,
  direction: 'incoming',
  status: 'ringing',
  startedAt: tandem.startedAt,
  durationSec: 0,
  endReason: null,
  carriedMedia: false,
  deviceId: null,
  partnerTransport: 'webrtc',
  ringsForMs: 45_000,
  iceServers: [],
}

function renderPartner(call: LiveCall | null) {
  const missed = { ...ringing, id: idOf(701), status: 'missed', endReason: 'unanswered' } as const
  renderScreen(<PartnerScreen />, {
    params: { tandemId: tandem.id },
    replies: { getMyTandem: tandem, getCurrentCall: { call }, listMyCalls: pageOf(missed) },
  })
}

beforeEach(() => {
  permission.granted = true
  server.acks = {
    'call:accept': { ...ringing, status: 'connected', deviceId: 'this device' },
    'call:end': { ...ringing, status: 'ended', endReason: 'hung_up', durationSec: 125 },
  }
})

test('a call is answered on the stand-in, which says that it carries nothing', async () => {
  renderPartner(ringing)
  await press('Accept')
  expect(await screen.findByText('No picture or sound is carried')).toBeTruthy()
  expect(screen.getByTestId('video')).toBeTruthy()
  expect(screen.getByTestId('camera')).toBeTruthy()
  await press('Stop camera')
  await screen.findByRole('button', { name: 'Start camera' })
  expect(screen.queryByTestId('camera')).toBeNull()
  await press('Mute')
  await press('Use the app during the call')
  expect(await screen.findByText('Missed call')).toBeTruthy()
  await press(/Back to your call/)
  expect(screen.getByRole('button', { name: 'Unmute' })).toBeTruthy()
  await press('Hang up')
  expect(await screen.findByText('Call lasted 2 min')).toBeTruthy()
})

test('a denied camera is explained, with a link to the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue()
  permission.granted = false
  renderPartner(null)
  await press('Call')
  expect(await screen.findByText('The camera or microphone is blocked')).toBeTruthy()
  await press('Open Settings')
  expect(openSettings).toHaveBeenCalled()
  expect(screen.getByRole('button', { name: 'Open chat' })).toBeTruthy()
})
