import { Language } from '@tandem/domain/common/languages'
import { Id } from '@tandem/domain/common/values'
import { useLocalSearchParams, useRouter } from 'expo-router'
import { z } from 'zod'

export const tabs = ['proposals', 'unmatched', 'tandems', 'languages'] as const
export type Tab = (typeof tabs)[number]

export interface SeatRef {
  learnerId: string
  language: string
}

// What is mistyped in a URL counts as not given.
const UrlParams = z.object({
  tab: z.enum(tabs).catch('proposals'),
  proposal: Id.optional().catch(undefined),
  pair: Id.optional().catch(undefined),
  language: Language.optional().catch(undefined),
})

const nothingOpen = { proposal: undefined, pair: undefined, language: undefined }

/** The tab, and the proposal or seat that is open. They are in the URL, so that other screens can link to them. */
export function useMatchingParams() {
  const router = useRouter()
  const { tab, proposal, pair, language } = UrlParams.parse(useLocalSearchParams())
  const seat = pair && language ? { learnerId: pair, language } : undefined
  return {
    tab: seat ? 'unmatched' : tab,
    proposalId: proposal,
    seat,
    showTab: (chosen: Tab) => router.setParams({ ...nothingOpen, tab: chosen }),
    openProposal: (id?: string) => router.setParams({ proposal: id }),
    openSeat: (chosen?: SeatRef) =>
      router.setParams({ ...nothingOpen, tab: 'unmatched', pair: chosen?.learnerId, language: chosen?.language }),
  }
}
