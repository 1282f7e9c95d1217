import { focusManager, onlineManager } from '@tanstack/react-query'
import { deleteSignedOutAccountData, signedOutAccountIds, useSessionStore } from '@/stores/session'
import { api } from './server'

const RETRY_MS = 30_000
let retryTimer: ReturnType<typeof setTimeout> | undefined

async function checkSignedOutAccounts(): Promise<void> {
  try {
    for (const accountId of await signedOutAccountIds()) {
      if ((await api.getAccountDeletion({ accountId })).deleted) await deleteSignedOutAccountData(accountId)
    }
  } catch {
    clearTimeout(retryTimer)
    retryTimer = setTimeout(checkSignedOutAccounts, RETRY_MS)
  }
}

/** An ended session leaves its account's data for the next sign-in. This deletes it if the account is gone. */
export function watchForDeletedAccounts(): () => void {
  const checkIf = (isDue: boolean) => void (isDue && checkSignedOutAccounts())
  const stops = [
    useSessionStore.subscribe(({ expired }, before) => checkIf(expired && !before.expired)),
    onlineManager.subscribe(checkIf),
    focusManager.subscribe(checkIf),
  ]
  checkIf(true)
  return () => {
    stops.forEach((stop) => stop())
    clearTimeout(retryTimer)
  }
}
