import { createCalls, type Calls } from '@tandem/client/calls/calls'
import { useEffect, useState, type PropsWithChildren } from 'react'
import { useAccessCheck, useRealtime } from '@/hooks/useSession'
import { newId } from '@/services/ids'
import { api } from '@/services/server'
import { onClosing } from '@/services/tabClosing'
import { CallHost } from './components/CallHost'
import { CallsContext } from './hooks'
import { prepareRinging } from './media/ringer'
import { createTransport } from './media/transport'

/** Runs for the whole session, so that a call rings on any screen. */
export function CallsProvider({ children }: PropsWithChildren) {
  const realtime = useRealtime()
  const canCall = useAccessCheck()('activeLearner')
  const [calls] = useState<Calls>(() => createCalls({ api, realtime, deviceId: newId(), createTransport }))

  useEffect(() => {
    if (!canCall) return
    const stops = [calls.abandon, calls.start(), onClosing(calls.abandon), prepareRinging()]
    return () => stops.forEach((stop) => stop())
  }, [calls, canCall])

  return (
    <CallsContext value={calls}>
      <CallHost>{children}</CallHost>
    </CallsContext>
  )
}
