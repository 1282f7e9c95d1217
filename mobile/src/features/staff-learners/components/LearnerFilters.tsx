import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ChoiceChips } from '@/components/Chips'
import { LanguagePicker } from '@/components/LanguagePicker'
import { SearchField } from '@/components/TextField'
import { useRead } from '@/hooks/useApi'
import { views, type LearnersParams } from '../useLearnersParams'

export function LearnerFilters({ query }: { query: LearnersParams }) {
  const { t } = useTranslation()
  const counts = useRead('getLearnerCounts').data
  const { language, search } = query.filter
  // The counts are of the whole university, and would mislead beside a narrower list.
  const shownCounts = language || search ? undefined : counts
  const options = views.map((value) => {
    const view = t(`learners.view.${value}`)
    const count = value !== 'all' && shownCounts?.[value]
    return { value, label: count ? t('learners.viewWithCount', { view, count }) : view }
  })
  return (
    <View className="gap-2">
      <SearchField label={t('learners.search')} {...query.searchField} />
      <ChoiceChips hideLabel label={t('learners.show')} options={options} value={query.view} onChange={query.setView} />
      <LanguagePicker
        hideLabel
        label={t('learners.learning')}
        value={language}
        onChange={query.setLanguage}
        onClear={() => query.setLanguage(undefined)}
      />
    </View>
  )
}
