import type { Message } from '@tandem/domain/conversations/message'
import type { MyTandem } from '@tandem/domain/tandems/contract'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button, IconButton } from '@/components/Button'
import { Dialog } from '@/components/Dialog'
import { EmptyState } from '@/components/EmptyState'
import { Field } from '@/components/Field'
import { PagedList } from '@/components/PagedList'
import { Checkbox } from '@/components/Toggles'
import { summaryOf } from '@/features/conversation/describe'
import { useReportableMessages } from '../hooks'
import { QuotedMessage } from './QuotedMessage'

interface AttachedMessagesFieldProps {
  tandem: MyTandem
  firstSeq: number | undefined
  /** The `seq` of each, in ascending order. */
  value: number[]
  onChange: (seqs: number[]) => void
  error?: string
}

export function AttachedMessagesField({ tandem, firstSeq, value, onChange, error }: AttachedMessagesFieldProps) {
  const { t } = useTranslation()
  const attachable = useReportableMessages(tandem.id, firstSeq)
  const [isChoosing, setChoosing] = useState(false)
  const close = () => setChoosing(false)

  const toggle = ({ seq }: Message) =>
    onChange(value.includes(seq) ? value.filter((one) => one !== seq) : [...value, seq].sort((a, b) => a - b))
  const nameOf = ({ senderId }: Message) =>
    senderId === tandem.partner.id ? tandem.partner.displayName : t('reports.messages.you')
  const quote = (message: Message) => (
    <QuotedMessage
      name={nameOf(message)}
      sentAt={message.sentAt}
      body={summaryOf(message)}
      note={message.correction?.note}
    />
  )

  return (
    <Field label={t('reports.messages.title')} hint={t('reports.messages.hint')} error={error}>
      {value
        .flatMap((seq) => attachable.find(seq) ?? [])
        .map((message) => (
          <View key={message.seq} className="flex-row items-center rounded-2xl bg-sunken py-2 pl-4 pr-1">
            {quote(message)}
            <IconButton
              variant="ghost"
              icon="xmark"
              label={t('reports.messages.remove', { text: summaryOf(message) })}
              onPress={() => toggle(message)}
            />
          </View>
        ))}
      <Button
        small
        variant="outline"
        icon="paperclip"
        label={t('reports.messages.choose')}
        onPress={() => setChoosing(true)}
      />
      <Dialog
        visible={isChoosing}
        scroll={false}
        title={t('reports.messages.choose')}
        onClose={close}
        footer={<Button label={t('reports.messages.done', { count: value.length })} onPress={close} />}
      >
        <PagedList
          layout="rows"
          query={attachable}
          empty={<EmptyState icon="comments" tone="neutral" title={t('reports.messages.none')} />}
          renderItem={(message) => (
            <View className="px-5 py-2">
              <Checkbox
                label={t('reports.messages.spoken', { name: nameOf(message), text: summaryOf(message) })}
                value={value.includes(message.seq)}
                onChange={() => toggle(message)}
              >
                {quote(message)}
              </Checkbox>
            </View>
          )}
        />
      </Dialog>
    </Field>
  )
}
