import { starterTopics, type StarterTopic } from '@tandem/domain/conversations/message'
import type { Tone } from '@tandem/theme/colors'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/Card'
import { Icon, IconTile, type IconName } from '@/components/Icon'
import { Divider } from '@/components/ListRow'
import { Tappable } from '@/components/Tappable'
import { Heading, Text } from '@/components/Text'

const looks: Record<StarterTopic, { name: IconName; tone: Tone }> = {
  finding_partner: { name: 'user-plus', tone: 'primary' },
  partner_silent: { name: 'comment-slash', tone: 'warning' },
  what_to_practise: { name: 'lightbulb', tone: 'accent' },
  my_level: { name: 'stairs', tone: 'info' },
  other: { name: 'ellipsis', tone: 'neutral' },
}

interface StarterTopicsProps {
  /** The most fitting first. */
  topics: readonly StarterTopic[] | undefined
  /** `opening` is a first sentence, for the learner to finish and send. */
  onPick: (topic: StarterTopic, opening: string) => void
}

export function StarterTopics({ topics = starterTopics, onPick }: StarterTopicsProps) {
  const { t } = useTranslation()
  return (
    <>
      <View className="gap-1 px-1">
        <Heading variant="title">{t('support.start.title')}</Heading>
        <Text tone="muted">{t('support.start.message')}</Text>
      </View>
      <Card flush>
        {topics.map((topic, index) => (
          <View key={topic}>
            {index > 0 && <Divider />}
            <Tappable
              className="min-h-14 flex-row items-center gap-3 px-4 py-2 web:hover:bg-sunken"
              onPress={() => onPick(topic, t(`support.topics.${topic}.opening`))}
            >
              <IconTile {...looks[topic]} size={36} />
              <Text variant="strong" className="flex-1 text-left">
                {t(`support.topics.${topic}.title`)}
              </Text>
              <Icon name="chevron-right" size={14} />
            </Tappable>
          </View>
        ))}
      </Card>
    </>
  )
}
