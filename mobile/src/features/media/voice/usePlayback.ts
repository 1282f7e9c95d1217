import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio'
import { useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { Platform } from 'react-native'
import { create } from 'zustand'
import { useCallState } from '@/features/calls/hooks'

export const SLOW_SPEED = 0.75

/** A learner who slows one note down wants the next slow too. */
export const useSpeed = create<number>(() => 1)

/** There is one player at a time, since phones have few decoders and two notes must not talk over each other. */
let releaseCurrent: (() => void) | undefined

const stopPlayback = () => releaseCurrent?.()

let isRecording = false

/** Stops the player, and keeps the next from setting the audio mode, which on iOS would end the recording. */
export function yieldToRecording(): () => void {
  stopPlayback()
  isRecording = true
  return () => void (isRecording = false)
}

export function usePlayback(uri: string | undefined) {
  const player = useRef<AudioPlayer>(undefined)
  const [isPlaying, setPlaying] = useState(false)
  const [positionMs, setPositionMs] = useState(0)
  const [hasFailed, setFailed] = useState(false)
  const speed = useSpeed()
  const inCall = useCallState(({ partner }) => partner !== null)
  const isFocused = useIsFocused()

  function pause() {
    if (player.current) stopPlayback()
  }
  const pauseUnasked = useEffectEvent(pause)
  useEffect(() => () => pauseUnasked(), [inCall, isFocused])
  useEffect(() => player.current?.setPlaybackRate(speed, 'high'), [speed])

  async function play() {
    stopPlayback()
    // Closing iOS's shared audio session after the note would also silence a call.
    const created = createAudioPlayer({ uri }, { updateInterval: 100, keepAudioSessionActive: true })
    let hasStarted = false
    const start = async () => {
      hasStarted = true
      if (!inCall && !isRecording) await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' })
      if (positionMs > 0 && player.current === created) await created.seekTo(positionMs / 1000, 0, 0)
      if (player.current !== created) return
      created.setPlaybackRate(useSpeed.getState(), 'high')
      created.play()
    }
    const listener = created.addListener('playbackStatusUpdate', (status) => {
      if (status.isLoaded && !hasStarted) void start()
      if (status.playing) setPositionMs(status.currentTime * 1000)
      if (!status.didJustFinish && !status.error) return
      stopPlayback()
      setPositionMs(0)
      setFailed(!!status.error)
    })
    player.current = created
    releaseCurrent = () => {
      releaseCurrent = player.current = undefined
      listener.remove()
      created.pause()
      created.release()
      setPlaying(false)
    }
    setPlaying(true)
    // Safari plays only in answer to a tap, and a browser can seek before it has loaded. A phone cannot.
    if (Platform.OS === 'web' || positionMs === 0 || created.isLoaded) await start()
  }

  function seek(toMs: number) {
    setPositionMs(toMs)
    void player.current?.seekTo(toMs / 1000, 0, 0)
  }

  return { isPlaying, positionMs, hasFailed, play, pause, seek }
}
