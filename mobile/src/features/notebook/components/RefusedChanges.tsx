import type { QueuedChange } from '@tandem/client/notebook/queue'
import { findItem } from '@tandem/client/notebook/view'
import { pickFields, targetOf, textOf, typedTextOf, type NotebookEdit } from '@tandem/domain/notebook/changes'
import type { NotebookItem } from '@tandem/domain/notebook/items'
import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Text, UserText } from '@/components/Text'
import { inWords } from '@/i18n/format'
import { copyText } from '@/services/clipboard'
import { showError } from '@/stores/toast'
import { useNotebook, useNotebookState } from '../hooks'

const MOST_SHOWN = 3

function Quote({ label, text }: { label?: string; text: string }) {
  if (!text) return null
  return (
    <View className="rounded-xl bg-surface px-3 py-2">
      {!!label && <Text variant="label">{label}</Text>}
      <UserText numberOfLines={4}>{text}</UserText>
    </View>
  )
}

const Answers = ({ children }: PropsWithChildren) => <View className="flex-row flex-wrap gap-2 pt-1">{children}</View>

function Answer({ label, tone, run }: { label: string; tone?: 'danger'; run: () => Promise<unknown> }) {
  return <Button small variant="outline" tone={tone} label={label} onPress={() => run().catch(showError)} />
}

function RefusedDeletion({ queued, item }: { queued: QueuedChange; item: NotebookItem }) {
  const { t } = useTranslation()
  const { insist, discard } = useNotebook()
  return (
    <Banner tone="warning" title={t('notebook.notDeleted')} message={inWords(queued.refusal)}>
      <Quote text={textOf(item)} />
      <Answers>
        <Answer label={t('notebook.keep')} run={() => discard(queued)} />
        <Answer label={t('notebook.deleteAnyway')} tone="danger" run={() => insist(queued)} />
      </Answers>
    </Banner>
  )
}

function Conflict({
  queued,
  edit,
  item,
  title,
}: {
  queued: QueuedChange
  edit: NotebookEdit
  item: NotebookItem
  title: string
}) {
  const { t } = useTranslation()
  const { insist, discard } = useNotebook()
  const isText = Object.keys(edit.fields).includes('body') || edit.kind !== 'journal'
  // A word's term says which word is meant.
  const shown = ['term', 'name', ...Object.keys(edit.fields)]
  return (
    <Banner tone="warning" title={title} message={isText ? inWords(queued.refusal) : t('notebook.detailsDiffer')}>
      {isText && <Quote label={t('notebook.mine')} text={textOf(pickFields({ ...item, ...edit.fields }, shown))} />}
      <Quote label={t('notebook.saved')} text={textOf(pickFields(item, [...shown, 'body']))} />
      <Answers>
        <Answer label={t('notebook.keepSaved')} run={() => discard(queued)} />
        <Answer label={t('notebook.useMine')} run={() => insist(queued)} />
      </Answers>
    </Banner>
  )
}

function RefusedChange({ queued, title }: { queued: QueuedChange; title: string }) {
  const { t } = useTranslation()
  const { canInsist, insist, discard } = useNotebook()
  const { change, list } = queued
  const item = useNotebookState((state) => findItem(state, targetOf(change)))
  const lostItsList = useNotebookState((state) => list && !findItem(state, list.id))
  if (item && change.action === 'delete') return <RefusedDeletion queued={queued} item={item} />
  if (item && change.action === 'edit') return <Conflict queued={queued} edit={change} item={item} title={title} />

  const text = typedTextOf(change)
  return (
    <Banner tone="danger" title={title} message={inWords(queued.refusal)}>
      <Quote text={text} />
      <Answers>
        {!!text && canInsist(queued) && (
          <Answer label={t(lostItsList ? 'notebook.keepList' : 'notebook.keep')} run={() => insist(queued)} />
        )}
        {!!text && <Answer label={t('conversation.copy')} run={async () => copyText(text)} />}
        <Answer label={t('conversation.discard')} tone="danger" run={() => discard(queued)} />
      </Answers>
    </Banner>
  )
}

/** What the server would not take, with the reason, kept until the learner decides. */
export function RefusedChanges({ refused }: { refused: QueuedChange[] }) {
  const { t } = useTranslation()
  return (
    <View className="gap-3">
      {refused.slice(0, MOST_SHOWN).map((queued, index) => (
        <RefusedChange
          key={queued.key}
          queued={queued}
          title={t('notebook.refused', { count: refused.length, position: index + 1 })}
        />
      ))}
    </View>
  )
}
