import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Avatar } from '@/components/Avatar'
import { Banner } from '@/components/Banner'
import { Card } from '@/components/Card'
import { DetailHeader } from '@/components/ListDetail'
import { ListRow } from '@/components/ListRow'
import { PagedList } from '@/components/PagedList'
import { QueryState } from '@/components/QueryState'
import { Heading, Text } from '@/components/Text'
import { MessageText } from '@/features/conversation/components/MessageText'
import { EventFacts } from '@/features/events/components/EventFacts'
import { usePagedRead, useRead } from '@/hooks/useApi'
import { timeAgo } from '@/i18n/format'
import { EventActions } from './EventActions'

export function EventDetail({ eventId, onClose }: { eventId: string; onClose: () => void }) {
  const { t } = useTranslation()
  const query = useRead('getOrganisedEvent', { eventId })
  const registrants = usePagedRead('listRegistrants', { eventId })

  const summary = (
    <QueryState query={query}>
      {(event) => (
        <View className="gap-4">
          <Banner tone="warning" message={event.status === 'cancelled' ? t('events.cancelledNotice') : undefined} />
          <Card>
            <EventFacts event={event} />
            {!!event.description && <MessageText text={event.description} />}
            <EventActions event={event} />
          </Card>
          <Heading>{t('staffEvents.registrants')}</Heading>
        </View>
      )}
    </QueryState>
  )
  return (
    <>
      <DetailHeader title={query.data?.title ?? t('events.one')} onClose={onClose} />
      <View className="w-full max-w-[760px] flex-1">
        {query.data ? (
          <PagedList
            query={registrants}
            header={summary}
            empty={<Text tone="muted">{t('staffEvents.nobody')}</Text>}
            renderItem={({ displayName, email, universityName, registeredAt }) => (
              <ListRow
                title={displayName}
                subtitle={email ?? universityName}
                leading={<Avatar name={displayName} />}
                trailing={
                  <Text variant="small" tone="muted">
                    {timeAgo(registeredAt)}
                  </Text>
                }
              />
            )}
          />
        ) : (
          <View className="p-4">{summary}</View>
        )}
      </View>
    </>
  )
}
