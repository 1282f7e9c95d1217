import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task'
import { defineTask, isTaskRegisteredAsync } from 'expo-task-manager'
import { api } from '@/services/server'
import { tokenStorage } from '@/storage/tokenStorage'
import { loadSavedLocale } from '@/stores/locale'
import { loadSavedSession, useSessionStore } from '@/stores/session'
import { clearNews, showNews } from './showNews'

const TASK = 'check-for-news'
/** The shortest that a phone allows. It may wait much longer. */
const INTERVAL_MINUTES = 15
const MOST_SHOWN = 20

/** The phone may start the app for this alone, with no screen and so with nothing loaded. */
async function checkForNews(): Promise<BackgroundTaskResult> {
  if (!useSessionStore.getState().restored) await Promise.all([loadSavedSession(), loadSavedLocale()])
  const { session } = useSessionStore.getState()
  try {
    await (session ? showNews(session.account, await api.listNotifications({ limit: MOST_SHOWN })) : clearNews())
    return BackgroundTaskResult.Success
  } catch {
    return BackgroundTaskResult.Failed
  }
}

/** Has to run as the app's code loads. */
export const defineBackgroundCheck = () => defineTask(TASK, checkForNews)

export async function startBackgroundChecks(): Promise<void> {
  if (await isTaskRegisteredAsync(TASK)) return
  // A token that an earlier release stored cannot be read on a locked iPhone.
  const token = useSessionStore.getState().session?.token
  if (token) await tokenStorage.write(token)
  await registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES })
}

export const stopBackgroundChecks = () => unregisterTaskAsync(TASK)
