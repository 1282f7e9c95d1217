import { useFocusEffect, useRouter } from 'expo-router'
import { useCallback } from 'react'

let unasked: string[] = []

export function askForLevels(languages: readonly string[]): void {
  unasked = [...languages]
}

/** Right after sign-up, Home opens the level step for each language in turn. One that is skipped stays on its card. */
export function useLevelQuestions(): void {
  const router = useRouter()
  useFocusEffect(
    useCallback(() => {
      const language = unasked.shift()
      if (language) router.push(`/level/${language}`)
    }, [router]),
  )
}
