import { JOURNAL_LIMIT, moods, type JournalEntry } from '@tandem/domain/notebook/items'
import { skills } from '@tandem/domain/profiles/traits'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { ChoiceChips, MultiChips } from '@/components/Chips'
import { FormDateField } from '@/components/DateField'
import { FormRichTextEditor } from '@/components/RichTextEditor'
import { Screen } from '@/components/Screen'
import { skillIcons } from '@/components/traitIcons'
import { skillName } from '@/i18n/format'
import { moodIcons, moodName } from '../describe'
import { useEntryForm } from '../useEntryForm'
import { CallPicker } from './LinkedCall'

export function EntryEditor({ entry }: { entry?: JournalEntry }) {
  const { t } = useTranslation()
  const { form, save, isRestored } = useEntryForm(entry)
  const { control, formState } = form
  const mood = useController({ control, name: 'mood' }).field
  const practised = useController({ control, name: 'skills' }).field
  const call = useController({ control, name: 'callSessionId' }).field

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
      <FormDateField control={control} name="date" label={t('journal.date')} />
      <FormRichTextEditor
        control={control}
        name="body"
        label={t('journal.body')}
        placeholder={t('journal.placeholder')}
        limit={JOURNAL_LIMIT}
      />
      <ChoiceChips
        label={t('journal.mood')}
        options={moods.map((value) => ({ value, label: moodName(value), icon: moodIcons[value] }))}
        value={mood.value}
        onChange={mood.onChange}
      />
      <MultiChips
        label={t('journal.skills')}
        options={skills.map((value) => ({ value, label: skillName(value), icon: skillIcons[value] }))}
        value={practised.value}
        onChange={practised.onChange}
      />
      <CallPicker value={call.value} onChange={call.onChange} />
    </Screen>
  )
}
