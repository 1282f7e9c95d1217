import { Id } from '@tandem/domain/common/values'
import { useLocalSearchParams, useRouter } from 'expo-router'
import { z } from 'zod'
import { useRead, useWrite } from '@/hooks/useApi'
import { i18n } from '@/i18n'
import { showToast } from '@/stores/toast'

export const useOpenReportCount = () => useRead('getReportCounts').data?.open

export const views = ['open', 'resolved'] as const

// What is mistyped in a URL counts as not given.
const UrlParams = z.object({
  view: z.enum(views).catch('open'),
  learner: Id.optional().catch(undefined),
  report: Id.optional().catch(undefined),
})

/** Which reports are listed and which is open. It is all in the URL, so that a notification can link to it. */
export function useReportsParams() {
  const router = useRouter()
  const { view, learner: learnerId, report: openId } = UrlParams.parse(useLocalSearchParams())
  return {
    view,
    learnerId,
    openId,
    show: (chosen: (typeof views)[number]) => router.setParams({ view: chosen, learner: undefined }),
    open: (report?: string) => router.setParams({ report }),
  }
}
export type ReportsParams = ReturnType<typeof useReportsParams>

export function useTakeStep({ onDone, onError }: { onDone?: () => void; onError?: (error: Error) => unknown } = {}) {
  return useWrite('takeReportStep', {
    onError,
    onSuccess(_, { action }) {
      onDone?.()
      showToast(i18n.t(`staffReports.actions.${action}.done`))
    },
  })
}
