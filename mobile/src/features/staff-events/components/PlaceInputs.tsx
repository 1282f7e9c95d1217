import { useTranslation } from 'react-i18next'
import { ChoiceChips } from '@/components/Chips'
import { FormField } from '@/components/FormField'
import { useField } from '@/hooks/useSchemaForm'
import { useAccount } from '@/hooks/useSession'
import type { EventForm } from '../useEventForm'

export function PlaceInputs({ form: { control } }: { form: EventForm }) {
  const { t } = useTranslation()
  const { isPartner } = useAccount().university
  const kind = useField(control, 'online')
  const online = kind.value
  return (
    <>
      <ChoiceChips
        label={t('staffEvents.form.kind')}
        options={[
          { value: false, icon: 'location-dot', label: t('events.inPerson') },
          { value: true, icon: 'video', label: t('events.online') },
        ]}
        hint={t(online && isPartner ? 'staffEvents.form.openTo.partners' : 'staffEvents.form.openTo.own')}
        {...kind}
      />
      <FormField
        control={control}
        name="location"
        label={t(online ? 'staffEvents.form.wayIn' : 'staffEvents.form.place')}
        hint={online ? t('staffEvents.form.wayInHint') : undefined}
        autoCapitalize={online ? 'none' : 'sentences'}
        autoCorrect={!online}
      />
    </>
  )
}
