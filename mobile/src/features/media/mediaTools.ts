// All that records, picks, plays and shows. Only `useMediaTools` imports this, so that no first screen loads it.
export { PhotoDialog } from './photo/PhotoDialog'
export { PhotoThumbnail } from './photo/PhotoThumbnail'
export { VoicePlayer } from './voice/VoicePlayer'
export { VoiceRecorder } from './voice/VoiceRecorder'
