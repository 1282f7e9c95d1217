import AsyncStorage from '@react-native-async-storage/async-storage'
import type { Account, SignedIn } from '@tandem/domain/accounts/account'
import { create } from 'zustand'
import { deviceStorage, storedAccountIds, deleteAccountStorage } from '@/storage/accountStorage'
import { tokenStorage } from '@/storage/tokenStorage'
import { dismissQuestion } from './confirm'
import { dismissToast } from './toast'

const ACCOUNT_KEY = 'session-account'

interface SessionState {
  /** Whether the device's storage has been read. */
  restored: boolean
  session: SignedIn | null
  /** The server ended the last session, which Welcome explains. */
  expired: boolean
}

export const useSessionStore = create<SessionState>(() => ({ restored: false, session: null, expired: false }))

// An open question or toast belongs to the account that saw it, so it closes when the session changes.
useSessionStore.subscribe(({ session }, before) => {
  if (session?.token === before.session?.token) return
  dismissQuestion()
  dismissToast()
})

// Full or locked storage costs only staying signed in across restarts, so the session goes on in memory.
const tolerate = (error: unknown) => console.warn('The session could not be read or saved.', error)

const saveAccount = (account: Account) => deviceStorage.setItem(ACCOUNT_KEY, JSON.stringify(account)).catch(tolerate)

/** Opens with the saved account and asks the server nothing, so that the app starts with no connection. */
export async function loadSavedSession(): Promise<void> {
  try {
    const [token, saved] = await Promise.all([tokenStorage.read(), AsyncStorage.getItem(ACCOUNT_KEY)])
    const previous = useSessionStore.getState().session
    useSessionStore.setState({ session: token && saved ? { token, account: JSON.parse(saved) as Account } : null })
    // Another tab has signed out.
    if (previous && !saved) await deleteAccountStorage(previous.account.id)
  } catch (error) {
    tolerate(error)
  }
  useSessionStore.setState({ restored: true })
}

export async function startSession(session: SignedIn): Promise<void> {
  // The token goes last: it is what other tabs watch.
  await saveAccount(session.account)
  await tokenStorage.write(session.token).catch(tolerate)
  useSessionStore.setState({ session, expired: false })
}

export function updateAccount(account: Account): void {
  const { session } = useSessionStore.getState()
  if (session?.account.id !== account.id) return
  useSessionStore.setState({ session: { ...session, account } })
  void saveAccount(account)
}

/** After a 401. The account's unsent work stays on the device for its next sign-in. */
export function markSessionExpired(token: string): void {
  if (useSessionStore.getState().session?.token !== token) return
  useSessionStore.setState({ session: null, expired: true })
  void tokenStorage.clear().catch(tolerate)
}

async function lastAccountId(): Promise<string | undefined> {
  return (JSON.parse((await AsyncStorage.getItem(ACCOUNT_KEY)) ?? 'null') as Account | null)?.id
}

/** The accounts of which this device holds something, other than the one that is signed in. */
export async function signedOutAccountIds(): Promise<string[]> {
  const ids = new Set([...(await storedAccountIds()), (await lastAccountId()) ?? []].flat())
  return [...ids].filter((id) => id !== useSessionStore.getState().session?.account.id)
}

/** For an account that was deleted elsewhere. Whoever has signed in here since stays signed in. */
export async function deleteSignedOutAccountData(accountId: string): Promise<void> {
  const wasLast = (await lastAccountId()) === accountId && !useSessionStore.getState().session
  await (wasLast ? deleteAccountFromDevice(accountId) : deleteAccountStorage(accountId))
}

/** After signing out or deleting the account: nothing of it stays on the device. */
export async function deleteAccountFromDevice(accountId: string): Promise<void> {
  useSessionStore.setState({ session: null, expired: false })
  await AsyncStorage.removeItem(ACCOUNT_KEY).catch(tolerate)
  await tokenStorage.clear().catch(tolerate)
  await deleteAccountStorage(accountId)
}
