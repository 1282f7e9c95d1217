import { fitInside, type Media, type Photo } from '@tandem/domain/media/media'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ProgressBar } from '@/components/ProgressBar'
import { useConversationsState } from '@/features/conversation/hooks/useConversations'
import { useAccount } from '@/hooks/useSession'
import { openMediaFiles } from '@/storage/mediaFiles'
import { MediaPlaceholder } from './MediaPlaceholder'
import { useMediaTools } from './useMediaTools'

const WIDTH = 264
const VOICE_HEIGHT = 52

/** A panorama or a long screenshot is cropped, to stay large enough to tap. */
function frameOf(photo: Photo) {
  const { width, height } = fitInside(photo, { width: WIDTH, height: 300 })
  return { width: Math.max(width, 160), height: Math.max(height, 120) }
}

export const widthOf = (media: Media) => (media.kind === 'photo' ? frameOf(media).width : WIDTH)

function UploadProgress({ id }: { id: string }) {
  const { t } = useTranslation()
  const progress = useConversationsState(({ uploads }) => uploads[id])
  if (progress === undefined) return null
  // An empty bar would look like the player's.
  return <ProgressBar value={Math.max(progress, 0.05)} label={t('media.sending')} />
}

interface MediaCardProps {
  media: Media
  /** Its sender's account is gone, so this device's copy goes too. */
  isWithdrawn?: boolean
}

/** A voice note or photo. It has its final size before anything loads, so that a list does not jump. */
export function MediaCard({ media, isWithdrawn }: MediaCardProps) {
  const accountId = useAccount().id
  const tools = useMediaTools()
  useEffect(() => {
    if (isWithdrawn) openMediaFiles(accountId).copies.remove(media)
  }, [accountId, isWithdrawn, media])

  return (
    <>
      <View
        className={`max-w-full justify-center ${media.kind === 'photo' ? 'mt-1 rounded-xl bg-sunken' : ''}`}
        style={media.kind === 'photo' ? frameOf(media) : { width: WIDTH, minHeight: VOICE_HEIGHT }}
      >
        {!tools || isWithdrawn ? (
          <MediaPlaceholder kind={media.kind} problem={isWithdrawn ? 'gone' : undefined} />
        ) : media.kind === 'photo' ? (
          <tools.PhotoThumbnail key={media.id} photo={media} />
        ) : (
          <tools.VoicePlayer key={media.id} note={media} />
        )}
      </View>
      <UploadProgress id={media.id} />
    </>
  )
}
