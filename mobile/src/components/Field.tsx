import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'
import { useSpokenAlert } from '@/hooks/useAnnouncement'
import { Text } from './Text'

export interface FieldProps {
  label?: string
  hint?: string
  error?: string
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, aside, children }: PropsWithChildren<FieldProps & { aside?: ReactNode }>) {
  useSpokenAlert(error)
  return (
    <View className="gap-1.5">
      {!!label && <Text variant="label">{label}</Text>}
      {children}
      {!!(error || hint || aside) && (
        <View className="flex-row gap-3">
          <Text
            key={error}
            variant="small"
            tone={error ? 'danger' : 'muted'}
            role={error ? 'alert' : undefined}
            className="flex-1"
          >
            {error || hint}
          </Text>
          {aside}
        </View>
      )}
    </View>
  )
}
