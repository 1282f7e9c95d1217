import type { Person } from '@tandem/domain/support/thread'
import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'
import { Avatar } from '@/components/Avatar'
import { Tappable } from '@/components/Tappable'
import { Text } from '@/components/Text'
import { rowIdOf } from '../../hooks/useNextThreadKeys'

interface LearnerRowProps extends PropsWithChildren {
  learner: Person
  /** In place of the avatar. */
  leading?: ReactNode
  /** Beside the name. */
  aside?: ReactNode
  selected: boolean
  onPress: () => void
}

/** A ListRow whose lines all take the full width, which the narrow pane needs. */
export function LearnerRow({ learner, leading, aside, selected, onPress, children }: LearnerRowProps) {
  return (
    <Tappable
      id={rowIdOf(learner.id)}
      aria-current={selected}
      onPress={onPress}
      className={`flex-row gap-2.5 px-3 py-2.5 web:-outline-offset-2 ${selected ? 'bg-info-soft' : 'bg-transparent web:hover:bg-page'}`}
    >
      {leading ?? <Avatar name={learner.displayName} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="strong" numberOfLines={1} className="flex-1 text-left">
            {learner.displayName}
          </Text>
          {aside}
        </View>
        {children}
      </View>
    </Tappable>
  )
}
