import { JOURNAL_LIMIT, moods, type JournalEntry } from '@tandem/domain/notebook/items'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { ChoiceChips, MultiChips } from '@/components/Chips'
import { DateField } from '@/components/DateField'
import { FormField } from '@/components/FormField'
import { RichTextEditor } from '@/components/RichTextEditor'
import { Screen } from '@/components/Screen'
import { skillOptions } from '@/components/traits'
import { useField } from '@/hooks/useSchemaForm'
import { moodIcons, moodName } from '../describe'
import { useEntryForm } from '../useEntryForm'
import { CallPicker } from './LinkedCall'
import { LinkedMeetingField } from './LinkedMeeting'

export function EntryEditor({ entry }: { entry?: JournalEntry }) {
  const { t } = useTranslation()
  const { form, save, isRestored } = useEntryForm(entry)
  const { control, formState } = form

  return (
    <Screen
      title={t(entry ? 'journal.edit' : 'journal.new')}
      subtitle={t('journal.private')}
      back="/journal"
      footer={
        <>
          <Banner tone="danger" message={form.formError} />
          <Button label={t('common.save')} icon="check" loading={formState.isSubmitting} onPress={save} />
        </>
      }
    >
      {isRestored && <Banner message={t('journal.draftRestored')} />}
      <FormField as={DateField} control={control} name="date" label={t('journal.date')} />
      <FormField
        as={RichTextEditor}
        control={control}
        name="body"
        label={t('journal.body')}
        placeholder={t('journal.placeholder')}
        limit={JOURNAL_LIMIT}
      />
      <ChoiceChips
        label={t('journal.mood')}
        options={moods.map((value) => ({ value, label: moodName(value), icon: moodIcons[value] }))}
        {...useField(control, 'mood')}
      />
      <MultiChips label={t('journal.skills')} options={skillOptions()} {...useField(control, 'skills')} />
      <LinkedMeetingField {...useField(control, 'meetingId')} />
      <CallPicker {...useField(control, 'callSessionId')} />
    </Screen>
  )
}
