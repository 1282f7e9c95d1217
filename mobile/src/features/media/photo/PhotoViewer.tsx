import type { Photo } from '@tandem/domain/media/media'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Image, ScrollView, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton } from '@/components/Button'
import { DialogLayer } from '@/components/DialogLayer'

const ZOOM = 2.5
const centred = { flexGrow: 1, alignItems: 'center', justifyContent: 'center' } as const

export function PhotoViewer({ photo, uri, onClose }: { photo: Photo; uri: string; onClose: () => void }) {
  const { t } = useTranslation()
  const window = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const [upAndDown, sideways] = [useRef<ScrollView>(null), useRef<ScrollView>(null)]
  const [isZoomed, setZoomed] = useState(false)
  const scale = Math.min(window.width / photo.width, window.height / photo.height) * (isZoomed ? ZOOM : 1)
  const tabIndex = isZoomed ? 0 : -1

  return (
    <DialogLayer title={t('media.kind.photo')} onClose={onClose}>
      <View className="flex-1 bg-page">
        <View
          className="absolute z-10 flex-row-reverse gap-2"
          style={{ top: insets.top + 12, right: insets.right + 12 }}
        >
          <IconButton icon="xmark" label={t('common.close')} onPress={onClose} />
          <IconButton
            icon={isZoomed ? 'magnifying-glass-minus' : 'magnifying-glass-plus'}
            label={t(isZoomed ? 'media.photo.zoomOut' : 'media.photo.zoomIn')}
            onPress={() => setZoomed(!isZoomed)}
          />
        </View>
        <ScrollView
          ref={upAndDown}
          contentContainerStyle={{ flexGrow: 1 }}
          onContentSizeChange={(_, height) =>
            upAndDown.current?.scrollTo({ y: (height - window.height) / 2, animated: false })
          }
        >
          <ScrollView
            horizontal
            ref={sideways}
            tabIndex={tabIndex}
            contentContainerStyle={centred}
            onContentSizeChange={(width) =>
              sideways.current?.scrollTo({ x: (width - window.width) / 2, animated: false })
            }
          >
            <Image
              accessible
              aria-label={t('media.kind.photo')}
              source={{ uri }}
              resizeMethod="scale"
              style={{ width: Math.floor(photo.width * scale), height: Math.floor(photo.height * scale) }}
            />
          </ScrollView>
        </ScrollView>
      </View>
    </DialogLayer>
  )
}
