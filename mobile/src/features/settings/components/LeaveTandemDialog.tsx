import { type MyTandem, tandemRoutes } from '@tandem/domain/tandems/contract'
import { useTranslation } from 'react-i18next'
import { ReasonDialog } from '@/components/ReasonDialog'
import { useWrite } from '@/hooks/useApi'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { showToast } from '@/stores/toast'

export function LeaveTandemDialog({ tandem, onClose }: { tandem: MyTandem; onClose: () => void }) {
  const { t } = useTranslation()
  const form = useSchemaForm(tandemRoutes.leaveTandem.input, { tandemId: tandem.id, note: '' })
  const leave = useWrite('leaveTandem', {
    onError: form.showRefusal,
    onSuccess() {
      showToast(t('settings.tandems.ended'))
      onClose()
    },
  })

  return (
    <ReasonDialog
      form={form}
      title={t('settings.tandems.endTitle', { name: tandem.partner.displayName })}
      message={t('settings.tandems.endMessage')}
      field={{ name: 'note', label: t('settings.tandems.note'), hint: t('settings.tandems.noteHint'), optional: true }}
      submitLabel={t('settings.tandems.end')}
      submitting={leave.isPending}
      onSubmit={leave.mutate}
      onClose={onClose}
    />
  )
}
