import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/EmptyState'
import { ListDetail } from '@/components/ListDetail'
import { Screen } from '@/components/Screen'
import { Text } from '@/components/Text'
import { InboxPane } from './components/list/InboxPane'
import { ThreadPane, type OpenThreadOptions } from './components/thread/ThreadPane'
import { useInboxParams } from './hooks/useInboxParams'
import { useHasShortcuts } from './hooks/useShortcuts'

const LIST_WIDTH = 328

export function InboxScreen() {
  const { t } = useTranslation()
  const { view, learnerId, show, open, close } = useInboxParams()
  const [last, setLast] = useState<{ learnerId: string; opening?: OpenThreadOptions }>()
  const hasShortcuts = useHasShortcuts()

  function openWith(id: string, opening?: OpenThreadOptions) {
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
