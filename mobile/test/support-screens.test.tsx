import { expect, jest, test } from '@jest/globals'
import { starterTopics } from '@tandem/domain/conversations/message'
import type { Draft } from '@tandem/domain/support/advice'
import type { TandemContext, LearnerContext } from '@tandem/domain/support/context'
import type { ThreadDetail } from '@tandem/domain/support/contract'
import type { Thread } from '@tandem/domain/support/thread'
import { forEachLocale } from '@tandem/domain/support/university-facts'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { InboxScreen } from '@/features/staff-inbox/InboxScreen'
import { TandemFacts } from '@/features/support/components/TandemFacts'
import { SupportScreen } from '@/features/support/SupportScreen'
import type { Replies } from './fakeServer'
import { coordinator, idOf, learner, pageOf, profile, target, university } from './fixtures'
import { openPicker, press, renderScreen } from './render'

const { id, displayName, email, createdAt, status } = learner
const context: LearnerContext = {
  ...profile,
  displayName,
  greetingName: displayName,
  locale: 'en',
  email,
  status,
  statusReason: null,
  universityName: university.name,
  joinedAt: createdAt,
  daysWaiting: 16,
  targets: [{ ...target, daysWaiting: 16, diagnosis: null }],
  tandems: [],
  earlierTandems: [],
}
const thread: Thread = {
  learner: { id, displayName, status },
  state: 'empty',
  waitingSince: null,
  urgent: null,
  coordinator: null,
  followUpOn: null,
  followUpDue: false,
  unread: 0,
  lastSeq: 0,
  lastMessage: null,
}
const draft = {
  id: 'no_partner de',
  kind: 'no_partner',
  variant: 'mode',
  title: 'No partner for German',
  reason: 'Waiting 16 days.',
  language: 'de',
  tandemId: null,
  basis: 'unasked',
  step: null,
  locale: 'en',
  body: 'Hello Camille, would online suit you?',
  bodies: { en: 'Hello Camille, would online suit you?', fr: 'Bonjour Camille, et en ligne ?' },
} satisfies Draft
const seat = (language: string, values: ThreadDetail['placeholderValues']) => ({
  language,
  values,
  valuesIn: forEachLocale(() => values),
})
const savedReply = (title: string, body: string) => pageOf({ id: idOf(8), title, body, locale: 'en' as const })
const attention = { learner: thread.learner, draft, mayMeetInPerson: false }
const detail: ThreadDetail = {
  thread,
  context,
  situations: [draft],
  question: [],
  drafts: [draft],
  urgentDrafts: [],
  attention: null,
  placeholderValues: { learner: 'Camille' },
  placeholdersByLanguage: [seat('de', { learner: 'Camille' })],
  today: '2027-03-01',
}
const noMessages = (side: 'a' | 'b'): Replies['listMessages'] => ({
  conversation: {
    id,
    kind: 'support',
    side,
    readOnly: false,
    lastSeq: 0,
    readSeq: 0,
    otherReadSeq: 0,
    unread: 0,
    lastMessage: null,
  },
  messages: [],
})

const replyField = () => screen.findByLabelText('Reply to Camille Roux')

function renderInbox(params: Record<string, string>, replies: Replies = {}) {
  const usual: Replies = {
    listInbox: pageOf(),
    listNeedsAttention: pageOf(attention),
    getSupportThread: detail,
    listSupportNotes: pageOf(),
    listMessages: noMessages('b'),
  }
  renderScreen(<InboxScreen />, { account: coordinator, params, replies: { ...usual, ...replies } })
}

test('Support starts a message from a topic, and shows the learner their context', async () => {
  const getMySupport = { coordinatorName: 'Odile', usualReplyMs: 7_200_000, topics: [...starterTopics], context }
  renderScreen(<SupportScreen />, { replies: { getMySupport, listMessages: noMessages('a') } })
  expect(await screen.findByText('Usually replies in 2 hours')).toBeTruthy()
  await press('My level')
  expect(screen.getByDisplayValue(/my level/)).toBeTruthy()
  await press('What your coordinator sees')
  expect(await screen.findByText('Waiting 16 days for a partner')).toBeTruthy()
})

test('This is urgent offers to call the emergency number', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
  const getEmergencyContact = { contact: 'Campus Security, 01632 960 999 (24/7)' }
  renderScreen(<SupportScreen />, { replies: { getEmergencyContact, listMessages: noMessages('a') } })
  await press('This is urgent')
  await press('Call 01632 960 999')
  expect(openURL).toHaveBeenCalledWith('tel:01632960999')
})

test('Needs attention opens the thread with its draft, and the context as a dialog', async () => {
  renderInbox({ filter: 'attention' }, { getSupportThread: { ...detail, attention } })
  await press(/No partner for German/)
  expect(await screen.findByDisplayValue(draft.body)).toBeTruthy()
  await press('Context')
  expect(await screen.findByText(email)).toBeTruthy()
})

test('a saved reply goes after what was typed, and its gap is pointed out', async () => {
  renderInbox({ learner: id }, { listSavedReplies: savedReply('Meet', '{{learner}} and {{partner}}') })
  fireEvent.changeText(await replyField(), 'Hello')
  await press('Saved replies')
  await press(/^Meet/)
  expect((await replyField()).props.value).toBe('Hello\n\nCamille and {{partner}}')
  expect(screen.getByText('Fill in {{partner}} before sending.')).toBeTruthy()
})

test('a saved reply is filled for the language that is chosen', async () => {
  const placeholdersByLanguage: ThreadDetail['placeholdersByLanguage'] = [
    seat('de', { language: 'German' }),
    seat('ko', { language: 'Korean', days_waiting: '20' }),
  ]
  const listSavedReplies = savedReply('Patience', '{{days_waiting}} days for {{language}}')
  renderInbox({ learner: id }, { listSavedReplies, getSupportThread: { ...detail, placeholdersByLanguage } })
  await press('Saved replies')
  expect(await screen.findByText('To fill in: Days waiting')).toBeTruthy()
  await press('Korean', 'radio')
  await press(/^Patience/)
  expect((await replyField()).props.value).toBe('20 days for Korean')
})

test('a stored reply with an unknown placeholder opens for mending instead of going into the reply', async () => {
  renderInbox({ learner: id }, { listSavedReplies: savedReply('Greeting', 'Hi {{name}}') })
  await press('Saved replies')
  await press(/^Greeting/)
  await press('Save')
  expect(await screen.findByText(/^\{\{name\}\} is not a placeholder/)).toBeTruthy()
})

test("a follow-up date comes from the platform's picker", async () => {
  const setFollowUp = jest.fn((_input: unknown) => thread)
  renderInbox({ learner: id }, { setFollowUp })
  await press('Follow up')
  await press('Another day: Choose a day')
  const picker = openPicker('date')
  act(() => picker.onValueChange({}, new Date(2027, 2, 28, 23, 30)))
  await press('Set date')
  await waitFor(() => expect(setFollowUp).toHaveBeenCalledWith({ learnerId: id, date: '2027-03-28' }))
})

test.each([
  [false, 'French, level not set'],
  [true, 'French, A0'],
])("a partner's level reads A0 only once it is set (%s)", async (isPartnerLevelSet, shown) => {
  const facts = { teaching: 'fr', mode: 'online', ageDays: 1, sharedHours: 0, sent: 0, received: 0 }
  const tandem = { ...facts, partner: { displayName: 'Ben' }, partnerLevel: 'A0', isPartnerLevelSet } as TandemContext
  renderScreen(<TandemFacts tandem={tandem} learnerName={displayName} />)
  expect(await screen.findByText(shown)).toBeTruthy()
})
