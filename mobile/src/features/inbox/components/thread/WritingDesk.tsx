import type { ThreadDetail } from '@tandem/domain/support/contract'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button, IconButton } from '@/components/Button'
import { Tappable } from '@/components/Tappable'
import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { AttachmentPicker } from '@/features/attachments/AttachmentPicker'
import { useAttachment, type Attachment } from '@/features/attachments/useAttachment'
import { Composer } from '@/features/conversation/components/Composer'
import { useDraft } from '@/features/conversation/hooks/useConversations'
import { useSaveNote } from '../../hooks/useNotes'
import { useShortcuts } from '../../hooks/useShortcuts'
import { noteDraftKey, useWriting, type WritingMode } from '../../hooks/useWriting'
import { SavedRepliesSheet } from '../replies/SavedRepliesSheet'
import { AdviceSheet, Suggestions } from './Advice'
import { ReplyComposer } from './ReplyComposer'

const modeLooks = {
  reply: { icon: 'reply', fill: 'bg-info' },
  note: { icon: 'lock', fill: 'bg-warning' },
} as const

function ModeTab(props: { mode: WritingMode; draftKey: string; selected: boolean; onPress: () => void }) {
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
export function WritingDesk({ detail, startingDraft }: { detail: ThreadDetail; startingDraft: string | undefined }) {
  const { t } = useTranslation()
  const { drafts } = detail
  const { learner } = detail.thread
  const { composer, mode, write, addToReply } = useWriting(learner.id, startingDraft)
  const saveNote = useSaveNote(learner.id)
  const { choose } = useAttachment(learner.id)
  const [sheet, setSheet] = useState<'advice' | 'saved' | 'attach'>()
  const closeSheet = () => setSheet(undefined)
  const draftKeys = { reply: learner.id, note: noteDraftKey(learner.id) }

  function pick(text: string) {
    closeSheet()
    addToReply(text)
  }
  function attach(attachment: Attachment) {
    closeSheet()
    choose(attachment)
    write('reply')
  }
  useShortcuts({
    reply: () => write('reply'),
    note: () => write('note'),
    saved: () => setSheet('saved'),
    draft: (index) => drafts[index] && pick(drafts[index].body),
  })

  return (
    <View
      className={`gap-1 border-t px-3 pb-3 pt-1 ${mode === 'note' ? 'border-warning bg-warning-soft' : 'border-line bg-surface'}`}
    >
      {mode === 'reply' && <Suggestions detail={detail} onPick={pick} />}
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
        <Button variant="ghost" icon="lightbulb" label={t('inbox.advice.title')} onPress={() => setSheet('advice')} />
        <IconButton
          variant="ghost"
          tone="info"
          icon="bookmark"
          label={t('inbox.replies.title')}
          onPress={() => setSheet('saved')}
        />
        <IconButton
          variant="ghost"
          tone="info"
          icon="paperclip"
          label={t('attachments.attach')}
          onPress={() => setSheet('attach')}
        />
      </View>
      {mode === 'reply' ? (
        <ReplyComposer ref={composer} thread={detail.thread} />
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
      {sheet === 'advice' && <AdviceSheet drafts={drafts} onPick={pick} onClose={closeSheet} />}
      {sheet === 'attach' && (
        <AttachmentPicker
          learner={learner}
          isActive={detail.context.status === 'active'}
          onPick={attach}
          onClose={closeSheet}
        />
      )}
      {sheet === 'saved' && <SavedRepliesSheet inThread={{ detail, onPick: pick }} onClose={closeSheet} />}
    </View>
  )
}
