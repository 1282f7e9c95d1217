import type { ActivitySheet } from '@tandem/domain/sheets/sheet'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { DetailHeader } from '@/components/ListDetail'
import { Tag } from '@/components/Tag'
import { isGone, SheetQueryState } from '@/features/sheets/components/SheetQueryState'
import { SheetText, statusLooks } from '@/features/sheets/components/SheetText'
import { useRead } from '@/hooks/useApi'
import { VerdictButtons } from './VerdictButtons'

/** The text stays as it was opened until the coordinator asks for the new one, so nothing changes under their eyes. */
function Review({ latest, onDecided }: { latest: ActivitySheet; onDecided: () => void }) {
  const { t } = useTranslation()
  const [read, setRead] = useState(latest)
  const hasChanged = read.revision !== latest.revision
  return (
    <>
      <ScrollView key={read.revision} tabIndex={0}>
        <View className="w-full max-w-[760px] gap-3 p-4">
          <Banner tone="warning" title={t('staffSheets.reason')} message={latest.reason ?? undefined} />
          <Card>
            <SheetText sheet={read} />
          </Card>
        </View>
      </ScrollView>
      <View className="border-t border-line bg-surface px-4 py-3">
        {hasChanged ? (
          <Banner tone="warning" message={t('staffSheets.changed')}>
            <View className="items-start">
              <Button variant="outline" label={t('staffSheets.readAgain')} onPress={() => setRead(latest)} />
            </View>
          </Banner>
        ) : null}
        <VerdictButtons sheet={{ ...read, status: latest.status }} hidden={hasChanged} onDecided={onDecided} />
      </View>
    </>
  )
}

export function ReviewPane({ sheetId, onClose }: { sheetId: string; onClose: () => void }) {
  const { t } = useTranslation()
  const query = useRead('getSheet', { sheetId })
  const sheet = isGone(query) ? undefined : query.data
  return (
    <>
      <DetailHeader
        title={t('sheets.one')}
        onClose={onClose}
        actions={sheet && <Tag label={t(`staffSheets.status.${sheet.status}`)} {...statusLooks[sheet.status]} />}
      />
      {sheet ? (
        // A cached copy from an earlier visit is replaced by the one being fetched.
        <Review key={String(query.isFetchedAfterMount)} latest={sheet} onDecided={onClose} />
      ) : (
        <View className="p-4">
          <SheetQueryState query={query}>{() => null}</SheetQueryState>
        </View>
      )}
    </>
  )
}
