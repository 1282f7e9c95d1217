import { createSerialQueue, ignore } from '@tandem/client/serial-queue'
import { useQueryClient, type QueryClient } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { useRead } from '@/hooks/useApi'
import { currentLocale } from '@/i18n'
import { readKey } from '@/services/queries'
import { api } from '@/services/server'
import { keepLocale, NEXT_ACCOUNT, setLocaleUnsentFor, useLocaleStore } from '@/stores/locale'

const inTurn = createSerialQueue()

async function sendLocale(client: QueryClient): Promise<void> {
  const account = await api.setLocale({ locale: currentLocale() })
  if (account.locale !== currentLocale()) return
  // A reply that is under way still has the old language, and would bring it back.
  await client.cancelQueries({ queryKey: readKey('getMe') })
  client.setQueryData(readKey('getMe'), account)
  setLocaleUnsentFor(null)
}

/**
 * The app follows the account's language, unless this device has a newer choice or the account has none. Then it sends
 * its own. A send that fails is repeated when the account is next read, as it is after every reconnection.
 */
export function useAccountLocale(): void {
  const client = useQueryClient()
  const { data: account, dataUpdatedAt } = useRead('getMe')
  const choice = useLocaleStore()
  const [startedAt] = useState(Date.now)

  useEffect(() => {
    // An earlier read is the device's saved copy.
    if (!account || dataUpdatedAt < startedAt) return
    const isUnsent = choice.unsentFor === account.id || choice.unsentFor === NEXT_ACCOUNT
    if (isUnsent || !account.locale) inTurn(() => sendLocale(client)).catch(ignore)
    else if (account.locale !== currentLocale()) void keepLocale(account.locale)
  }, [account, dataUpdatedAt, startedAt, choice, client])
}
