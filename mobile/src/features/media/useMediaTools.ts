import { useEffect } from 'react'
import { create } from 'zustand'
import { useOnline } from '@/stores/connection'
import type * as Tools from './mediaTools'

const useLoaded = create<{ tools?: typeof Tools }>(() => ({}))

let loading: Promise<boolean> | undefined

/** Resolves to false in a browser that is offline and has not saved them yet. */
export function loadMediaTools(): Promise<boolean> {
  return (loading ??= import('./mediaTools').then(
    (tools) => {
      useLoaded.setState({ tools })
      return true
    },
    () => {
      loading = undefined
      return false
    },
  ))
}

/** Undefined until they have loaded. */
export function useMediaTools(): typeof Tools | undefined {
  const online = useOnline()
  useEffect(() => void loadMediaTools(), [online])
  return useLoaded(({ tools }) => tools)
}
