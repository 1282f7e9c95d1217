import { jest } from '@jest/globals'
import { files } from './fakeFiles'

// Stands in for expo-audio.

export const microphone = { isAllowed: true, isRecording: false, options: {} }

class AudioRecorder {
  uri = 'file:///cache/recording.m4a'

  constructor(options: object) {
    microphone.options = options
  }

  async prepareToRecordAsync() {}
  record = () => void (microphone.isRecording = true)
  getStatus = () => ({ isRecording: microphone.isRecording, durationMillis: 12_000 })
  stop = async () => void files.set(this.uri, Uint8Array.of(1, 2, 3))
  release() {}
}

export const player = {
  play: jest.fn(),
  pause() {},
  release() {},
  setPlaybackRate() {},
  addListener: () => ({ remove() {} }),
}

export const AudioModule = { AudioRecorder }
export const createAudioPlayer = () => player
export const requestRecordingPermissionsAsync = async () => ({ granted: microphone.isAllowed })
export const setAudioModeAsync = async () => undefined
export const RecordingPresets = {
  HIGH_QUALITY: { extension: '.m4a', ios: { outputFormat: 'aac ' }, android: { outputFormat: 'mpeg4' } },
}
