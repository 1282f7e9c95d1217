import { earlierConductFlagOf, type Learner } from '@tandem/domain/learners/contract'
import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { TagRow } from '@/components/Tag'

/** What a coordinator should know of reports and earlier accounts before approving or advising a learner. */
export function ReportFlags({ learner }: { learner: Learner }) {
  const { id, openReports, resolvedReports, earlierReports, suspendedBefore, blockedBefore } = learner
  const trouble = earlierConductFlagOf(learner)
  const { t } = useTranslation()
  const router = useRouter()
  const lines = [
    suspendedBefore && t('staffReports.flags.suspended'),
    blockedBefore && t('staffReports.flags.blocked'),
    earlierReports > 0 && t('staffReports.flags.earlier', { count: earlierReports }),
    openReports > 0 && `${t('staffReports.flags.open', { count: openReports })} ${t('staffReports.flags.unaware')}`,
  ]
  const showReports = () => router.navigate(`/coordinator/reports?learner=${id}`)
  if (resolvedReports > 0 && !lines.some(Boolean)) {
    return (
      <TagRow>
        <Button
          variant="ghost"
          icon="flag"
          label={t('staffReports.flags.resolved', { count: resolvedReports })}
          onPress={showReports}
        />
      </TagRow>
    )
  }
  return (
    <Banner
      tone="warning"
      icon="flag"
      title={trouble && t(`staffReports.flags.title.${trouble}`)}
      message={lines.filter(Boolean).join('\n')}
    >
      {openReports + resolvedReports + earlierReports > 0 && (
        <TagRow>
          <Button variant="outline" label={t('staffReports.flags.see')} onPress={showReports} />
        </TagRow>
      )}
    </Banner>
  )
}
