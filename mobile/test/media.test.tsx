import { beforeEach, expect, jest, test } from '@jest/globals'
import { quoteKey } from '@tandem/client/conversations/drafts'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { ChatScreen } from '@/features/chat/ChatScreen'
import { saveFile } from '@/services/saveFile'
import { deleteAccountStorage, openAccountStorage } from '@/storage/accountStorage'
import { files } from './fakeFiles'
import { microphone, player } from './fakeSound'
import { learner, pageOf, tandem } from './fixtures'
import { press, renderScreen, typeInto } from './render'

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  async launchImageLibraryAsync() {
    require('./fakeFiles').files.set('file:///cache/picked.heic', Uint8Array.of(9, 9, 9))
    return { assets: [{ uri: 'file:///cache/picked.heic' }] }
  },
}))

jest.mock('expo-sharing', () => ({ shareAsync: async () => undefined }))

jest.mock('expo-image-manipulator', () => {
  function editing(size: object): object {
    async function saveAsync() {
      require('./fakeFiles').files.set('file:///cache/small.jpg', Uint8Array.of(7))
      return { uri: 'file:///cache/small.jpg', ...size }
    }
    return { resize: editing, release() {}, renderAsync: async () => ({ ...size, saveAsync, release() {} }) }
  }
  return { SaveFormat: {}, ImageManipulator: { manipulate: () => editing({ width: 3000, height: 4000 }) } }
})

/** An upload never ends, so its file stays queued. */
const uploadMedia = jest.fn((_input: object) => new Promise<never>(() => undefined))
const folders = () => [...files.keys()].map((uri) => uri.replace(/\/[^/]*$/, '')).sort()
const OWN_FOLDERS = [`file:///cache/media/${learner.id}`, `file:///documents/media/${learner.id}`]

beforeEach(() => {
  files.clear()
  uploadMedia.mockClear()
  Object.assign(microphone, { isAllowed: true, isRecording: false })
})

async function chooseInChat(item: string) {
  const conversation = {
    id: tandem.id,
    kind: 'tandem',
    side: 'a',
    readOnly: false,
    lastSeq: 0,
    lastMessage: null,
    readSeq: 0,
    otherReadSeq: 0,
    unread: 0,
  } as const
  const replies = { listMyTandems: pageOf(tandem), listMessages: { conversation, messages: [] }, uploadMedia }
  renderScreen(<ChatScreen />, { params: { tandemId: tandem.id }, replies })
  await press('Add to the chat')
  await press(item)
}

test('a recording that a phone call interrupts can be heard and sent, from a folder that is never purged', async () => {
  await chooseInChat('Voice note')
  await screen.findByText('0:12 / 3:00')
  expect(microphone.options).toMatchObject({ extension: '.m4a', outputFormat: expect.stringMatching(/aac|mpeg4/) })
  microphone.isRecording = false

  await waitFor(() => expect(folders()).toEqual(OWN_FOLDERS))
  await press('Play the voice note')
  await waitFor(() => expect(player.play).toHaveBeenCalled())
  await press('Send')
  await screen.findByLabelText('Sending')
  await waitFor(() =>
    expect(uploadMedia.mock.calls[0]).toMatchObject([{ kind: 'voice', file: Uint8Array.of(1, 2, 3) }]),
  )

  await act(() => deleteAccountStorage(learner.id))
  expect(folders()).toEqual([])
})

test('a voice note takes the quote that was chosen for it', async () => {
  const quote = { seq: 1, senderId: tandem.partner.id, body: 'How do you say it?' }
  await openAccountStorage(learner.id).setItem(`draft:${quoteKey(tandem.id)}`, JSON.stringify(quote))
  await chooseInChat('Voice note')
  await press(/^Stop/)
  await press('Send')
  expect(await screen.findByLabelText(/^Go to the quoted message.*How do you say it/)).toBeTruthy()
  await waitFor(() => expect(screen.queryAllByLabelText('Remove the quote').length).toBe(0))
})

test("a file that was shared goes with the rest of its account's data", async () => {
  renderScreen(<></>)
  await act(() => saveFile('tandem.ics', { type: 'text/calendar', bytes: Uint8Array.of(1) }))
  expect(files.size).toBe(1)
  await act(() => deleteAccountStorage(learner.id))
  expect(files.size).toBe(0)
})

test("a denied microphone leads to the phone's settings", async () => {
  microphone.isAllowed = false
  await chooseInChat('Voice note')
  expect(await screen.findByText('The microphone is blocked')).toBeTruthy()
  expect(screen.getByRole('button', { name: /settings/i })).toBeTruthy()
})

test('a denied camera is explained, and a photo from the library is sent small, leaving no original', async () => {
  await chooseInChat('Photo')
  await press('Take a photo')
  await screen.findByText('The camera is blocked')
  await press('Choose a photo')
  await typeInto('Caption (optional)', 'La carte')
  fireEvent(screen.getByLabelText('Caption (optional)'), 'submitEditing')

  await screen.findByLabelText('Open the photo')
  expect(screen.getByLabelText(/Photo: La carte/)).toBeTruthy()
  await waitFor(() => expect(uploadMedia.mock.calls[0]).toMatchObject([{ kind: 'photo', file: Uint8Array.of(7) }]))
  expect(folders()).toEqual(OWN_FOLDERS)
})
