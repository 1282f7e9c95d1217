import { expect, jest, test } from '@jest/globals'
import { Refusal } from '@tandem/domain/common/refusal'
import type { Conversation, Message } from '@tandem/domain/conversations/message'
import type { MyReport, Report } from '@tandem/domain/reports/report'
import { screen } from '@testing-library/react-native'
import { MyReportsScreen } from '@/features/reports/MyReportsScreen'
import { ReportScreen } from '@/features/reports/ReportScreen'
import { ReportsScreen } from '@/features/staff-reports/ReportsScreen'
import { coordinator, idOf, learner, pageOf, tandem, university } from './fixtures'
import { press, renderScreen, typeInto } from './render'

const createdAt = '2027-01-05T11:00:00.000Z'
const basics = { id: idOf(20), reason: 'harassment', status: 'escalated', description: 'Too much.', createdAt } as const
const mine: MyReport = {
  ...basics,
  tandemId: tandem.id,
  partnerName: 'Jonas Weber',
  messageCount: 1,
  block: 'possible',
}

const said = { id: idOf(21), seq: 1, body: 'Where do you live?', sentAt: createdAt }
const message: Message = {
  ...said,
  conversationId: tandem.id,
  side: 'b',
  senderId: tandem.partner.id,
  clientId: idOf(22),
}
const conversation: Conversation = {
  id: tandem.id,
  kind: 'tandem',
  side: 'a',
  readOnly: false,
  lastSeq: 1,
  readSeq: 1,
  otherReadSeq: 1,
  unread: 0,
  lastMessage: message,
}

const otherUniversity = {
  name: 'Another University',
  contactEmail: 'tandem@another.example',
  hasCoordinator: true,
  hasResolved: false,
}
const report: Report = {
  ...basics,
  reporter: { displayName: 'Jonas Weber', universityName: 'Another University', own: null },
  reported: {
    displayName: learner.displayName,
    universityName: university.name,
    own: { email: learner.email, account: { id: learner.id, status: 'active' } },
  },
  messages: [{ ...said, author: 'reported', correctionNote: null }],
  isTandemActive: true,
  isBlocked: false,
  otherUniversity,
  otherTandems: [
    { id: idOf(23), partnerName: 'Nina Berg', universityName: 'A Third University', startedAt: createdAt },
  ],
  actions: ['contact_reported', 'suspend', 'resolve'],
}

test('Report sends a reason, a description and a message, then offers to block', async () => {
  const fileReport = jest.fn((_input: unknown) => mine)
  renderScreen(<ReportScreen />, {
    params: { tandemId: tandem.id },
    replies: {
      listMyTandems: pageOf(tandem),
      listMessages: { conversation, messages: [message] },
      fileReport,
      blockPartner: { done: true },
    },
  })
  await press(/Harassment/, 'radio')
  await typeInto('What happened?', ' Too much. ')
  await press('Attach messages')
  await press('Jonas Weber: Where do you live?', 'checkbox')
  await press('Attach 1 message')
  await press('Send report')
  await press('Block partner')
  await press('Block')
  expect(await screen.findByText('You have blocked Jonas Weber.')).toBeTruthy()
  expect(fileReport.mock.calls).toEqual([
    [{ tandemId: tandem.id, reason: 'harassment', description: 'Too much.', messageSeqs: [1] }],
  ])
})

test('Your reports shows the status', async () => {
  renderScreen(<MyReportsScreen />, { replies: { listMyReports: pageOf(mine) } })
  expect(await screen.findByText('Escalated')).toBeTruthy()
})

test('Reports shows the attached messages, and keeps the text of a step that is refused', async () => {
  renderScreen(<ReportsScreen />, {
    account: coordinator,
    params: { report: report.id },
    replies: {
      listReports: pageOf(report),
      getReport: report,
      listReportSteps: pageOf(),
      takeReportStep: () => Promise.reject(Refusal.inWords('conflict', 'A colleague was first.')),
    },
  })
  expect(await screen.findByText('Where do you live?')).toBeTruthy()
  await press(`Write to ${learner.displayName}`)
  await typeInto('Message', 'Please come and see me.')
  await press('Send')
  expect(await screen.findByText('A colleague was first.')).toBeTruthy()
  expect(screen.getByDisplayValue('Please come and see me.')).toBeTruthy()
})

test('a report lists the other tandems, and Escalate says so when it would notify nobody', async () => {
  const getReport: Report = {
    ...report,
    otherUniversity: { ...otherUniversity, hasCoordinator: false },
    actions: ['escalate'],
  }
  renderScreen(<ReportsScreen />, {
    account: coordinator,
    params: { report: report.id },
    replies: { listReports: pageOf(report), getReport, listReportSteps: pageOf() },
  })
  expect(await screen.findByText('Nina Berg')).toBeTruthy()
  await press('Escalate')
  expect(await screen.findAllByText(/nobody there is notified. Write to tandem@another.example/)).not.toEqual([])
  expect(screen.queryByText(/are notified/)).toBeNull()
})
