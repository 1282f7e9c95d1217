import { useRouter } from 'expo-router'
import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'
import { Avatar } from '@/components/Avatar'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Divider, ListRow } from '@/components/ListRow'
import { QueryState } from '@/components/QueryState'
import { Tag } from '@/components/Tag'
import { Text } from '@/components/Text'
import { refetchEveryMinute } from '@/features/staff-inbox/hooks/useSupportFigures'
import { usePagedRead } from '@/hooks/useApi'
import { timeAgo } from '@/i18n/format'
import { DashboardSection } from './Tile'

const SHOWN = 5

/** With no marked thread there is no section: "nothing urgent" would claim more than anyone knows. */
export function UrgentThreads() {
  const { t } = useTranslation()
  const router = useRouter()
  const threads = usePagedRead('listUrgentThreads', { limit: SHOWN }, refetchEveryMinute)
  if (threads.items.length === 0 && !threads.error) return null
  return (
    <DashboardSection title={t('urgent.threads')}>
      <QueryState query={threads}>
        {() => (
          <Card flush>
            {threads.items.map(({ learner, urgent, state }, index) => (
              <Fragment key={learner.id}>
                {index > 0 && <Divider />}
                <ListRow
                  leading={<Avatar name={learner.displayName} />}
                  title={learner.displayName}
                  subtitle={urgent ? `${t(`urgent.by.${urgent.by}`)} · ${timeAgo(urgent.since)}` : undefined}
                  trailing={
                    state === 'waiting' ? (
                      <Tag tone="danger" icon="triangle-exclamation" label={t('urgent.mark')} />
                    ) : (
                      <Tag icon="reply" label={t('inbox.state.answered')} />
                    )
                  }
                  onPress={() => router.navigate(`/coordinator/support?learner=${learner.id}`)}
                />
              </Fragment>
            ))}
            {threads.hasNextPage && (
              <Button variant="ghost" label={t('common.loadMore')} onPress={() => threads.fetchNextPage()} />
            )}
          </Card>
        )}
      </QueryState>
      <Text variant="small" tone="muted">
        {t('urgent.othersToo')}
      </Text>
    </DashboardSection>
  )
}
