import type { Topic } from '@tandem/domain/api/declare'
import { useMutation, useQueryClient, type MutateOptions } from '@tanstack/react-query'
import { useNavigation } from 'expo-router'
import { useCallback, useEffect, useRef } from 'react'
import { reloadTopics } from '@/services/queries'
import { showError, showLateError } from '@/stores/toast'

const DOUBLE_TAP_MS = 700

export interface ActionOptions<Output, Input> {
  onSuccess?: (output: Output, input: Input) => unknown
  /** Shows the refusal in place of a toast, for as long as its author is on this screen. */
  onError?: (error: Error) => unknown
  /** For a write that the person did not ask for, whose failure would mean nothing to them. */
  quiet?: boolean
}

interface Attempt<Output> {
  input: string
  startedAt: number
  state: 'pending' | 'done' | 'failed'
  result: Promise<Output>
}

/** Shared by all actions, so that do, undo and do again is not taken for a double tap. */
let latestAttempt: Attempt<unknown> | undefined

function beginAttempt<Output>(input: string, result: Promise<Output>): Attempt<Output> {
  const attempt: Attempt<Output> = { input, result, startedAt: Date.now(), state: 'pending' }
  result.then(
    () => (attempt.state = 'done'),
    () => (attempt.state = 'failed'),
  )
  latestAttempt = attempt
  return attempt
}

const absorbsRepeat = (attempt: Attempt<unknown>) =>
  attempt.state === 'pending' ||
  (attempt.state === 'done' && attempt === latestAttempt && Date.now() - attempt.startedAt < DOUBLE_TAP_MS)

/** Gives a function that says whether this component is still there, on the screen in front. */
function useInViewCheck(): () => boolean {
  const navigation = useNavigation()
  const isMounted = useRef(false)
  useEffect(() => {
    isMounted.current = true
    return () => void (isMounted.current = false)
  }, [])
  return () => isMounted.current && navigation.isFocused()
}

/**
 * One or more writes that a person asks for. It acts once on a double tap, shows a refusal wherever the person is by
 * then, and reloads the reads of its topics. For a single route there is `useWrite`.
 */
export function useAction<Output, Input>(
  act: (input: Input) => Promise<Output>,
  topics: readonly Topic[],
  { onSuccess, onError = showError, quiet }: ActionOptions<Output, Input> = {},
) {
  const client = useQueryClient()
  const isInView = useInViewCheck()
  const mutation = useMutation<Output, Error, Input>({
    mutationFn: (input) => act(input),
    onSuccess: (output, input) => onSuccess?.(output, input),
    onError: (error) => quiet || (isInView() ? onError(error) : showLateError(error)),
    // Also after a refusal, which often means that the screen was out of date.
    onSettled: () => reloadTopics(client, topics),
  })

  type Callbacks = MutateOptions<Output, Error, Input>
  const start = mutation.mutateAsync
  const last = useRef<Attempt<Output>>(undefined)
  const mutateAsync = useCallback(
    (input: Input, callbacks?: Callbacks) => {
      const text = JSON.stringify(input)
      if (!last.current || last.current.input !== text || !absorbsRepeat(last.current))
        last.current = beginAttempt(text, start(input, callbacks))
      return last.current.result
    },
    [start],
  )
  const mutate = useCallback((input: Input, callbacks?: Callbacks) => void mutateAsync(input, callbacks), [mutateAsync])
  return { ...mutation, mutate, mutateAsync }
}
