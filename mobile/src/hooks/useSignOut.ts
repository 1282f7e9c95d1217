import { useTranslation } from 'react-i18next'
import { api } from '@/services/server'
import { confirm } from '@/stores/confirm'
import { deleteAccountFromDevice } from '@/stores/session'
import { useAccount } from './useSession'
import { countUnsentWork } from './useUnsentWork'

/** Warns about unsent work, then ends the session and wipes the account from this device. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation()
  const { id } = useAccount()

  const agreesToLose = (count: number) =>
    confirm({
      title: t('navigation.unsent.title', { count }),
      message: t('navigation.unsent.message'),
      confirmLabel: t('navigation.unsent.confirm'),
      cancelLabel: t('navigation.unsent.stay'),
      destructive: true,
    })

  return async () => {
    const unsent = await countUnsentWork()
    if (unsent > 0 && !(await agreesToLose(unsent))) return
    // Signing out works offline too: the device forgets the token, which then expires unused.
    api.signOut().catch(() => undefined)
    await deleteAccountFromDevice(id)
  }
}
