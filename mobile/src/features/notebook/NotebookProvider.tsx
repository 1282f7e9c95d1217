import { createNotebook } from '@tandem/client/notebook/notebook'
import { focusManager } from '@tanstack/react-query'
import { useEffect, useState, type PropsWithChildren } from 'react'
import { useAccessCheck, useAccountStorage, useRealtime } from '@/hooks/useSession'
import { useUnsentWork } from '@/hooks/useUnsentWork'
import { newId } from '@/services/ids'
import { api } from '@/services/server'
import { NotebookContext } from './hooks'

/** Runs for the whole session, so that words and journal entries sync on any screen. */
export function NotebookProvider({ children }: PropsWithChildren) {
  const storage = useAccountStorage()
  const realtime = useRealtime()
  const canSync = useAccessCheck()('activeLearner')
  const [notebook] = useState(() => createNotebook({ api, realtime, storage, newId }))

  useEffect(() => {
    if (!canSync) return
    const stops = [notebook.start(), focusManager.subscribe((inFront) => inFront && notebook.sync())]
    return () => stops.forEach((stop) => stop())
  }, [notebook, canSync])
  useUnsentWork(notebook.countUnsent)

  return <NotebookContext value={notebook}>{children}</NotebookContext>
}
