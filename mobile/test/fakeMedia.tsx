import { View } from 'react-native'

// Stands in for expo-camera and expo-video, whose native modules exist only on a device.

export const permission = { granted: true }

export const Camera = {
  requestCameraPermissionsAsync: async () => permission,
  requestMicrophonePermissionsAsync: async () => permission,
}
export const CameraView = () => <View testID="camera" />

export const useVideoPlayer = () => ({ play() {} })
export const VideoView = () => <View testID="video" />
