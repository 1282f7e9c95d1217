import { parseOrRefuse, Refusal } from '@tandem/domain/common/refusal'
import { Caption } from '@tandem/domain/conversations/message'
import type { Photo } from '@tandem/domain/media/media'
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Image, View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Dialog } from '@/components/Dialog'
import { Text } from '@/components/Text'
import { TextField } from '@/components/TextField'
import { useAction } from '@/hooks/useAction'
import { useAccount } from '@/hooks/useSession'
import { errorMessage } from '@/i18n/format'
import { newId } from '@/services/ids'
import { isTouchScreen } from '@/services/touch'
import { openMediaFiles } from '@/storage/mediaFiles'
import { confirmDiscard } from '@/stores/confirm'
import { DeniedNotice } from '../DeniedNotice'
import { shrinkPhoto } from './shrinkPhoto'

interface PhotoDialogProps {
  onSend: (photo: Photo, bytes: Uint8Array, caption: string) => Promise<void>
  onClose: () => void
}

type Source = 'library' | 'camera'

/** The picker opens over this dialog, because iOS presents nothing over one that is closing. */
export function PhotoDialog({ onSend, onClose }: PhotoDialogProps) {
  const { t } = useTranslation()
  const { copies } = openMediaFiles(useAccount().id)
  const [chosen, setChosen] = useState<{ photo: Photo; bytes: Uint8Array; uri: string; source: Source }>()
  const [caption, setCaption] = useState('')
  const [preparing, setPreparing] = useState<Source>()
  const [problem, setProblem] = useState<'denied' | 'unreadable'>()

  async function choose(source: Source) {
    setProblem(undefined)
    try {
      if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return setProblem('denied')
      const { assets } = await (source === 'camera' ? launchCameraAsync() : launchImageLibraryAsync())
      if (!assets?.[0]) return
      setPreparing(source)
      const { bytes, ...size } = await shrinkPhoto(assets[0].uri)
      const photo: Photo = { kind: 'photo', id: newId(), ...size }
      setChosen({ photo, bytes, source, uri: copies.add(photo, bytes) })
    } catch {
      setProblem('unreadable')
    }
    setPreparing(undefined)
  }

  const sending = useAction(
    async (text: string) => chosen && onSend(chosen.photo, chosen.bytes, parseOrRefuse(Caption, text)),
    [],
    { onSuccess: onClose, quiet: true },
  )
  const send = () => sending.mutate(caption)
  const sendingError = sending.error instanceof Refusal ? errorMessage(sending.error) : t('rules.device.full')

  async function close() {
    if ((caption.trim() || chosen?.source === 'camera') && !(await confirmDiscard())) return
    if (chosen) copies.remove(chosen.photo)
    onClose()
  }

  const sourceButton = (source: Source) => (
    <Button
      variant="outline"
      icon={source === 'camera' ? 'camera' : 'images'}
      label={t(`media.photo.${source}`)}
      loading={preparing === source}
      onPress={() => choose(source)}
    />
  )

  return (
    <Dialog
      visible
      title={t('media.photo.title')}
      onClose={close}
      footer={
        chosen && (
          <Button icon="paper-plane" label={t('conversation.send')} loading={sending.isPending} onPress={send} />
        )
      }
    >
      {problem === 'denied' && <DeniedNotice device="camera" />}
      {problem === 'unreadable' && <Banner tone="danger" message={t('media.photo.unreadable')} />}
      {chosen ? (
        <>
          <View className="overflow-hidden rounded-2xl bg-sunken">
            <Image
              accessible
              aria-label={t('media.kind.photo')}
              source={{ uri: chosen.uri }}
              resizeMode="contain"
              style={{ width: '100%', height: 280 }}
            />
          </View>
          <TextField
            label={t('media.photo.caption')}
            value={caption}
            error={sending.isError ? sendingError : undefined}
            enterKeyHint="send"
            onChange={setCaption}
            onSubmitEditing={send}
          />
        </>
      ) : (
        <View className="gap-2">
          {sourceButton('library')}
          {isTouchScreen() && sourceButton('camera')}
        </View>
      )}
      <Text variant="small" tone="muted">
        {t('media.photo.privacy')}
      </Text>
    </Dialog>
  )
}
