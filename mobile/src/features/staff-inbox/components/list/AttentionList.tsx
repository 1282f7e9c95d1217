import type { AttentionEntry } from '@tandem/domain/support/advice'
import { useQueryClient } from '@tanstack/react-query'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { Icon } from '@/components/Icon'
import { PagedList } from '@/components/PagedList'
import { Text } from '@/components/Text'
import { Checkbox } from '@/components/Toggles'
import { useBulkMessage } from '@/features/staff-bulk-message/useBulkMessage'
import { BulkActionsBar } from '@/features/staff-matching/components/lists'
import { readWholeList } from '@/hooks/useApi'
import { useSelection, type Selection } from '@/hooks/useSelection'
import { reloadTopics } from '@/services/queries'
import { useDismissAttention } from '../../hooks/useDismissAttention'
import { useNextThreadKeys } from '../../hooks/useNextThreadKeys'
import { useNeedsAttention } from '../../hooks/useSupportFigures'
import { situationLooks } from '../situationLooks'
import type { OpenThreadOptions } from '../thread/ThreadPane'
import { LearnerRow } from './LearnerRow'

type ListedEntry = AttentionEntry & { id: string }

const recipientsOf = (entries: AttentionEntry[]) =>
  entries.map(({ learner, draft }) => ({
    learnerId: learner.id,
    name: learner.displayName,
    language: draft.language ?? undefined,
  }))

interface AttentionRowProps {
  entry: ListedEntry
  ticked: Selection<ListedEntry>
  selected: boolean
  onPress: () => void
}

function AttentionRow({ entry, ticked, ...row }: AttentionRowProps) {
  const { t } = useTranslation()
  const { dismiss, meetInPerson, isPending } = useDismissAttention(entry)
  const { learner, draft } = entry
  const name = learner.displayName
  const { icon, tone } = situationLooks[draft.kind]
  return (
    <View className={row.selected ? 'bg-info-soft' : 'bg-transparent'}>
      <View className="absolute left-1.5 top-1 z-10">
        <Checkbox
          hideLabel
          label={t('common.selection.one', { name })}
          value={ticked.has(entry)}
          onChange={() => ticked.toggle(entry)}
        />
      </View>
      <LearnerRow learner={learner} leading={<View className="w-9" />} {...row}>
        <View className="flex-row items-center gap-1.5">
          <Icon name={icon} size={11} tone={tone} />
          <Text variant="label" tone={tone} className="shrink text-left">
            {draft.title}
          </Text>
        </View>
        <Text variant="small" tone="muted" className="text-left">
          {draft.reason}
        </Text>
      </LearnerRow>
      <View className="-mt-2 flex-row flex-wrap pl-11">
        <Button
          variant="ghost"
          label={t('inbox.attention.dismiss')}
          aria-label={t('inbox.attention.dismissFor', { name })}
          disabled={isPending}
          onPress={dismiss}
        />
        {meetInPerson && (
          <Button
            variant="ghost"
            label={t('inbox.attention.meet')}
            aria-label={t('inbox.attention.meetFor', { name })}
            disabled={isPending}
            onPress={meetInPerson}
          />
        )}
      </View>
    </View>
  )
}

interface AttentionListProps {
  openId: string | undefined
  onOpen: (learnerId: string, opening?: OpenThreadOptions) => void
}

export function AttentionList({ openId, onOpen }: AttentionListProps) {
  const { t } = useTranslation()
  const client = useQueryClient()
  const entries = useNeedsAttention()
  const ids = entries.items.map(({ learner }) => learner.id)
  useNextThreadKeys(ids, openId, onOpen)
  const items = useMemo(() => entries.items.map((entry) => ({ ...entry, id: entry.learner.id })), [entries.items])
  const ticked = useSelection(items)
  const message = useBulkMessage({ countsAsContact: true, onSent: () => ticked.tickAll(false) })
  const everyone = () => readWholeList('listNeedsAttention', {}).then(recipientsOf)

  function openWithDraft(learnerId: string, draftWantedAt: number) {
    // Coordinators get no event for a chat message, so the row may be out of date.
    reloadTopics(client, ['support'])
    onOpen(learnerId, { draftWantedAt })
  }

  return (
    <>
      {items.length > 0 && (
        <View className="items-end border-b border-line">
          <Button
            variant="ghost"
            icon="pen"
            label={t('bulkMessage.writeToAll')}
            loading={message.isGathering}
            onPress={() => message.writeToGathered(everyone)}
          />
        </View>
      )}
      <PagedList
        query={{ ...entries, items }}
        renderItem={(entry) => (
          <AttentionRow
            entry={entry}
            ticked={ticked}
            selected={entry.learner.id === openId}
            onPress={() => openWithDraft(entry.learner.id, Date.now())}
          />
        )}
        empty={
          <EmptyState
            icon="circle-check"
            tone="primary"
            title={t('inbox.empty.attention.title')}
            message={t('inbox.empty.attention.message')}
          />
        }
      />
      {ticked.items.length > 0 && (
        <BulkActionsBar ticked={ticked}>
          <Button
            icon="pen"
            label={t('bulkMessage.write')}
            onPress={() => message.writeTo(recipientsOf(ticked.items))}
          />
        </BulkActionsBar>
      )}
      {message.dialog}
    </>
  )
}
