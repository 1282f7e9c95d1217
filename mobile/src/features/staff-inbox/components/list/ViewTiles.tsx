import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Tappable } from '@/components/Tappable'
import { Text } from '@/components/Text'
import { inboxViews, type InboxView } from '../../hooks/useInboxParams'
import { useNeedsAttention, useSupportFigures } from '../../hooks/useSupportFigures'

const asksForWork: InboxView[] = ['waiting', 'attention', 'follow_up']

/** Needs attention is worked out a page at a time, so beyond what is loaded its count reads "20+". */
function useCounts(): Partial<Record<InboxView, number | string>> {
  const counts = useSupportFigures().data?.counts
  const { data, items, hasNextPage } = useNeedsAttention()
  return { ...counts, attention: data && (hasNextPage ? `${items.length}+` : items.length) }
}

/** The filters, which with their counts are also the day's summary. */
export function ViewTiles({ value, onChange }: { value: InboxView | undefined; onChange: (view: InboxView) => void }) {
  const { t } = useTranslation()
  const counts = useCounts()
  return (
    <View role="tablist" aria-label={t('inbox.show')} className="flex-row flex-wrap gap-1">
      {inboxViews.map((view) => {
        const selected = view === value
        const label = t(`inbox.views.${view}`)
        const count = counts[view]
        const isPressing = Boolean(count) && asksForWork.includes(view)
        return (
          <Tappable
            key={view}
            role="tab"
            aria-selected={selected}
            aria-label={count === undefined ? label : `${label}, ${count}`}
            onPress={() => onChange(view)}
            className={`min-h-11 grow basis-[30%] items-center justify-center rounded-lg py-1 ${selected ? 'bg-info' : 'bg-page web:hover:bg-sunken'}`}
          >
            <Text variant="strong" tone={selected ? 'onSolid' : isPressing ? 'warning' : 'muted'}>
              {count ?? '–'}
            </Text>
            <Text variant="caption" tone={selected ? 'onSolid' : 'muted'} className="text-center">
              {label}
            </Text>
          </Tappable>
        )
      })}
    </View>
  )
}
