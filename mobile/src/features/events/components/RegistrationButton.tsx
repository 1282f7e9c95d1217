import { phaseOf, type LearnerEvent } from '@tandem/domain/events/event'
import { useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Text } from '@/components/Text'
import { useWrite } from '@/hooks/useApi'
import { readKey } from '@/services/queries'
import { confirm } from '@/stores/confirm'
import { useOnline } from '@/stores/connection'
import { showToast } from '@/stores/toast'

/** For an event that is open or full. */
export function RegistrationButton({ event }: { event: LearnerEvent }) {
  const { t } = useTranslation()
  const client = useQueryClient()
  const offline = !useOnline()
  const input = { eventId: event.id }
  const full = phaseOf(event) === 'full'

  function onSuccess(changed: LearnerEvent) {
    client.setQueryData(readKey('getEvent', input), changed)
    showToast(t(changed.registered ? 'events.registered' : 'events.registrationCancelled'))
  }
  const register = useWrite('registerForEvent', { onSuccess })
  const cancel = useWrite('cancelRegistration', { onSuccess })

  async function giveUpPlace() {
    const question = {
      title: t('events.giveUp.title'),
      message: t('events.giveUp.message'),
      confirmLabel: t('events.giveUp.confirm'),
      cancelLabel: t('events.giveUp.keep'),
      destructive: true,
    }
    if (!full || (await confirm(question))) cancel.mutate(input)
  }

  if (event.registered) {
    return (
      <Button
        variant="outline"
        tone="danger"
        label={t('events.cancelRegistration')}
        disabled={offline}
        loading={cancel.isPending}
        onPress={giveUpPlace}
      />
    )
  }
  return (
    <>
      {full && (
        <Text variant="small" tone="muted" className="text-center">
          {t('events.fullHint')}
        </Text>
      )}
      <Button
        label={t(full ? 'events.tag.full' : 'events.register')}
        disabled={full || offline}
        loading={register.isPending}
        onPress={() => register.mutate(input)}
      />
    </>
  )
}
