import { CameraView } from 'expo-camera'
import { useVideoPlayer, VideoView } from 'expo-video'
import { useEffect } from 'react'
import { AccessibilityInfo, StyleSheet } from 'react-native'
import standInClip from '../../../../assets/call-stand-in.mp4'
import { useStandInState } from './transport'

export function OwnVideo() {
  const isCameraOn = useStandInState((state) => state.isCameraOn)
  return isCameraOn ? <CameraView facing="front" mute style={StyleSheet.absoluteFill} /> : null
}

function StandInStream() {
  const player = useVideoPlayer(standInClip, (created) => {
    created.loop = true
    created.muted = true
  })
  useEffect(() => {
    // The player may have been released by the time of the answer.
    AccessibilityInfo.isReduceMotionEnabled()
      .then((isStill) => isStill || player.play())
      .catch(() => undefined)
  }, [player])
  return (
    <VideoView
      player={player}
      nativeControls={false}
      contentFit="cover"
      // Android's default surface cannot lie under the camera's.
      surfaceType="textureView"
      style={StyleSheet.absoluteFill}
    />
  )
}

/** The stand-in's stream is a loop of colour, which nobody could take for their partner. */
export function PartnerVideo() {
  return useStandInState((state) => state.isConnected) ? <StandInStream /> : null
}
