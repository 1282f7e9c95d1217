import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { useAccount } from '@/hooks/useSession'
import { formatDomains } from '@/i18n/format'
import type { LearnersParams } from '../useLearnersParams'

export function NoLearners({ query: { view, filter, showEveryone } }: { query: LearnersParams }) {
  const { t } = useTranslation()
  const { university } = useAccount()
  const narrowed = !!(filter.search || filter.language)
  if (view === 'all' && !narrowed) {
    const domains = formatDomains(university.emailDomains)
    return (
      <EmptyState
        icon="user-plus"
        title={t('learners.empty.title')}
        message={t('learners.empty.message', { domains })}
      />
    )
  }
  const look =
    !narrowed && (view === 'pending' || view === 'unmatched')
      ? ({ icon: 'circle-check', tone: 'primary', title: t(`learners.empty.${view}`) } as const)
      : ({ icon: 'magnifying-glass', title: t('learners.empty.filtered') } as const)
  return (
    <EmptyState {...look}>
      <Button variant="outline" label={t('learners.empty.showAll')} onPress={showEveryone} />
    </EmptyState>
  )
}
