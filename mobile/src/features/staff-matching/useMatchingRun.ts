import { useRead, useWrite } from '@/hooks/useApi'

const POLL_MS = 500

/** The university's latest run, followed closely while it is under way. */
export function useMatchingRun() {
  const { data } = useRead('getLatestRun')
  const isUnderWay = !!data?.run && !data.run.finishedAt
  useRead('getLatestRun', {}, { refetchInterval: isUnderWay && POLL_MS })
  const starting = useWrite('startMatchingRun')
  const isStartedUnseen = starting.isSuccess && (data?.run?.startedAt ?? '') < starting.data.startedAt
  return {
    /** Undefined until it has loaded. */
    run: isStartedUnseen ? starting.data : data?.run,
    isBusy: isUnderWay || starting.isPending || isStartedUnseen,
    start: () => starting.mutate({}),
    startWithFluent: () => starting.mutate({ withFluent: true }),
  }
}
