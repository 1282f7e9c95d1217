import type { VocabEntry } from '@tandem/domain/notebook/items'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button, IconButton } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { PagedList } from '@/components/PagedList'
import { Screen } from '@/components/Screen'
import { SearchField } from '@/components/TextField'
import { useNotebookQuery } from '@/features/notebook/hooks'
import { useSyncNotices } from '@/features/notebook/syncNotices'
import { describeList, useWordsIn, type ListSummary } from '../lists'
import { WordCard } from './WordCard'

const SEARCHABLE_FROM = 8

interface WordListProps {
  list: ListSummary
  onEdit: (item: ListSummary | VocabEntry) => void
  onAdd: () => void
}

export function WordList({ list, onEdit, onAdd }: WordListProps) {
  const { t } = useTranslation()
  const [search, setSearch] = useState('')
  const words = useNotebookQuery(useWordsIn(list.id, search))
  const notices = useSyncNotices('vocabulary', words.items)
  const isSearchable = list.total >= SEARCHABLE_FROM || search !== ''
  const absence = search ? 'noMatch' : 'empty'
  const header = (
    <View className="gap-3">
      {notices}
      {isSearchable && <SearchField label={t('vocabulary.list.search')} value={search} onChange={setSearch} />}
    </View>
  )

  return (
    <Screen
      title={list.name}
      subtitle={describeList(list)}
      back="/vocabulary"
      scroll={false}
      actions={<IconButton icon="pen" label={t('vocabulary.list.edit')} onPress={() => onEdit(list)} />}
      footer={<Button icon="plus" label={t('vocabulary.word.add')} onPress={onAdd} />}
    >
      <PagedList
        query={words}
        header={isSearchable || notices ? header : undefined}
        empty={
          <EmptyState
            icon={search ? 'magnifying-glass' : 'spell-check'}
            title={t(`vocabulary.list.${absence}.title`)}
            message={t(`vocabulary.list.${absence}.message`)}
          />
        }
        renderItem={(word) => <WordCard word={word} language={list.language} onOpen={onEdit} />}
      />
    </Screen>
  )
}
