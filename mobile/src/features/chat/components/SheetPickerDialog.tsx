import type { MyTandem } from '@tandem/domain/tandems/contract'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { Dialog } from '@/components/Dialog'
import { EmptyState } from '@/components/EmptyState'
import { ListRow } from '@/components/ListRow'
import { PagedList } from '@/components/PagedList'
import { SegmentedTabs } from '@/components/SegmentedTabs'
import { cardIcons } from '@/features/cards/describe'
import { SheetPreview } from '@/features/cards/SheetPreview'
import { describeSheet } from '@/features/sheets/components/SheetText'
import { useSendSheet } from '@/features/sheets/hooks'
import { usePagedRead } from '@/hooks/useApi'
import { languageName } from '@/i18n/format'
import { showError } from '@/stores/toast'

/** The sheets in the tandem's two languages. One is read first, and then sent. */
export function SheetPickerDialog({ tandem, onClose }: { tandem: MyTandem; onClose: () => void }) {
  const { t } = useTranslation()
  const sendSheet = useSendSheet()
  const [language, setLanguage] = useState(tandem.learning)
  const [sheetId, setSheetId] = useState<string>()

  return (
    <Dialog visible scroll={false} title={t('messages.sheet.choose')} onClose={onClose}>
      <View className="px-5 pb-3 pt-1">
        <SegmentedTabs
          label={t('sheets.fields.language')}
          options={[tandem.learning, tandem.teaching].map((value) => ({ value, label: languageName(value) }))}
          value={language}
          onChange={setLanguage}
        />
      </View>
      <PagedList
        layout="rows"
        query={usePagedRead('listSheets', { language })}
        empty={
          <EmptyState
            icon={cardIcons.sheet}
            title={t('messages.sheet.none', { language })}
            message={t('sheets.empty.all.message')}
          />
        }
        renderItem={(sheet) => (
          <ListRow
            icon={cardIcons.sheet}
            tone="accent"
            title={sheet.title}
            subtitle={describeSheet(sheet)}
            onPress={() => setSheetId(sheet.id)}
          />
        )}
      />
      {!!sheetId && (
        <SheetPreview
          sheetId={sheetId}
          onClose={() => setSheetId(undefined)}
          footer={
            <Button
              icon="paper-plane"
              label={t('messages.sheet.sendTo', { name: tandem.partner.displayName })}
              onPress={() => sendSheet(tandem.id, sheetId).then(onClose, showError)}
            />
          }
        />
      )}
    </Dialog>
  )
}
