import { expect, jest, test } from '@jest/globals'
import type { Conversation, Message } from '@tandem/domain/conversations/message'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { shareAsync } from 'expo-sharing'
import { Linking } from 'react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { ChatListScreen } from '@/features/chat/ChatListScreen'
import { ChatScreen } from '@/features/chat/ChatScreen'
import { files } from './fakeFiles'
import { server } from './fakeServer'
import { farUniversity, idOf, learner, pageOf, tandem } from './fixtures'
import { press, renderScreen } from './render'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const messageOf = (seq: number, side: Message['side'], body: string): Message => ({
  id: idOf(100 + seq),
  clientId: idOf(200 + seq),
  conversationId: tandem.id,
  senderId: side === 'a' ? learner.id : tandem.partner.id,
  sentAt: tandem.startedAt,
  seq,
  side,
  body,
})

const exchange = [messageOf(1, 'a', 'Hallo Jonas'), messageOf(2, 'b', 'Je suis allé à le parc https://parc.example')]

function renderChat(element: React.ReactElement, messages: Message[], status = tandem.status) {
  const conversation: Conversation = {
    id: tandem.id,
    kind: 'tandem',
    side: 'a',
    readOnly: status === 'ended',
    lastSeq: messages.length,
    lastMessage: messages.at(-1) ?? null,
    readSeq: 0,
    otherReadSeq: messages.length,
    unread: messages.filter(({ side }) => side === 'b').length,
  }
  renderScreen(element, {
    params: { tandemId: tandem.id },
    replies: {
      listMyTandems: pageOf({ ...tandem, status }),
      listConversations: pageOf(conversation),
      listMessages: ({ afterSeq, beforeSeq = messages.length + 1, limit = 50 }) => ({
        conversation,
        messages:
          afterSeq === undefined
            ? messages.slice(0, beforeSeq - 1).slice(-limit)
            : messages.slice(afterSeq, afterSeq + limit),
      }),
    },
  })
}

test('the Chat tab shows the last message and what is unread', async () => {
  renderChat(<ChatListScreen />, exchange)
  expect(await screen.findByText(/Je suis allé/)).toBeTruthy()
  expect(screen.getByLabelText('1 unread')).toBeTruthy()
})

test('a chat shows read marks and the new-messages line, and opens a link', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
  renderChat(<ChatScreen />, exchange)
  expect(await screen.findByText('New messages')).toBeTruthy()
  expect(screen.getByLabelText('Read')).toBeTruthy()
  fireEvent.press(screen.getByText('https://parc.example'))
  expect(openURL).toHaveBeenCalledWith('https://parc.example')
})

test('a chat opens on a device that does not know the time zone of the partner', async () => {
  const listMyTandems = pageOf({ ...tandem, partner: { ...tandem.partner, university: farUniversity } })
  renderScreen(<ChatScreen />, { params: { tandemId: tandem.id }, replies: { listMyTandems } })
  expect(await screen.findByRole('heading', { name: 'Jonas Weber' })).toBeTruthy()
})

test('a starter is sent from an empty chat, and waits as queued', async () => {
  renderChat(<ChatScreen />, [])
  await press(/we both like music/)
  await press('Send')
  expect(await screen.findByText('Queued')).toBeTruthy()
  expect(screen.getByLabelText('Message').props.value).toBe('')
})

test("a partner's message is corrected from its dialog", async () => {
  renderChat(<ChatScreen />, exchange)
  await press(/Actions for “Je suis/)
  await press('Correct')
  fireEvent.changeText(screen.getByLabelText('How you would say it'), 'Je suis allé au parc https://parc.example')
  await press('Send correction')
  expect(await screen.findByText('Queued')).toBeTruthy()
  expect(screen.getByLabelText(/Removed: à le\./)).toBeTruthy()
})

test('a long press on a word offers it with its sentence, and saves it in a new list', async () => {
  renderChat(<ChatScreen />, [messageOf(1, 'b', 'Gut. Siehe https://parc.example, vielleicht morgen?')])
  const word = await screen.findByText('morgen?')
  expect(word.props.onStartShouldSetResponder()).toBe(false)
  expect(screen.getAllByRole('link', { name: /Gut|Siehe|parc|vielleicht|morgen/ })).toHaveLength(1)
  await act(async () => fireGestureHandler(getByGestureTestId('hold-word')))
  expect(screen.getByLabelText('Word or phrase').props.value).toBe('morgen')
  expect(screen.getByLabelText('Example').props.value).toBe('Siehe https://parc.example, vielleicht morgen?')
  await press('Save')
  expect(await screen.findByText('“morgen” is in German')).toBeTruthy()
})

test('an ended chat can be read, but not written in or corrected', async () => {
  renderChat(<ChatScreen />, exchange, 'ended')
  await press(/Actions for “Je suis/)
  expect(screen.getByRole('button', { name: 'Copy' })).toBeTruthy()
  expect(screen.queryByRole('button', { name: /^(Correct|Send)$/ })).toBeNull()
})

test('a reply is queued with its quote, and cancelling it gives the text back', async () => {
  renderChat(<ChatScreen />, exchange)
  await press(/Actions for “Hallo/)
  await press('Reply')
  fireEvent.changeText(screen.getByLabelText('Message'), 'Noch da?')
  await press('Send')
  expect(await screen.findByLabelText('Go to the quoted message. You: Hallo Jonas')).toBeTruthy()
  await press(/Actions for “Noch da/)
  await press('Cancel sending')
  expect(await screen.findByDisplayValue('Noch da?')).toBeTruthy()
  expect(screen.queryByText('Queued')).toBeNull()
})

test('a quote leads to a message far above those that are loaded, and a button leads back', async () => {
  const messages = Array.from({ length: 90 }, (_, index) => messageOf(index + 1, 'a', `Satz${index + 1}`))
  messages[89]!.replyTo = { seq: 2, senderId: learner.id, body: 'Satz2' }
  renderChat(<ChatScreen />, messages)
  const listed = () =>
    screen
      .getByLabelText('Messages with Jonas Weber')
      .props.data.map(({ message }: { message: Message }) => message.seq)
  await press(/Go to the quoted message/)
  await screen.findByText('Satz26')
  expect([listed()[0], listed().at(-1)]).toEqual([26, 1])
  await press('Jump to the latest')
  expect([listed()[0], listed().at(-1)]).toEqual([90, 41])
})

const plan = { id: idOf(300), startsAt: new Date(Date.now() + 86_400_000).toISOString(), minutes: 60, place: 'Mensa' }
const proposal: Message = { ...messageOf(1, 'b', 'Mensa'), meeting: { ...plan, action: 'propose', revision: 1 } }

test("meeting: a partner's proposal is answered with another, and takes no second answer meanwhile", async () => {
  renderChat(<ChatScreen />, [proposal])
  await press('Propose another')
  fireEvent.changeText(screen.getByLabelText('Place'), 'Bibliothek')
  await press('Send proposal')
  expect(await screen.findByText('Change proposed')).toBeTruthy()
  expect(screen.getByText('Queued')).toBeTruthy()
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull()
})

test("meeting: an agreed one's calendar file goes to the share sheet", async () => {
  renderChat(<ChatScreen />, [
    proposal,
    { ...messageOf(2, 'a', ''), meeting: { ...plan, action: 'accept', revision: 2 } },
  ])
  const bytes = new Uint8Array([1, 2, 3])
  server.replies.getMeetingCalendarFile = { type: 'text/calendar; charset=utf-8', bytes }
  await press('Add to calendar')
  const saved = `file:///cache/media/${learner.id}/tandem.ics`
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(saved, { mimeType: 'text/calendar' }))
  expect(files.get(saved)).toEqual(bytes)
})
