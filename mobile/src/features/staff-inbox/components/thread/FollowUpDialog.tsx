import type { Thread } from '@tandem/domain/support/thread'
import { addDays } from 'date-fns/addDays'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { Chip } from '@/components/Chips'
import { DateField } from '@/components/DateField'
import { fromDateValue, toDateValue } from '@/components/dateValue'
import { Dialog } from '@/components/Dialog'
import { Text } from '@/components/Text'
import { useWrite } from '@/hooks/useApi'
import { errorMessage } from '@/i18n/format'

const USUAL_DAYS = [1, 3, 7, 14]

interface FollowUpDialogProps {
  thread: Thread
  /** At the university, which may differ from the device's. */
  today: string
  onClose: () => void
}

export function FollowUpDialog({ thread, today, onClose }: FollowUpDialogProps) {
  const { t } = useTranslation()
  const [picked, setPicked] = useState(thread.followUpOn ?? '')
  const [error, setError] = useState<string>()
  const save = useWrite('setFollowUp', { onSuccess: onClose, onError: (cause) => setError(errorMessage(cause)) })
  const setTo = (date: string | null) => save.mutate({ learnerId: thread.learner.id, date })

  return (
    <Dialog visible title={t('inbox.followUp.title')} onClose={onClose}>
      <Text tone="muted">{t('inbox.followUp.hint')}</Text>
      <View className="flex-row flex-wrap gap-2">
        {USUAL_DAYS.map((count) => (
          <Chip
            key={count}
            label={t('inbox.followUp.inDays', { count })}
            onPress={() => setTo(toDateValue(addDays(fromDateValue(today), count)))}
          />
        ))}
      </View>
      <DateField label={t('inbox.followUp.date')} min={today} value={picked} error={error} onChange={setPicked} />
      <View className="flex-row flex-wrap justify-end gap-2">
        {thread.followUpOn && (
          <Button variant="outline" tone="neutral" label={t('inbox.followUp.clear')} onPress={() => setTo(null)} />
        )}
        <Button
          label={t('inbox.followUp.set')}
          disabled={!picked}
          loading={save.isPending}
          onPress={() => setTo(picked)}
        />
      </View>
    </Dialog>
  )
}
