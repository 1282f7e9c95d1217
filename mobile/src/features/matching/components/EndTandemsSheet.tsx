import { tandemRoutes } from '@tandem/domain/tandems/contract'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Sheet } from '@/components/Sheet'
import { Text } from '@/components/Text'
import { FormTextField } from '@/components/TextField'
import { useWrite } from '@/hooks/useApi'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { confirmDiscard } from '@/stores/confirm'
import { showToast } from '@/stores/toast'
import { namesOf } from '../describe'

interface EndTandemsSheetProps {
  tandems: { id: string; learners: { displayName: string }[] }[]
  onClose: () => void
}

export function EndTandemsSheet({ tandems, onClose }: EndTandemsSheetProps) {
  const { t } = useTranslation()
  const count = tandems.length
  const form = useSchemaForm(tandemRoutes.endTandems.input, { tandemIds: tandems.map(({ id }) => id), note: '' })
  const end = useWrite('endTandems', {
    onError: form.showRefusal,
    onSuccess() {
      showToast(t('matching.tandems.ended', { count }))
      onClose()
    },
  })
  const leave = async () => (!form.getValues('note')?.trim() || (await confirmDiscard())) && onClose()

  return (
    <Sheet
      visible
      title={t('matching.tandems.endTitle', { count, names: namesOf(tandems[0]!.learners) })}
      onClose={leave}
      footer={
        <Button
          tone="danger"
          label={t('matching.tandems.endConfirm', { count })}
          loading={end.isPending}
          onPress={form.handleSubmit((input) => end.mutate(input))}
        />
      }
    >
      <Text tone="muted">{t('matching.tandems.endMessage')}</Text>
      <FormTextField
        multiline
        control={form.control}
        name="note"
        label={t('matching.tandems.note')}
        hint={t('matching.tandems.noteHint')}
      />
      <Banner tone="danger" message={form.formError} />
    </Sheet>
  )
}
