import type { OwnContext } from '@tandem/domain/support/context'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'

/** Harassment goes to Report, which keeps the evidence and reaches the other university too. */
export function ReportPointer({ context }: { context: OwnContext | undefined }) {
  const { t } = useTranslation()
  const canReport = context?.status === 'active' && context.tandems.length + context.earlierTandems.length > 0
  return (
    <Banner
      tone="warning"
      icon="flag"
      title={t('support.harassment.title')}
      message={t(canReport ? 'support.harassment.withTandem' : 'support.harassment.withoutTandem')}
    />
  )
}
