import { isAhead } from '@tandem/domain/events/event'
import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card, HeroCard } from '@/components/Card'
import { QueryState } from '@/components/QueryState'
import { Screen } from '@/components/Screen'
import { Tag } from '@/components/Tag'
import { Heading, Text } from '@/components/Text'
import { MessageText } from '@/features/conversation/components/MessageText'
import { useRead } from '@/hooks/useApi'
import { EventFacts } from './components/EventFacts'
import { RegistrationButton } from './components/RegistrationButton'
import { eventTagOf } from './describe'

export function EventScreen() {
  const { t } = useTranslation()
  const { eventId } = useLocalSearchParams<{ eventId: string }>()
  const query = useRead('getEvent', { eventId })
  const tag = query.data && eventTagOf(query.data)
  const footer = query.data && isAhead(query.data) && <RegistrationButton event={query.data} />

  return (
    <Screen back="/events" title={t('events.one')} footer={footer}>
      <QueryState query={query}>
        {(event) => (
          <>
            <HeroCard tone={event.status === 'cancelled' ? 'neutral' : 'accent'}>
              <View className="gap-1">
                <Heading variant="title" tone="onSolid">
                  {event.title}
                </Heading>
                <Text tone="onSolid">{t('events.organisedBy', { name: event.organiser.name })}</Text>
              </View>
              {tag && <Tag {...tag} />}
            </HeroCard>
            <Card>
              <EventFacts event={event} />
            </Card>
            {!!event.description && (
              <Card title={t('events.about')}>
                <MessageText text={event.description} />
              </Card>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  )
}
