import { freeStarts } from '@tandem/domain/meetings/free-starts'
import type { MeetingPlan } from '@tandem/domain/meetings/meeting'
import { isTimeZone } from '@tandem/domain/profiles/traits'
import type { MyTandem } from '@tandem/domain/tandems/contract'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/Banner'
import { ChoiceChips } from '@/components/Chips'
import { DateField } from '@/components/DateField'
import { toDateValue } from '@/components/dateValue'
import { FormDialog } from '@/components/FormDialog'
import { FormField } from '@/components/FormField'
import { useField } from '@/hooks/useSchemaForm'
import { useAccount } from '@/hooks/useSession'
import { formatDateTime, modeName } from '@/i18n/format'
import { formatMeetingTime, lengthOptions, partnerTimeAt } from '../describe'
import { momentOf, toStart, useMeetingForm } from '../useMeetingForm'

function useFreeStarts({ partner }: MyTandem): number[] {
  const weeks = [useAccount(), partner].flatMap(({ profile, university }) =>
    profile && university && isTimeZone(university.timeZone)
      ? { availability: profile.availability, timeZone: university.timeZone }
      : [],
  )
  return useState(() => (weeks.length === 2 ? freeStarts(weeks, Date.now()) : []))[0]
}

interface MeetingFormDialogProps {
  tandem: MyTandem
  moved?: MeetingPlan
  onClose: () => void
}

export function MeetingFormDialog({ tandem, moved, onClose }: MeetingFormDialogProps) {
  const { t } = useTranslation()
  const { form, send } = useMeetingForm(tandem, moved, onClose)
  const { control, formState } = form
  const starts = useFreeStarts(tandem)
  const [date, time] = useWatch({ control, name: ['date', 'time'] })
  const where = useField(control, 'isVideoCall')
  const moment = momentOf({ date, time })
  const name = tandem.partner.displayName

  function chooseStart(at: number) {
    const start = toStart(new Date(at))
    for (const field of ['date', 'time'] as const) form.setValue(field, start[field], { shouldValidate: true })
  }

  return (
    <FormDialog
      title={t(moved ? 'meetings.form.moveTitle' : 'meetings.propose')}
      submitLabel={t('meetings.form.send')}
      submitting={formState.isSubmitting}
      error={form.formError}
      hasUnsavedText={formState.dirtyFields.place}
      onSubmit={send}
      onClose={onClose}
    >
      <Banner message={moved && t('meetings.form.moveHint', { when: formatMeetingTime(moved), name })} />
      {starts.length > 0 && (
        <ChoiceChips
          label={t('meetings.form.bothFree')}
          options={starts.map((value) => ({ value, label: formatDateTime(value) }))}
          value={moment.getTime()}
          onChange={chooseStart}
        />
      )}
      {/* On iOS a picker unfolds under its field, and needs the whole width. */}
      <View className="flex-row flex-wrap gap-3">
        <View className="min-w-40 flex-1 ios:min-w-full">
          <FormField
            as={DateField}
            control={control}
            name="date"
            label={t('meetings.form.date')}
            min={toDateValue(new Date())}
          />
        </View>
        <View className="min-w-36 flex-1">
          <FormField
            as={DateField}
            control={control}
            name="time"
            mode="time"
            label={t('meetings.form.time')}
            hint={!date || !time || Number.isNaN(moment.getTime()) ? undefined : partnerTimeAt(moment, tandem.partner)}
          />
        </View>
      </View>
      <ChoiceChips
        label={t('meetings.form.length')}
        options={lengthOptions([30, 60, 90, 120], moved)}
        {...useField(control, 'minutes')}
      />
      <ChoiceChips
        label={t('meetings.form.where')}
        options={[
          { value: false, label: modeName('in_person'), icon: 'location-dot' },
          { value: true, label: t('calls.title'), icon: 'video' },
        ]}
        {...where}
      />
      {!where.value && (
        <FormField
          control={control}
          name="place"
          label={t('meetings.form.place')}
          hint={t('meetings.form.placeHint')}
        />
      )}
    </FormDialog>
  )
}
