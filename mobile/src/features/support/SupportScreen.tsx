import type { StarterTopic } from '@tandem/domain/conversations/message'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/Banner'
import { IconButton } from '@/components/Button'
import { Dialog } from '@/components/Dialog'
import { QueryState } from '@/components/QueryState'
import { Screen } from '@/components/Screen'
import { cardContentOf } from '@/features/cards/MessageCard'
import type { ComposerHandle } from '@/features/conversation/components/Composer'
import { MessageComposer } from '@/features/conversation/components/MessageComposer'
import { MessageList } from '@/features/conversation/components/MessageList'
import { useRead } from '@/hooks/useApi'
import { useShort } from '@/hooks/useLook'
import { useAccount } from '@/hooks/useSession'
import { ContextCard } from './components/ContextCard'
import { ReplyTimeBar } from './components/ReplyTimeBar'
import { ReportHint } from './components/ReportHint'
import { StarterTopics } from './components/StarterTopics'
import { UrgentButton } from './components/UrgentButton'
import { useTappedTopic } from './useTappedTopic'

export function SupportScreen() {
  const { t } = useTranslation()
  const { id, university } = useAccount()
  const support = useRead('getMySupport')
  const composer = useRef<ComposerHandle>(null)
  const [contextOpen, setContextOpen] = useState(false)
  const openContext = () => setContextOpen(true)
  const short = useShort()
  const name = support.data?.coordinatorName
  const pointer = <ReportHint />
  const { topic, setTopic } = useTappedTopic(id)

  function beginWith(tapped: StarterTopic, opening: string) {
    composer.current?.insert(opening)
    setTopic(tapped)
  }

  return (
    <Screen
      title={t('support.title')}
      subtitle={name ? t('support.ownCoordinator', { name }) : university.name}
      actions={
        <>
          {short && (
            <IconButton variant="ghost" icon="eye" tone="info" label={t('support.seen.title')} onPress={openContext} />
          )}
          <UrgentButton />
        </>
      }
      scroll={false}
      footer={
        <MessageComposer
          ref={composer}
          to={{ kind: 'support', id }}
          label={t('support.composer')}
          messageExtras={{ topic }}
          onSent={() => setTopic(undefined)}
        />
      }
    >
      {!short && <ReplyTimeBar usualReplyMs={support.data?.usualReplyMs} onOpenContext={openContext} />}
      <MessageList
        conversationId={id}
        otherName={name ?? t('support.anyCoordinator')}
        contentOf={cardContentOf}
        header={<View className="px-3 pt-3">{pointer}</View>}
        empty={
          <>
            <StarterTopics topics={support.data?.topics} onPick={beginWith} />
            {pointer}
          </>
        }
      />
      <Dialog visible={contextOpen} title={t('support.seen.title')} onClose={() => setContextOpen(false)}>
        <Banner icon="lock" message={t('support.seen.privacy')} />
        <QueryState query={support}>{({ context }) => <ContextCard context={context} />}</QueryState>
      </Dialog>
    </Screen>
  )
}
