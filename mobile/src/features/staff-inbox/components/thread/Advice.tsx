import { DRAFT_LIMIT, type Draft } from '@tandem/domain/support/advice'
import type { ThreadDetail } from '@tandem/domain/support/contract'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/Card'
import { Dialog } from '@/components/Dialog'
import { IconTile } from '@/components/Icon'
import { Tappable } from '@/components/Tappable'
import { Text } from '@/components/Text'
import { useDraft } from '@/features/conversation/hooks/useConversations'
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen'
import { useWide } from '@/hooks/useLook'
import { shortcutKeys, useHasShortcuts } from '../../hooks/useShortcuts'
import { KeyCap } from '../ShortcutsDialog'
import { situationLooks } from '../situationLooks'

function Why({ draft, lines }: { draft: Draft; lines?: number }) {
  const { icon, tone } = situationLooks[draft.kind]
  return (
    <View className="shrink grow flex-row items-center gap-2.5">
      <IconTile name={icon} tone={tone} size={28} />
      <View className="flex-1">
        <Text variant="label" className="text-left">
          {draft.title}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={lines} className="text-left">
          {draft.reason}
        </Text>
      </View>
    </View>
  )
}

/** Suggested drafts, shown while a reply is due and the composer is empty. A phone shows only the first. */
export function Suggestions({ detail, onPick }: { detail: ThreadDetail; onPick: (text: string) => void }) {
  const { t } = useTranslation()
  const { thread, drafts, attention } = detail
  const wide = useWide()
  const showsKeys = useHasShortcuts() && wide
  const isWriting = useDraft(thread.learner.id) !== ''
  const isOwed = thread.state === 'waiting' || thread.state === 'empty' || thread.followUpDue || attention !== null
  if (useKeyboardOpen() || isWriting || !isOwed || drafts.length === 0) return null

  return (
    <View role="group" aria-label={t('inbox.advice.suggested')} className="gap-1 pt-1">
      <Text variant="caption" tone="muted">
        {t('inbox.advice.suggested')}
      </Text>
      {drafts.slice(0, wide ? DRAFT_LIMIT : 1).map((draft, index) => (
        <Tappable
          key={draft.id}
          onPress={() => onPick(draft.body)}
          className="min-h-11 flex-row items-center gap-2 rounded-lg border border-line px-2 py-1 web:hover:bg-page"
        >
          <Why draft={draft} lines={2} />
          {showsKeys && <KeyCap name={shortcutKeys.draft[index]!} />}
        </Tappable>
      ))}
    </View>
  )
}

interface AdviceDialogProps {
  drafts: Draft[]
  onPick: (text: string) => void
  onClose: () => void
}

/** Each draft in full, to compare before choosing. */
export function AdviceDialog({ drafts, onPick, onClose }: AdviceDialogProps) {
  const { t } = useTranslation()
  return (
    <Dialog visible title={t('inbox.advice.title')} onClose={onClose}>
      <Text tone="muted">{t(drafts.length > 0 ? 'inbox.advice.hint' : 'inbox.advice.none')}</Text>
      {drafts.map((draft) => (
        <Card key={draft.id} className="web:hover:bg-page" onPress={() => onPick(draft.body)}>
          <Why draft={draft} />
          <Text variant="small" className="text-left">
            {draft.body}
          </Text>
        </Card>
      ))}
    </Dialog>
  )
}
