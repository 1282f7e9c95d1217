import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { PagedList } from '@/components/PagedList'
import { Screen } from '@/components/Screen'
import { ChatCard } from './components/ChatCard'
import { useChats } from './hooks'

export function ChatListScreen() {
  const { t } = useTranslation()
  const router = useRouter()
  return (
    <Screen title={t('chat.title')} scroll={false}>
      <PagedList
        query={useChats()}
        renderItem={(tandem) => <ChatCard tandem={tandem} />}
        empty={
          <EmptyState icon="comments" title={t('chat.none.title')} message={t('chat.none.message')}>
            <Button small variant="outline" label={t('chat.none.action')} onPress={() => router.navigate('/')} />
          </EmptyState>
        }
      />
    </Screen>
  )
}
