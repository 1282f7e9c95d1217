import type { PropsWithChildren } from 'react'
import { View } from 'react-native'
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
      <View className="flex-row items-center gap-4">
        <Avatar name={name} size={72} />
        <View className="flex-1">
          <Heading variant="title" className="text-left">
            {name}
          </Heading>
          {details.filter(Boolean).map((line) => (
            <Text key={line} variant="small" tone="muted">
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
