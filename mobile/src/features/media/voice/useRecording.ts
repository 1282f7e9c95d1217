import { ignore } from '@tandem/client/serial-queue'
import { VOICE_LIMIT_MS } from '@tandem/domain/media/media'
import { useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { AppState } from 'react-native'
import { useCallState } from '@/features/calls/hooks'
import { warnBeforeClosing } from '@/services/tabClosing'
import type { Recording } from '../useVoiceDraft'
import { openMicrophone, type OpenMicrophone } from './microphone'
import { yieldToRecording } from './usePlayback'

const TICK_MS = 200

/**
 * Records from the moment it is mounted. Whatever ends it hands over the sound so far: `stop`, the limit, a call,
 * leaving the screen or leaving the app.
 */
export function useRecording(onRecorded: (recording: Recording) => Promise<void>) {
  const microphone = useRef<OpenMicrophone>(undefined)
  /** Undefined until the microphone is open. */
  const [elapsedMs, setElapsedMs] = useState<number>()
  const [problem, setProblem] = useState<'denied' | 'unavailable' | 'notSaved'>()
  const inCall = useCallState(({ partner }) => partner !== null)
  const isInterrupted = !useIsFocused() || inCall

  function stop() {
    microphone.current
      ?.stop()
      .then(onRecorded)
      .catch(() => setProblem('notSaved'))
    microphone.current = undefined
  }
  const stopUnasked = useEffectEvent(stop)

  const tick = useEffectEvent(() => {
    const status = microphone.current?.status()
    if (!status) return
    setElapsedMs(status.elapsedMs)
    if (isInterrupted || !status.isRecording || status.elapsedMs >= VOICE_LIMIT_MS) stop()
  })

  useEffect(() => {
    let isMounted = true
    const stopYielding = yieldToRecording()
    openMicrophone().then(
      (opened) => {
        if (opened === 'denied') setProblem(opened)
        else if (isMounted) microphone.current = opened
        else opened.stop().catch(ignore)
      },
      () => setProblem('unavailable'),
    )
    const timer = setInterval(() => tick(), TICK_MS)
    const appState = AppState.addEventListener('change', (state) => state === 'background' && stopUnasked())
    const stopWarning = warnBeforeClosing()
    return () => {
      isMounted = false
      clearInterval(timer)
      appState.remove()
      stopWarning()
      stopYielding()
      stopUnasked()
    }
  }, [])

  return { elapsedMs, problem, stop }
}
