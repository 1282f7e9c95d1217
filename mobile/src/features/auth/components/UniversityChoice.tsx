import type { University } from '@tandem/domain/accounts/account'
import { searchable, searchFor } from '@tandem/domain/common/search'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { EmptyState } from '@/components/EmptyState'
import { IconTile } from '@/components/Icon'
import { RadioCard } from '@/components/RadioCard'
import { Text } from '@/components/Text'
import { SearchField } from '@/components/TextField'
import { useChosenUniversity } from '../hooks'

const SEARCH_FROM = 6

export function UniversityChoice({ universities }: { universities: University[] }) {
  const { t } = useTranslation()
  const chosenId = useChosenUniversity(({ university }) => university?.id)
  const [search, setSearch] = useState('')
  const isFound = searchFor(search)
  const found = universities.filter(({ name, country }) => isFound(searchable(`${name} ${country}`)))

  if (universities.length === 0) {
    return <EmptyState icon="building-columns" title={t('auth.welcome.empty')} message={t('auth.welcome.emptyHint')} />
  }
  return (
    <>
      {universities.length >= SEARCH_FROM && (
        <SearchField label={t('auth.welcome.search')} value={search} onChange={setSearch} />
      )}
      {found.length === 0 && <Text tone="muted">{t('auth.welcome.noMatch')}</Text>}
      <View role="radiogroup" aria-label={t('auth.welcome.choose')} className="gap-2">
        {found.map((university) => (
          <RadioCard
            key={university.id}
            title={university.name}
            hint={university.country}
            leading={<IconTile name="building-columns" size={40} />}
            selected={university.id === chosenId}
            onPress={() => useChosenUniversity.setState({ university })}
          />
        ))}
      </View>
    </>
  )
}
