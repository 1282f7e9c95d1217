import { expect, test } from '@jest/globals'
import { act, screen } from '@testing-library/react-native'
import { MeScreen } from '@/features/me/MeScreen'
import { useUnsentWork } from '@/hooks/useUnsentWork'
import { openAccountStorage } from '@/storage/accountStorage'
import { confirm } from '@/stores/confirm'
import { markSessionExpired } from '@/stores/session'
import { showToast } from '@/stores/toast'
import { coordinator, idOf, learner, pageOf, university } from './fixtures'
import { press, renderApp, renderScreen } from './render'

const tabNames = async () => (await screen.findAllByRole('tab')).map(({ props }) => props.accessibilityLabel)

test('an active learner has five tabs, and signs out to Welcome', async () => {
  renderApp('/', { replies: { listUniversities: pageOf(university) } })
  expect(await tabNames()).toEqual(['Home', 'Chat', 'Learn', 'Support', 'Me'])
  await press('Me', 'tab')
  await press('Sign out')
  expect(await screen.findByText('Choose your university')).toBeTruthy()
})

test('a pending learner is kept out of Chat', async () => {
  renderApp('/chat', { account: { ...learner, status: 'pending' } })
  expect(await screen.findByText('Pending approval')).toBeTruthy()
  expect(await tabNames()).toEqual(['Home', 'Support', 'Me'])
})

test('a coordinator on a phone finds the other sections under More', async () => {
  renderApp('/coordinator/notifications', {
    account: coordinator,
    replies: { listNotifications: { ...pageOf<never>(), unread: 2 } },
  })
  await press('More, 2 new', 'tab')
  expect(await screen.findByRole('button', { name: 'Notifications, 2 new' })).toBeTruthy()
})

test('a toast and a question go with the session that they were shown in', async () => {
  renderApp('/coordinator', { account: coordinator, replies: { listUniversities: pageOf(university) } })
  await tabNames()
  let answer: Promise<boolean> | undefined
  await act(async () => {
    showToast('Resolved for José Ruiz')
    answer = confirm({ title: 'Approve José Ruiz?', confirmLabel: 'Approve' })
  })
  expect(screen.getAllByText(/José Ruiz/, { includeHiddenElements: true })).toHaveLength(2)

  await act(async () => markSessionExpired('token'))
  expect(screen.queryAllByText(/José Ruiz/, { includeHiddenElements: true })).toEqual([])
  expect(await answer).toBe(false)
})

test('signing out asks about unsent work, then wipes that account alone', async () => {
  function MeWithUnsentWork() {
    useUnsentWork(() => 2)
    return <MeScreen />
  }
  const [own, other] = [openAccountStorage(learner.id), openAccountStorage(idOf(99))]
  await Promise.all([own.setItem('draft', 'Hallo'), other.setItem('draft', 'Hola')])
  renderScreen(<MeWithUnsentWork />)

  await press('Sign out')
  expect(await screen.findByText('2 items have not been sent')).toBeTruthy()
  await press('Stay signed in')
  expect(await own.getItem('draft')).toBe('Hallo')

  await press('Sign out')
  await press('Sign out and delete')
  await own.setItem('late', 'A save that was still waiting')
  expect(await own.listKeys('')).toEqual([])
  expect(await other.getItem('draft')).toBe('Hola')
})
