import { i18n } from '@/i18n'
import { languageName } from '@/i18n/format'
import type { ListSummary } from './hooks'

/** "French · 12 words · 3 mastered" */
export function describeList({ language, total, mastered }: ListSummary): string {
  const parts = [languageName(language), i18n.t('vocabulary.list.words', { count: total })]
  if (mastered > 0) parts.push(i18n.t('vocabulary.list.mastered', { count: mastered }))
  return parts.join(' · ')
}
