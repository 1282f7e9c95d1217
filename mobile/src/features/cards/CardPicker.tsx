import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { Button, IconButton } from '@/components/Button'
import { Dialog } from '@/components/Dialog'
import { EmptyState } from '@/components/EmptyState'
import { ListRow } from '@/components/ListRow'
import { QueryState } from '@/components/QueryState'
import { SegmentedTabs } from '@/components/SegmentedTabs'
import { Tag, TagRow } from '@/components/Tag'
import { SearchField } from '@/components/TextField'
import { describeSheet } from '@/features/sheets/components/SheetText'
import { useRead } from '@/hooks/useApi'
import { useSearch } from '@/hooks/useSearch'
import { cardIcons, describeEvent, reasonsForEvent, reasonsForSheet, type FitReason } from './describe'
import { SheetPreview } from './SheetPreview'
import type { CardRef } from './useCardDraft'

const kinds = ['sheet', 'event'] as const

interface Choice extends CardRef {
  detail: string
  reasons: FitReason[]
}

function ChoiceRow({ choice, onPress, children }: { choice: Choice; onPress: () => void; children: ReactNode }) {
  return (
    <View className="flex-row items-center border-t border-line pl-1 pr-2">
      <View className="flex-1">
        <ListRow
          icon={cardIcons[choice.kind]}
          tone="accent"
          title={choice.title}
          subtitle={choice.detail}
          onPress={onPress}
        >
          <TagRow>
            {choice.reasons.map((reason) => (
              <Tag key={reason.label} {...reason} />
            ))}
          </TagRow>
        </ListRow>
      </View>
      {children}
    </View>
  )
}

interface CardPickerProps {
  learner: { id: string; displayName: string }
  isActive: boolean
  onPick: (card: CardRef) => void
  onClose: () => void
}

/** Best fit first, each with its reasons. One tap attaches. */
export function CardPicker({ learner, isActive, onPick, onClose }: CardPickerProps) {
  const { t } = useTranslation()
  const [shown, setShown] = useState<CardRef['kind']>('sheet')
  const [reading, setReading] = useState<CardRef>()
  const { search, field } = useSearch()
  const query = useRead('suggestAttachments', { learnerId: learner.id, search }, { keepPrevious: true })
  const pick = ({ kind, id, title }: CardRef) => onPick({ kind, id, title })
  const { sheets = [], events = [] } = query.data ?? {}
  const choices: Choice[] =
    shown === 'sheet'
      ? sheets.map((sheet) => ({
          ...sheet,
          kind: shown,
          detail: describeSheet(sheet),
          reasons: reasonsForSheet(sheet),
        }))
      : events.map((event) => ({
          ...event,
          kind: shown,
          detail: describeEvent(event),
          reasons: reasonsForEvent(event),
        }))
  const emptiness = !isActive ? 'inactive' : search ? 'search' : shown

  return (
    <Dialog visible scroll={false} title={t('cards.titleFor', { name: learner.displayName })} onClose={onClose}>
      <View className="gap-2 px-5 pb-3 pt-1">
        <SegmentedTabs
          label={t('cards.kinds')}
          options={kinds.map((value) => ({ value, label: t(`cards.tabs.${value}`) }))}
          value={shown}
          onChange={setShown}
        />
        <SearchField label={t('cards.search')} {...field} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled">
        {choices.map((choice) => (
          <ChoiceRow key={choice.id} choice={choice} onPress={() => pick(choice)}>
            {shown === 'sheet' && (
              <IconButton
                variant="ghost"
                icon="eye"
                label={t('cards.preview', { title: choice.title })}
                onPress={() => setReading(choice)}
              />
            )}
          </ChoiceRow>
        ))}
        {choices.length === 0 && (
          <View className="px-5">
            <QueryState query={query}>
              {() => (
                <EmptyState
                  icon={cardIcons[shown]}
                  title={t('cards.empty.title')}
                  message={t(`cards.empty.${emptiness}`)}
                />
              )}
            </QueryState>
          </View>
        )}
      </ScrollView>
      {reading && (
        <SheetPreview
          sheetId={reading.id}
          onClose={() => setReading(undefined)}
          footer={<Button icon="paperclip" label={t('cards.attachThis')} onPress={() => pick(reading)} />}
        />
      )}
    </Dialog>
  )
}
