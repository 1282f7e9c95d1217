import { DRAFT_LIMIT, type Draft } from '@tandem/domain/support/advice'
import type { ThreadDetail } from '@tandem/domain/support/contract'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { Tappable } from '@/components/Tappable'
import { Text } from '@/components/Text'
import { useDraft } from '@/features/conversation/hooks/useConversations'
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen'
import { useWide } from '@/hooks/useLook'
import type { PickedDraft } from '../../hooks/usePickedDraft'
import { shortcutKeys, useHasShortcuts } from '../../hooks/useShortcuts'
import { KeyCap } from '../ShortcutsDialog'
import { situationLooks } from '../situationLooks'
import { DraftHeading } from './DraftHeading'
import { LanguageSwitch } from './DraftLanguage'
import { PromisedStep } from './PromisedStep'

interface ChoicesProps {
  drafts: Draft[]
  onPick: (draft: Draft) => void
}

/** A phone has room for only the first. */
function Suggestions({ drafts, onPick }: ChoicesProps) {
  const { t } = useTranslation()
  const wide = useWide()
  const showsKeys = useHasShortcuts() && wide
  return (
    <View role="group" aria-label={t('inbox.advice.suggested')} className="gap-1 pt-1">
      <Text variant="caption" tone="muted">
        {t('inbox.advice.suggested')}
      </Text>
      {drafts.slice(0, wide ? DRAFT_LIMIT : 1).map((draft, index) => (
        <Tappable
          key={draft.id}
          onPress={() => onPick(draft)}
          className="min-h-11 flex-row items-center gap-2 rounded-lg border border-line px-2 py-1 web:hover:bg-page"
        >
          <DraftHeading draft={draft} lines={2} />
          {showsKeys && <KeyCap name={shortcutKeys.draft[index]!} />}
        </Tappable>
      ))}
    </View>
  )
}

function UrgentDrafts({ drafts, onPick }: ChoicesProps) {
  const { t } = useTranslation()
  return (
    <View role="group" aria-label={t('drafting.urgentDrafts')} className="ml-auto flex-row">
      {drafts.map((draft) => (
        <Button
          key={draft.id}
          variant="ghost"
          tone="neutral"
          icon={situationLooks[draft.kind].icon}
          label={draft.title}
          aria-label={t('drafting.useDraft', { title: draft.title })}
          onPress={() => onPick(draft)}
        />
      ))}
    </View>
  )
}

interface DraftsPanelProps {
  detail: ThreadDetail
  picked: PickedDraft
  isReplying: boolean
}

/**
 * Above the composer: suggestions while the learner is owed a word and none is being written, then what goes with the
 * picked draft. The urgent drafts are always there, since the ranking misses some calls for help.
 */
export function DraftsPanel({ detail, picked, isReplying }: DraftsPanelProps) {
  const { thread, drafts, urgentDrafts, attention } = detail
  const { draft, isSent, pick } = picked
  const isWriting = [useDraft(thread.learner.id) !== '', useKeyboardOpen()].includes(true)
  const isOwed = thread.state === 'waiting' || thread.state === 'empty' || thread.followUpDue || attention !== null
  const suggests = isReplying && isOwed && !isWriting && drafts.length > 0
  const hasLanguages = isReplying && !isSent && Object.keys(draft?.bodies ?? {}).length > 1

  return (
    <View>
      {suggests && <Suggestions drafts={drafts} onPick={pick} />}
      <View className="flex-row flex-wrap items-center gap-x-2">
        {hasLanguages && <LanguageSwitch picked={picked} detail={detail} />}
        <UrgentDrafts drafts={urgentDrafts} onPick={pick} />
      </View>
      {isReplying && draft && <PromisedStep draft={draft} detail={detail} />}
    </View>
  )
}
