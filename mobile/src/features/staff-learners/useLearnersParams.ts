import { Language } from '@tandem/domain/common/languages'
import { Id } from '@tandem/domain/common/values'
import type { LearnerFilter } from '@tandem/domain/learners/contract'
import { useLocalSearchParams, useRouter } from 'expo-router'
import { z } from 'zod'
import { useSearch } from '@/hooks/useSearch'

export const views = ['all', 'pending', 'unmatched', 'active', 'suspended', 'rejected'] as const
type LearnerView = (typeof views)[number]

export type Filter = Omit<LearnerFilter, 'cursor' | 'limit'>

// What is mistyped in a URL counts as not given.
const UrlParams = z.object({
  status: z.enum(views).catch('all'),
  language: Language.optional().catch(undefined),
  learner: Id.optional().catch(undefined),
})

function filterOf(view: LearnerView): Filter {
  if (view === 'all') return {}
  return view === 'unmatched' ? { unmatched: true } : { status: view }
}

/** Which learners are listed and which is open. All but the search is in the URL, so that it can be linked to. */
export function useLearnersParams() {
  const router = useRouter()
  const { status: view, language, learner: openId } = UrlParams.parse(useLocalSearchParams())
  const { search, field: searchField, clear: clearSearch } = useSearch()
  const filter: Filter = { ...filterOf(view), language, search: search || undefined }

  return {
    view,
    filter,
    searchField,
    openId,
    setView: (chosen: LearnerView) => router.setParams({ status: chosen === 'all' ? undefined : chosen }),
    setLanguage: (chosen?: string) => router.setParams({ language: chosen }),
    open: (learner?: string) => router.setParams({ learner }),
    showEveryone() {
      clearSearch()
      router.setParams({ status: undefined, language: undefined })
    },
  }
}
export type LearnersParams = ReturnType<typeof useLearnersParams>
