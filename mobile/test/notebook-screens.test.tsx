import { expect, test } from '@jest/globals'
import { unreachable } from '@tandem/client/api'
import type { StoredItem } from '@tandem/domain/notebook/items'
import { screen } from '@testing-library/react-native'
import { idOf, pageOf, tandem } from './fixtures'
import { press, renderApp, typeInto } from './render'

const createdAt = tandem.startedAt
const items: StoredItem[] = [
  { id: idOf(1), createdAt, kind: 'list', name: 'At the market', language: 'de' },
  {
    id: idOf(2),
    createdAt,
    kind: 'word',
    listId: idOf(1),
    term: 'der Apfel',
    translation: 'apple',
    example: '',
    mastered: false,
  },
  {
    id: idOf(3),
    createdAt,
    kind: 'journal',
    date: '2026-03-01',
    body: 'We talked about **trains**',
    skills: ['speaking'],
    mood: 4,
    callSessionId: null,
  },
]

/** The server takes no change, so what the screens show of one comes from the device. */
function open(path: string) {
  const changeNotebook = () => Promise.reject(unreachable())
  const readNotebook = { items, itemRevisions: [1, 2, 3], revision: 3, hasMore: false }
  renderApp(path, { replies: { readNotebook, changeNotebook, listMyCalls: pageOf() } })
}

test('a word is ticked, and another added, from the Learn tab', async () => {
  open('/learn')
  await press(/Vocabulary/)
  await press(/At the market/)
  await press('Mastered: der Apfel', 'checkbox')
  await press('Add a word')
  await typeInto('Word or phrase', ' Der apfel')
  expect(await screen.findByText('This list has that word already.')).toBeTruthy()
  await typeInto('Word or phrase', 'die Birne')
  await press('Save')
  expect(await screen.findByText('German · 2 words · 1 mastered')).toBeTruthy()
  expect(await screen.findAllByText('Saved on this device only')).toHaveLength(2)
})

test('a journal entry is read, and edited', async () => {
  open('/journal')
  await press(/We talked about trains/)
  await press('Edit entry')
  await typeInto('Your entry', '')
  await press('Save')
  expect(await screen.findByText('The entry cannot be empty.')).toBeTruthy()
  await typeInto('Your entry', 'We talked about boats')
  await press('Great', 'radio')
  await press('Save')
  expect(await screen.findByRole('button', { name: 'Delete entry' })).toBeTruthy()
  expect(screen.getByText('We talked about boats')).toBeTruthy()
  expect(screen.getByText('Great')).toBeTruthy()
})
