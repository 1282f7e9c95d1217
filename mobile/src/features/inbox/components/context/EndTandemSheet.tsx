import type { TandemContext } from '@tandem/domain/support/context'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Sheet } from '@/components/Sheet'
import { Text } from '@/components/Text'
import { TextField } from '@/components/TextField'
import { useWrite } from '@/hooks/useApi'
import { confirmDiscard } from '@/stores/confirm'
import { showToast } from '@/stores/toast'

export function EndTandemSheet({ tandem, onClose }: { tandem: TandemContext; onClose: () => void }) {
  const { t } = useTranslation()
  const [note, setNote] = useState('')
  const end = useWrite('endTandems', {
    onSuccess() {
      onClose()
      showToast(t('inbox.context.ended'))
    },
  })
  return (
    <Sheet
      visible
      title={t('inbox.context.endTitle', { name: tandem.partner.displayName })}
      onClose={async () => (!note.trim() || (await confirmDiscard())) && onClose()}
      footer={
        <Button
          tone="danger"
          label={t('inbox.context.end')}
          loading={end.isPending}
          onPress={() => end.mutate({ tandemIds: [tandem.id], note })}
        />
      }
    >
      <Text tone="muted">{t('inbox.context.endHint')}</Text>
      <TextField label={t('inbox.context.endNote')} multiline value={note} onChangeText={setNote} />
    </Sheet>
  )
}
