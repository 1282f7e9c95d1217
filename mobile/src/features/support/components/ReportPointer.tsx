import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'

export function ReportPointer() {
  const { t } = useTranslation()
  return (
    <Banner
      tone="warning"
      icon="flag"
      title={t('support.harassment.title')}
      message={t('support.harassment.message')}
    />
  )
}
