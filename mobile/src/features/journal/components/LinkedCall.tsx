import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Chip } from '@/components/Chips'
import { Dialog } from '@/components/Dialog'
import { EmptyState } from '@/components/EmptyState'
import { Field } from '@/components/Field'
import { ListRow } from '@/components/ListRow'
import { PagedList } from '@/components/PagedList'
import { Tag } from '@/components/Tag'
import { callName } from '../describe'
import { useAnsweredCalls, useCallName } from '../hooks'

export const CallTag = ({ callId }: { callId: string }) => <Tag icon="video" label={useCallName(callId)} />

function ChosenCall({ callId, onUnlink }: { callId: string; onUnlink: () => void }) {
  const { t } = useTranslation()
  const call = useCallName(callId)
  const name = t('journal.call.unlink', { call })
  return <Chip selected icon="video" trailingIcon="xmark" label={call} aria-label={name} onPress={onUnlink} />
}

function CallList({ onPick }: { onPick: (callId: string) => void }) {
  const { t } = useTranslation()
  return (
    <PagedList
      layout="rows"
      query={useAnsweredCalls()}
      empty={<EmptyState icon="video" title={t('journal.call.none.title')} message={t('journal.call.none.message')} />}
      renderItem={(call) => (
        <ListRow
          icon="video"
          title={callName(call)}
          subtitle={t('journal.call.minutes', { count: Math.ceil(call.durationSec / 60) })}
          onPress={() => onPick(call.id)}
        />
      )}
    />
  )
}

export function CallPicker({ value, onChange }: { value: string | null; onChange: (callId: string | null) => void }) {
  const { t } = useTranslation()
  const [open, setOpen] = useState(false)
  function pick(callId: string) {
    setOpen(false)
    onChange(callId)
  }
  return (
    <Field label={t('journal.call.label')}>
      <View className="flex-row">
        {value ? (
          <ChosenCall callId={value} onUnlink={() => onChange(null)} />
        ) : (
          <Chip icon="plus" label={t('journal.call.link')} onPress={() => setOpen(true)} />
        )}
      </View>
      <Dialog visible={open} title={t('journal.call.link')} scroll={false} onClose={() => setOpen(false)}>
        <CallList onPick={pick} />
      </Dialog>
    </Field>
  )
}
