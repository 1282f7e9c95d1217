import { searchable, searchFor } from '@tandem/domain/common/search'
import type { VocabEntry, VocabList } from '@tandem/domain/notebook/items'
import { useMemo } from 'react'
import { useNotebookState } from '@/features/notebook/hooks'
import { i18n } from '@/i18n'
import { languageName } from '@/i18n/format'

export interface ListSummary extends VocabList {
  total: number
  mastered: number
  /** When it was made, or last given a word. */
  usedAt: string
}

/** The list that was used last comes first. */
export function useListsByUse(): ListSummary[] {
  const { lists, words } = useNotebookState(({ lists, words }) => ({ lists, words }))
  return useMemo(() => {
    const summaries = new Map(
      lists.map((list) => [list.id, { ...list, total: 0, mastered: 0, usedAt: list.createdAt }]),
    )
    for (const { listId, mastered, createdAt } of words) {
      const summary = summaries.get(listId)!
      summary.total += 1
      summary.mastered += Number(mastered)
      if (createdAt > summary.usedAt) summary.usedAt = createdAt
    }
    return [...summaries.values()].sort((a, b) => Date.parse(b.usedAt) - Date.parse(a.usedAt))
  }, [lists, words])
}

/** A list's words that hold the search in their term or translation. */
export function useWordsIn(listId: string, search: string): VocabEntry[] {
  const words = useNotebookState((state) => state.words.filter((word) => word.listId === listId))
  const isSearching = search !== ''
  // Case and accents are folded once, not at each keystroke.
  const texts = useMemo(
    () => (isSearching ? words.map(({ term, translation }) => searchable(`${term} ${translation}`)) : undefined),
    [words, isSearching],
  )
  return useMemo(() => {
    const isFound = searchFor(search)
    return texts ? words.filter((_, index) => isFound(texts[index]!)) : words
  }, [words, texts, search])
}

/** "French · 12 words · 3 mastered" */
export function describeList({ language, total, mastered }: ListSummary): string {
  const parts = [languageName(language), i18n.t('vocabulary.list.words', { count: total })]
  if (mastered > 0) parts.push(i18n.t('vocabulary.list.mastered', { count: mastered }))
  return parts.join(' · ')
}
