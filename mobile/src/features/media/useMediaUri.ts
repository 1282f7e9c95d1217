import { Refusal } from '@tandem/domain/common/refusal'
import type { Media } from '@tandem/domain/media/media'
import { useEffect, useEffectEvent, useState } from 'react'
import { useAccount } from '@/hooks/useSession'
import { api } from '@/services/server'
import { openMediaFiles } from '@/storage/mediaFiles'
import { useOnline } from '@/stores/connection'

/** `gone` is for good. */
export type LoadProblem = 'gone' | 'failed'

/** A local URI of the file. It is fetched whole, with the session's header, which players and images cannot send. */
export function useMediaUri(media: Media): { uri?: string; problem?: LoadProblem; retry: () => void } {
  const { unsent, copies } = openMediaFiles(useAccount().id)
  const online = useOnline()
  const [uri, setUri] = useState(() => copies.find(media))
  const [problem, setProblem] = useState<LoadProblem>()
  const [tries, setTries] = useState(0)

  const load = useEffectEvent(async (signal: AbortSignal) => {
    const bytes = (await unsent.read(media)) ?? (await api.getMedia({ mediaId: media.id }, { signal })).bytes
    // After a sign-out nothing may be written.
    return signal.aborted ? undefined : copies.add(media, bytes)
  })

  useEffect(() => {
    if (uri) return
    const loading = new AbortController()
    load(loading.signal).then(
      (loaded) => loaded && setUri(loaded),
      (error) => {
        const isGone = error instanceof Refusal && error.code === 'not_found'
        if (!loading.signal.aborted) setProblem(isGone ? 'gone' : 'failed')
      },
    )
    return () => loading.abort()
  }, [uri, online, tries])

  function retry() {
    setProblem(undefined)
    setTries(tries + 1)
  }
  return uri ? { uri, retry } : { problem, retry }
}
