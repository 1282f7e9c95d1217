import type { Party } from '@tandem/domain/reports/report'
import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Tag, TagRow } from '@/components/Tag'
import { Text } from '@/components/Text'
import { statusTones } from '@/features/staff-learners/describe'
import { statusName } from '@/i18n/format'

interface PartyCardProps {
  side: 'reporter' | 'reported'
  party: Party
  onWrite: () => void
}

export function PartyCard({ side, party: { displayName: name, universityName, own }, onWrite }: PartyCardProps) {
  const { t } = useTranslation()
  const router = useRouter()
  const account = own?.account
  return (
    <Card className="grow basis-[260px]">
      <View className="gap-0.5">
        <Text variant="label" tone={side === 'reported' ? 'danger' : 'muted'}>
          {t(`staffReports.party.${side}`)}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="heading" className="shrink">
            {name}
          </Text>
          {account && account.status !== 'active' && (
            <Tag label={statusName(account.status)} tone={statusTones[account.status]} />
          )}
        </View>
        <Text variant="small" tone="muted" selectable>
          {own?.email ?? universityName}
        </Text>
      </View>
      {account ? (
        <TagRow>
          <Button
            variant="outline"
            icon="paper-plane"
            label={t('staffReports.party.write')}
            aria-label={t('staffReports.party.writeTo', { name })}
            onPress={onWrite}
          />
          <Button
            variant="ghost"
            label={t('staffReports.party.thread')}
            aria-label={t('staffReports.party.threadOf', { name })}
            onPress={() => router.navigate(`/coordinator/support?learner=${account.id}`)}
          />
        </TagRow>
      ) : (
        <Text variant="small" tone="muted">
          {t(own ? 'staffReports.party.deleted' : 'staffReports.party.elsewhere')}
        </Text>
      )}
    </Card>
  )
}
