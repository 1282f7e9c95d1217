import type { VocabEntry } from '@tandem/domain/notebook/items'
import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { MissingItem } from '@/features/notebook/components/MissingItem'
import { ListDialog } from './components/ListDialog'
import { WordDialog } from './components/WordDialog'
import { WordList } from './components/WordList'
import { useListsByUse, type ListSummary } from './lists'

/** The dialogs are outside the list, so that typed text survives if another device deletes the list. */
export function WordListScreen() {
  const { listId } = useLocalSearchParams<{ listId: string }>()
  const { t } = useTranslation()
  const list = useListsByUse().find(({ id }) => id === listId)
  const [edited, setEdited] = useState<ListSummary | VocabEntry>()
  const [adding, setAdding] = useState(false)
  const close = () => setEdited(undefined)

  return (
    <>
      {list ? (
        <WordList list={list} onEdit={setEdited} onAdd={() => setAdding(true)} />
      ) : (
        <MissingItem title={t('vocabulary.title')} back="/vocabulary" />
      )}
      {adding && <WordDialog listId={listId} onClose={() => setAdding(false)} />}
      {edited?.kind === 'word' && <WordDialog listId={listId} word={edited} onClose={close} />}
      {edited?.kind === 'list' && <ListDialog list={edited} onClose={close} />}
    </>
  )
}
