import type { Learner } from '@tandem/domain/learners/contract'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'

export function UnconfirmedAddress({ learner }: { learner: Learner }) {
  const { t } = useTranslation()
  if (!learner.emailUnconfirmed) return null
  return <Banner tone="warning" icon="envelope" title={t('account.staff.tag')} message={t('account.staff.hint')} />
}
