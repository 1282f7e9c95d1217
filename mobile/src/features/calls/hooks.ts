import type { Calls } from '@tandem/client/calls/calls'
import type { CallState } from '@tandem/client/calls/state'
import { createContext, use } from 'react'
import { create, useStore } from 'zustand'

export const CallsContext = createContext<Calls | null>(null)

export function useCalls(): Calls {
  const calls = use(CallsContext)
  if (!calls) throw new Error('This hook works only on signed-in screens.')
  return calls
}

export const useCallState = <Part>(select: (state: CallState) => Part) => useStore(useCalls().store, select)

/** The call that goes on behind the other screens, if any. */
export const useMinimised = create<{ callId: string | null }>(() => ({ callId: null }))

export const minimise = (callId: string | null) => useMinimised.setState({ callId })
