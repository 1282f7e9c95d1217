import { View } from 'react-native'
import { Text } from '@/components/Text'
import { formatMonth } from '@/i18n/format'
import { useDense } from '@/hooks/useLook'

/** A calendar leaf. It is decoration: the text beside it gives the day too. */
export function DayTile({ at }: { at: string }) {
  const dense = useDense()
  return (
    <View
      aria-hidden
      className={`items-center self-start bg-accent-soft px-1 ${dense ? 'min-w-11 rounded-lg py-0.5' : 'min-w-14 rounded-2xl py-1.5'}`}
    >
      <Text variant="caption" tone="accent">
        {formatMonth(at)}
      </Text>
      <Text variant={dense ? 'strong' : 'title'} tone="accent">
        {new Date(at).getDate()}
      </Text>
    </View>
  )
}
