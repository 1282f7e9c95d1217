import type { Thread } from '@tandem/domain/support/thread'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Avatar } from '@/components/Avatar'
import { Dialog } from '@/components/Dialog'
import { Icon } from '@/components/Icon'
import { ListRow } from '@/components/ListRow'
import { ShowMore } from '@/components/PagedList'
import { QueryState } from '@/components/QueryState'
import { Text } from '@/components/Text'
import { usePagedRead, useWrite } from '@/hooks/useApi'
import { useAccount } from '@/hooks/useSession'

export function HandOverDialog({ thread, onClose }: { thread: Thread; onClose: () => void }) {
  const { t } = useTranslation()
  const me = useAccount()
  const colleagues = usePagedRead('listColleagues')
  const handOver = useWrite('handOverThread', { onSuccess: onClose })

  function choice(coordinatorId: string | null) {
    const selected = coordinatorId === (thread.coordinator?.id ?? null)
    return {
      selected,
      trailing: selected && <Icon name="check" tone="info" />,
      onPress: () => handOver.mutate({ learnerId: thread.learner.id, coordinatorId }),
    }
  }

  return (
    <Dialog visible title={t('inbox.handOver.title')} onClose={onClose}>
      <Text tone="muted">{t('inbox.handOver.hint')}</Text>
      <QueryState query={colleagues}>
        {() => (
          <View className="-mx-4">
            {colleagues.items.map(({ id, displayName: name }) => (
              <ListRow
                key={id}
                title={id === me.id ? t('inbox.handOver.you', { name }) : name}
                leading={<Avatar name={name} />}
                {...choice(id)}
              />
            ))}
            <ShowMore query={colleagues} />
            <ListRow
              icon="user-slash"
              tone="neutral"
              title={t('inbox.handOver.nobody')}
              subtitle={t('inbox.handOver.nobodyHint')}
              {...choice(null)}
            />
          </View>
        )}
      </QueryState>
    </Dialog>
  )
}
