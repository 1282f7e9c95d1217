import type { Photo } from '@tandem/domain/media/media'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Image } from 'react-native'
import { Tappable } from '@/components/Tappable'
import { MediaPlaceholder } from '../MediaPlaceholder'
import { useMediaUri } from '../useMediaUri'
import { PhotoViewer } from './PhotoViewer'

/** Fills its frame, and opens full screen. */
export function PhotoThumbnail({ photo }: { photo: Photo }) {
  const { t } = useTranslation()
  const { uri, problem, retry } = useMediaUri(photo)
  const [isOpen, setOpen] = useState(false)

  if (!uri) return <MediaPlaceholder kind="photo" problem={problem} onRetry={retry} />
  return (
    <>
      <Tappable aria-label={t('media.photo.open')} className="flex-1 rounded-xl" onPress={() => setOpen(true)}>
        <Image source={{ uri }} resizeMode="cover" style={{ width: '100%', height: '100%', borderRadius: 12 }} />
      </Tappable>
      {isOpen && <PhotoViewer photo={photo} uri={uri} onClose={() => setOpen(false)} />}
    </>
  )
}
