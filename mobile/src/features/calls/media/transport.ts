import type { CallTransport } from '@tandem/client/calls/transport'
import { Camera } from 'expo-camera'
import { create } from 'zustand'

/** What the stand-in's two pictures show. */
export const useStandInState = create(() => ({ isCameraOn: false, isConnected: false }))

/**
 * The stand-in, for phones. It asks for the devices, shows the learner's own camera and reports a connected session,
 * but nothing leaves the device. A transport on a native WebRTC library would take the place of this file and Videos.tsx.
 */
export function createTransport(): CallTransport {
  let isClosed = false
  return {
    kind: 'stand_in',
    async open() {
      for (const ask of [Camera.requestCameraPermissionsAsync, Camera.requestMicrophonePermissionsAsync]) {
        const answer = await ask().catch(() => undefined)
        if (!answer?.granted) return 'denied'
      }
      if (!isClosed) useStandInState.setState({ isCameraOn: true })
      return { microphone: true, camera: true }
    },
    connect: () => useStandInState.setState({ isConnected: true }),
    async setSwitches(wanted) {
      useStandInState.setState({ isCameraOn: wanted.camera })
      return wanted
    },
    close() {
      isClosed = true
      useStandInState.setState({ isCameraOn: false, isConnected: false })
    },
  }
}
