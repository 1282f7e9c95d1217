import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/EmptyState'
import { ListDetail } from '@/components/ListDetail'
import { Screen } from '@/components/Screen'
import { Text } from '@/components/Text'
import { InboxPane } from './components/list/InboxPane'
import { ThreadPane, type Opening } from './components/thread/ThreadPane'
import { useInboxAddress } from './hooks/useInboxAddress'
import { useHasShortcuts } from './hooks/useShortcuts'

const LIST_WIDTH = 328

export function InboxScreen() {
  const { t } = useTranslation()
  const { view, learnerId, show, open, close } = useInboxAddress()
  const [last, setLast] = useState<{ learnerId: string; opening?: Opening }>()
  const hasShortcuts = useHasShortcuts()

  function openWith(id: string, opening?: Opening) {
    setLast({ learnerId: id, opening })
    open(id)
  }

  return (
    <Screen scroll={false}>
      <ListDetail
        listWidth={LIST_WIDTH}
        list={<InboxPane view={view} openId={learnerId} onShow={show} onOpen={openWith} />}
        detail={
          learnerId && (
            <ThreadPane
              key={learnerId}
              learnerId={learnerId}
              {...(last?.learnerId === learnerId && last.opening)}
              onClose={close}
            />
          )
        }
        placeholder={
          <EmptyState icon="life-ring" title={t('inbox.overview.title')} message={t('inbox.overview.message')}>
            {hasShortcuts && (
              <Text variant="small" tone="muted">
                {t('inbox.overview.keys')}
              </Text>
            )}
          </EmptyState>
        }
      />
    </Screen>
  )
}
