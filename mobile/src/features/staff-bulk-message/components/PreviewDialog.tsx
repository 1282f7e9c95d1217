import type { BulkPreview } from '@tandem/domain/support/bulk-contract'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Button, IconButton } from '@/components/Button'
import { Dialog } from '@/components/Dialog'
import { Text, UserText } from '@/components/Text'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useSystemBack } from '@/hooks/useSystemBack'
import { confirmDiscard } from '@/stores/confirm'
import { LeftOutNames } from './LeftOutNames'

interface PreviewDialogProps {
  preview: BulkPreview
  /** By learner id. */
  names: Map<string, string>
  isSending: boolean
  failure: string | undefined
  onEdit: () => void
  onSend: () => void
  onClose: () => void
}

function TextsOneByOne({ texts, names }: Pick<BulkPreview, 'texts'> & Pick<PreviewDialogProps, 'names'>) {
  const { t } = useTranslation()
  const [index, setIndex] = useState(0)
  const total = texts.length
  const step = (by: number) => setIndex((now) => (now + by + total) % total)
  const { learnerId, body } = texts[index]!
  const heading = t('bulkMessage.textOf', { name: names.get(learnerId)! })
  useAnnouncement(`${heading} ${body}`)
  return (
    <View className="gap-1">
      <View className="min-h-11 flex-row items-center">
        <Text variant="strong" className="flex-1 text-left">
          {heading}
        </Text>
        {total > 1 && (
          <>
            <IconButton
              repeats
              variant="ghost"
              icon="chevron-left"
              label={t('bulkMessage.previous')}
              onPress={() => step(-1)}
            />
            <Text variant="small" tone="muted">
              {t('bulkMessage.position', { position: index + 1, total })}
            </Text>
            <IconButton
              repeats
              variant="ghost"
              icon="chevron-right"
              label={t('bulkMessage.next')}
              onPress={() => step(1)}
            />
          </>
        )}
      </View>
      <View className="min-h-32 rounded-lg bg-sunken p-3">
        <UserText>{body}</UserText>
      </View>
    </View>
  )
}

export function PreviewDialog({ preview, names, isSending, failure, onEdit, onSend, onClose }: PreviewDialogProps) {
  const { t } = useTranslation()
  const { texts, leftOut } = preview
  const leave = async () => !isSending && (await confirmDiscard()) && onClose()
  useSystemBack(leave)
  return (
    <Dialog
      visible
      title={t('common.richText.preview')}
      onClose={leave}
      footer={
        <>
          <Banner tone="danger" message={failure && t('bulkMessage.interrupted', { reason: failure })} />
          <View className="flex-row flex-wrap justify-end gap-2">
            {/* After a failure some may have this text, so the rest get the same one. */}
            <Button variant="outline" label={t('common.edit')} disabled={isSending || !!failure} onPress={onEdit} />
            {texts.length > 0 && (
              <Button
                icon="paper-plane"
                label={t('bulkMessage.send', { count: texts.length })}
                loading={isSending}
                onPress={onSend}
              />
            )}
          </View>
        </>
      }
    >
      <LeftOutNames leftOut={leftOut} names={names} />
      {texts.length > 0 ? <TextsOneByOne texts={texts} names={names} /> : <Text>{t('bulkMessage.nobodyLeft')}</Text>}
    </Dialog>
  )
}
