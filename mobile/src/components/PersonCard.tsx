import type { PropsWithChildren } from 'react'
import { View } from 'react-native'
import { useCramped } from '@/hooks/useLook'
import { Avatar } from './Avatar'
import { Card } from './Card'
import { Heading, Text, UserText } from './Text'

interface PersonCardProps extends PropsWithChildren {
  name: string
  /** Short lines under the name. */
  details: (string | undefined)[]
  bio?: string
}

/** Heads a profile. */
export function PersonCard({ name, details, bio, children }: PersonCardProps) {
  return (
    <Card>
      <View className={`gap-4 ${useCramped() ? '' : 'flex-row items-center'}`}>
        <Avatar name={name} size={72} />
        <View className="shrink grow">
          <Heading variant="title" className="text-left">
            {name}
          </Heading>
          {details.filter(Boolean).map((line) => (
            <Text key={line} variant="small" tone="muted" className="text-left">
              {line}
            </Text>
          ))}
        </View>
      </View>
      {!!bio && <UserText>{bio}</UserText>}
      {children}
    </Card>
  )
}
