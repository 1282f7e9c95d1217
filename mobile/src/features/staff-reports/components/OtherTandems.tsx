import type { Report } from '@tandem/domain/reports/report'
import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { formatDate } from '@/i18n/format'

/** Who else the reported learner can write to. Only their own university sees these. */
export function OtherTandems({ report: { reported, otherTandems } }: { report: Report }) {
  const { t } = useTranslation()
  const router = useRouter()
  if (otherTandems.length === 0) return null
  const manage = (
    <Button
      small
      variant="ghost"
      label={t('staffReports.otherTandems.manage')}
      onPress={() => router.navigate('/coordinator/matching?tab=tandems')}
    />
  )
  return (
    <Card flush title={t('staffReports.otherTandems.title', { name: reported.displayName })} action={manage}>
      {otherTandems.map(({ id, partnerName, universityName: university, startedAt }) => (
        <ListRow
          key={id}
          icon="handshake"
          tone="neutral"
          title={partnerName}
          subtitle={t('staffReports.otherTandems.row', { university, date: formatDate(startedAt) })}
        />
      ))}
    </Card>
  )
}
