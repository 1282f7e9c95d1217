import { useEffect, useRef, type CSSProperties } from 'react'
import { useTranslation } from 'react-i18next'
import { useVideoStreams } from './transport.web'

// expo-video cannot play a MediaStream. The sound is played by the transport, so that it goes on behind other screens.
function Video({ track, label, style }: { track: MediaStreamTrack | null; label: string; style: CSSProperties }) {
  const element = useRef<HTMLVideoElement>(null)
  useEffect(() => {
    if (element.current && track) element.current.srcObject = new MediaStream([track])
  }, [track])
  if (!track) return null
  const fill = { position: 'absolute', width: '100%', height: '100%' } as const
  return <video ref={element} aria-label={label} autoPlay playsInline muted style={{ ...fill, ...style }} />
}

export function OwnVideo() {
  const { t } = useTranslation()
  const track = useVideoStreams((state) => state.own)
  return <Video track={track} label={t('calls.ownPicture')} style={{ objectFit: 'cover', transform: 'scaleX(-1)' }} />
}

export function PartnerVideo() {
  const { t } = useTranslation()
  const track = useVideoStreams((state) => state.partner)
  return <Video track={track} label={t('calls.partnerPicture')} style={{ objectFit: 'contain' }} />
}
