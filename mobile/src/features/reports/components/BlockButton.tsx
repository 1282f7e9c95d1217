import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { useWrite } from '@/hooks/useApi'
import { confirm } from '@/stores/confirm'

interface BlockButtonProps {
  tandemId: string
  name: string
  variant?: 'solid' | 'outline' | 'ghost'
  onBlocked?: () => void
}

export function BlockButton({ tandemId, name, variant = 'solid', onBlocked }: BlockButtonProps) {
  const { t } = useTranslation()
  const block = useWrite('blockPartner', { onSuccess: onBlocked })

  async function ask() {
    const title = t('reports.block.title', { name })
    const message = `${t('reports.block.effect')} ${t('reports.block.final')}`
    const confirmLabel = t('reports.block.confirm')
    if (await confirm({ title, message, confirmLabel, destructive: true })) block.mutate({ tandemId })
  }

  return (
    <Button
      small={variant !== 'solid'}
      variant={variant}
      tone="danger"
      icon="ban"
      label={t('reports.block.action')}
      loading={block.isPending}
      onPress={ask}
    />
  )
}
