import { VOICE_BITRATE, VOICE_SAMPLE_RATE } from '@tandem/domain/media/media'
import { AudioModule, RecordingPresets, requestRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { Platform } from 'react-native'
import { takeTemporaryFile } from '@/storage/mediaFiles'
import type { Recording } from '../useVoiceDraft'

export interface OpenMicrophone {
  /** `isRecording` turns false when the system takes the microphone away, as for a phone call. */
  status(): { isRecording: boolean; elapsedMs: number }
  /** Ends the recording and frees the microphone. Call it once. */
  stop(): Promise<Recording>
}

const AWAKE_TAG = 'voice-note'

// This preset is AAC on both platforms. LOW_QUALITY would be AMR on Android, which browsers do not play.
const preset = RecordingPresets.HIGH_QUALITY
const options = {
  ...preset,
  ...(Platform.OS === 'ios' ? preset.ios : preset.android),
  numberOfChannels: 1,
  sampleRate: VOICE_SAMPLE_RATE,
  bitRate: VOICE_BITRATE,
}

/** Starts recording. The recorder is not a hook's, so that it can still be stopped and read once its screen has gone. */
export async function openMicrophone(): Promise<OpenMicrophone | 'denied'> {
  if (!(await requestRecordingPermissionsAsync()).granted) return 'denied'
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true, interruptionMode: 'doNotMix' })
  const recorder = new AudioModule.AudioRecorder(options)
  try {
    await recorder.prepareToRecordAsync()
    recorder.record()
  } catch (error) {
    recorder.release()
    throw error
  }
  // A screen that locks itself would pause the recording.
  void activateKeepAwakeAsync(AWAKE_TAG)

  function status() {
    const { isRecording, durationMillis } = recorder.getStatus()
    return { isRecording, elapsedMs: durationMillis }
  }

  async function stop() {
    try {
      const durationMs = status().elapsedMs
      await recorder.stop()
      return { bytes: await takeTemporaryFile(recorder.uri!), durationMs }
    } finally {
      recorder.release()
      void deactivateKeepAwake(AWAKE_TAG)
    }
  }
  return { status, stop }
}
