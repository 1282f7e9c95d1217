import type { Learner } from '@tandem/domain/learners/contract'
import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { TagRow } from '@/components/Tag'

/** What a coordinator should know of reports before approving or advising a learner. */
export function ReportFlags({ learner: { id, openReports, resolvedReports, earlierReports } }: { learner: Learner }) {
  const { t } = useTranslation()
  const router = useRouter()
  const lines = [
    earlierReports > 0 && t('reportDesk.flags.earlier', { count: earlierReports }),
    openReports > 0 && `${t('reportDesk.flags.open', { count: openReports })} ${t('reportDesk.flags.unaware')}`,
  ]
  const showReports = () => router.navigate(`/coordinator/reports?learner=${id}`)
  if (resolvedReports > 0 && !lines.some(Boolean)) {
    return (
      <TagRow>
        <Button
          variant="ghost"
          icon="flag"
          label={t('reportDesk.flags.resolved', { count: resolvedReports })}
          onPress={showReports}
        />
      </TagRow>
    )
  }
  return (
    <Banner
      tone="warning"
      icon="flag"
      title={earlierReports > 0 ? t('reportDesk.flags.earlierTitle') : undefined}
      message={lines.filter(Boolean).join('\n')}
    >
      <TagRow>
        <Button variant="outline" label={t('reportDesk.flags.see')} onPress={showReports} />
      </TagRow>
    </Banner>
  )
}
