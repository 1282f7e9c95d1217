import { NotificationSubject } from '@tandem/domain/notifications/subjects'
import { useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/Card'
import { QueryState } from '@/components/QueryState'
import { Text } from '@/components/Text'
import { SwitchRow } from '@/components/Toggles'
import { useRead, useWrite } from '@/hooks/useApi'
import { readKey } from '@/services/queries'

function SubjectSwitch({ subject, saved }: { subject: NotificationSubject; saved: boolean }) {
  const { t } = useTranslation()
  const client = useQueryClient()
  const choose = useWrite('chooseNotifications', {
    onSuccess: (choices) => client.setQueryData(readKey('getNotificationChoices'), choices),
  })
  return (
    <SwitchRow
      label={t(`settings.notifications.${subject}`)}
      value={choose.isPending ? choose.variables.wanted : saved}
      onChange={(wanted) => choose.mutate({ subject, wanted })}
    />
  )
}

export function NotificationChoices() {
  const { t } = useTranslation()
  const choices = useRead('getNotificationChoices')
  return (
    <Card title={t('settings.notifications.title')}>
      <QueryState query={choices}>
        {({ muted }) =>
          NotificationSubject.options.map((subject) => (
            <SubjectSwitch key={subject} subject={subject} saved={!muted.includes(subject)} />
          ))
        }
      </QueryState>
      <Text variant="small" tone="muted">
        {t('settings.notifications.hint')}
      </Text>
    </Card>
  )
}
