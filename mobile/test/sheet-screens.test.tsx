import { expect, jest, test } from '@jest/globals'
import type { ActivitySheet } from '@tandem/domain/sheets/sheet'
import { screen, waitFor } from '@testing-library/react-native'
import { CardPicker } from '@/features/cards/CardPicker'
import { MessageCard } from '@/features/cards/MessageCard'
import { EditSheetScreen } from '@/features/sheets/EditSheetScreen'
import { SheetScreen } from '@/features/sheets/SheetScreen'
import { SheetsScreen } from '@/features/sheets/SheetsScreen'
import { ModerationScreen } from '@/features/staff-sheets/ModerationScreen'
import { coordinator, learner } from './fixtures'
import { press, renderScreen, typeInto } from './render'

const sheet: ActivitySheet = {
  id: '7b0c9f0e-51f7-4c0b-9a53-0d1f6f3b2a01',
  revision: '7b0c9f0e-51f7-4c0b-9a53-0d1f6f3b2a02',
  title: 'At the market',
  language: 'fr',
  level: 'B1',
  skills: ['speaking'],
  body: 'Sell **three** things.',
  status: 'pending',
  reason: null,
  authorId: learner.id,
  authorName: 'Ana',
  universityName: 'Harrowmere',
  submittedAt: '2027-01-05T10:00:00.000Z',
}
const page = { items: [sheet], nextCursor: null }
const params = { sheetId: sheet.id }

test('the list shows an author their pending sheet', async () => {
  renderScreen(<SheetsScreen />, { replies: { listSheets: { ...page, items: [] }, listMySheets: page } })
  await screen.findByText('No sheet fits these filters')
  await press('My sheets', 'tab')
  expect(await screen.findByText('Pending moderation')).toBeTruthy()
})

test('a rejected sheet shows its reason and its instructions', async () => {
  renderScreen(<SheetScreen />, {
    params,
    replies: { getSheet: { ...sheet, status: 'rejected', reason: 'Too short.' } },
  })
  expect(await screen.findByText('Too short.')).toBeTruthy()
  expect(screen.getByText('Sell three things.')).toBeTruthy()
})

test('a failed save is shown, and the text stays', async () => {
  renderScreen(<EditSheetScreen />, { params, replies: { getSheet: sheet } })
  await typeInto('Instructions', 'A long text.')
  await press('Send to moderation')
  expect(await screen.findByText('The test gave no reply for saveSheet.')).toBeTruthy()
  expect(screen.getByLabelText('Instructions')).toHaveDisplayValue('A long text.')
  expect(screen.getByText('Your draft is kept on this device.')).toBeTruthy()
})

test('a coordinator approves the revision on screen', async () => {
  const decideOnSheet = jest.fn((_input: unknown) => ({ done: true as const }))
  const replies = { listSheetsToModerate: page, getSheet: sheet, decideOnSheet }
  renderScreen(<ModerationScreen />, { account: coordinator, params: { sheet: sheet.id }, replies })
  await press('Approve')
  const decision = { sheetId: sheet.id, revision: sheet.revision, verdict: 'approve' }
  await waitFor(() => expect(decideOnSheet).toHaveBeenCalledWith(decision))
})

test('one tap picks a suggested sheet', async () => {
  const onPick = jest.fn()
  const suggestAttachments = { sheets: [{ ...sheet, levelGap: 1, goals: [], sentBefore: false }], events: [] }
  renderScreen(<CardPicker learner={learner} isActive onPick={onPick} onClose={jest.fn()} />, {
    account: coordinator,
    replies: { suggestAttachments },
  })
  await press(/1 level up/)
  expect(onPick).toHaveBeenCalledWith({ kind: 'sheet', id: sheet.id, title: sheet.title })
})

test('an attachment that is gone says so, and is no link', async () => {
  const attachment = { kind: 'sheet', id: sheet.id, title: '' } as const
  renderScreen(<MessageCard card={attachment} />, { replies: { getAttachment: { state: 'gone' } } })
  expect(await screen.findByText('No longer available')).toBeTruthy()
  expect(screen.queryByRole('link')).toBeNull()
})
