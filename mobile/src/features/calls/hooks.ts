import type { Calls } from '@tandem/client/calls/calls'
import type { CallState } from '@tandem/client/calls/state'
import { createContext } from 'react'
import { create, useStore } from 'zustand'
import { useSignedInContext } from '@/hooks/useSession'

export const CallsContext = createContext<Calls | null>(null)

export const useCalls = () => useSignedInContext(CallsContext)

export const useCallState = <Part>(select: (state: CallState) => Part) => useStore(useCalls().store, select)

/** The call that goes on behind the other screens, if any. */
export const useMinimisedCall = create<{ callId: string | null }>(() => ({ callId: null }))

export const minimise = (callId: string | null) => useMinimisedCall.setState({ callId })
