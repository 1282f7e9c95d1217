import type { Draft } from '@tandem/domain/support/advice'
import type { ThreadDetail } from '@tandem/domain/support/contract'
import type { Locale } from '@tandem/i18n/locales'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button, IconButton } from '@/components/Button'
import { Icon } from '@/components/Icon'
import { Tappable } from '@/components/Tappable'
import { Text } from '@/components/Text'
import { CardPicker } from '@/features/cards/CardPicker'
import { useCardDraft, type CardRef } from '@/features/cards/useCardDraft'
import { Composer } from '@/features/conversation/components/Composer'
import { useDraft } from '@/features/conversation/hooks/useConversations'
import { noteDraftKey, useComposerMode, type ComposerMode } from '../../hooks/useComposerMode'
import { useSaveNote } from '../../hooks/useNotes'
import { usePickedDraft } from '../../hooks/usePickedDraft'
import { useShortcuts } from '../../hooks/useShortcuts'
import { AdviceDialog } from '../drafts/AdviceDialog'
import { DraftsPanel } from '../drafts/DraftsPanel'
import { SavedRepliesDialog } from '../replies/SavedRepliesDialog'
import { ReplyComposer } from './ReplyComposer'

const modeLooks = {
  reply: { icon: 'reply', fill: 'bg-info' },
  note: { icon: 'lock', fill: 'bg-warning' },
} as const

function ModeTab(props: { mode: ComposerMode; draftKey: string; selected: boolean; onPress: () => void }) {
  const { mode, draftKey, selected, onPress } = props
  const { t } = useTranslation()
  const { icon, fill } = modeLooks[mode]
  const hasHiddenDraft = useDraft(draftKey).trim() !== '' && !selected
  const tone = selected ? 'onSolid' : 'neutral'
  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      hitSlop={4}
      onPress={onPress}
      className={`min-h-9 flex-row items-center gap-2 rounded-lg px-3 ${selected ? fill : 'bg-transparent'}`}
    >
      <Icon name={icon} size={12} tone={tone} />
      <Text variant="label" tone={tone}>
        {t(`inbox.compose.${mode}`)}
      </Text>
      {hasHiddenDraft && (
        <View role="img" aria-label={t('inbox.row.draft')} className="h-2 w-2 rounded-full bg-accent" />
      )}
    </Tappable>
  )
}

/** Everything under the messages: the advice, the choice of reply or note, and the composer. */
export function ThreadFooter({ detail, startingDraft }: { detail: ThreadDetail; startingDraft: string | undefined }) {
  const { t } = useTranslation()
  const { drafts } = detail
  const { learner } = detail.thread
  const writing = useComposerMode(learner.id, startingDraft)
  const { composer, mode, write } = writing
  const picked = usePickedDraft(detail, writing)
  const saveNote = useSaveNote(learner.id)
  const { choose } = useCardDraft(learner.id)
  const [dialog, setDialog] = useState<'advice' | 'saved' | 'attach'>()
  const closeDialog = () => setDialog(undefined)
  const draftKeys = { reply: learner.id, note: noteDraftKey(learner.id) }

  function pick(draft: Draft) {
    closeDialog()
    picked.pick(draft)
  }
  function pickSaved(text: string, locale: Locale) {
    closeDialog()
    picked.pickText(text, locale)
  }
  function attach(card: CardRef) {
    closeDialog()
    choose(card)
    write('reply')
  }
  useShortcuts({
    reply: () => write('reply'),
    note: () => write('note'),
    advice: () => setDialog('advice'),
    saved: () => setDialog('saved'),
    draft: (index) => drafts[index] && pick(drafts[index]),
  })

  return (
    <View
      className={`gap-1 border-t px-3 pb-3 pt-1 ${mode === 'note' ? 'border-warning bg-warning-soft' : 'border-line bg-surface'}`}
    >
      <DraftsPanel detail={detail} picked={picked} isReplying={mode === 'reply'} />
      <View className="flex-row flex-wrap items-center justify-end">
        <View role="tablist" aria-label={t('inbox.compose.mode')} className="grow flex-row gap-1">
          {(['reply', 'note'] as const).map((each) => (
            <ModeTab
              key={each}
              mode={each}
              draftKey={draftKeys[each]}
              selected={each === mode}
              onPress={() => write(each)}
            />
          ))}
        </View>
        <Button variant="ghost" icon="lightbulb" label={t('inbox.advice.title')} onPress={() => setDialog('advice')} />
        <IconButton
          variant="ghost"
          tone="info"
          icon="bookmark"
          label={t('inbox.replies.title')}
          onPress={() => setDialog('saved')}
        />
        <IconButton
          variant="ghost"
          tone="info"
          icon="paperclip"
          label={t('cards.attach')}
          onPress={() => setDialog('attach')}
        />
      </View>
      {mode === 'reply' ? (
        <ReplyComposer ref={composer} thread={detail.thread} locale={picked.locale} onSent={picked.markSent} />
      ) : (
        <Composer
          ref={composer}
          draftKey={draftKeys.note}
          tone="warning"
          label={t('inbox.compose.noteLabel')}
          placeholder={t('inbox.compose.notePlaceholder')}
          submitIcon="lock"
          submitLabel={t('inbox.compose.saveNote')}
          onSubmit={saveNote}
        />
      )}
      {dialog === 'advice' && <AdviceDialog detail={detail} onPick={pick} onClose={closeDialog} />}
      {dialog === 'attach' && (
        <CardPicker
          learner={learner}
          isActive={detail.context.status === 'active'}
          onPick={attach}
          onClose={closeDialog}
        />
      )}
      {dialog === 'saved' && <SavedRepliesDialog inThread={{ detail, onPick: pickSaved }} onClose={closeDialog} />}
    </View>
  )
}
