import type { MyReport } from '@tandem/domain/reports/report'
import { useRouter } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Card, HeroCard } from '@/components/Card'
import { Screen } from '@/components/Screen'
import { Heading, Text } from '@/components/Text'
import { useGoBack } from '@/hooks/useGoBack'
import { BlockButton } from './BlockButton'

export function ReportSent({ report }: { report: MyReport }) {
  const { t } = useTranslation()
  const router = useRouter()
  const goBack = useGoBack()
  const [block, setBlock] = useState(report.block)
  const name = report.partnerName
  return (
    <Screen
      back
      title={t('reports.action')}
      footer={
        <>
          <Button label={t('common.done')} onPress={goBack} />
          <Button small variant="ghost" label={t('reports.sent.follow')} onPress={() => router.replace('/reports')} />
        </>
      }
    >
      <HeroCard>
        <View role="alert" className="gap-1">
          <Heading variant="title" tone="onSolid">
            {t('reports.sent.title')}
          </Heading>
          <Text tone="onSolid">{`${t(`reports.statusHints.${report.status}`)} ${t('reports.sent.next')}`}</Text>
        </View>
      </HeroCard>
      {block === 'made' && <Banner tone="primary" message={t('reports.block.made', { name })} />}
      {block === 'possible' && (
        <Card title={t('reports.block.offer', { name })}>
          <Text tone="muted">{t('reports.block.effect')}</Text>
          <BlockButton tandemId={report.tandemId} name={name} onBlocked={() => setBlock('made')} />
        </Card>
      )}
    </Screen>
  )
}
