import { sheetLimits, type ActivitySheet } from '@tandem/domain/sheets/sheet'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { ChoiceChips, MultiChips } from '@/components/Chips'
import { EditConflictDialog } from '@/components/EditConflictDialog'
import { FormField } from '@/components/FormField'
import { LanguagePicker } from '@/components/LanguagePicker'
import { RichTextEditor } from '@/components/RichTextEditor'
import { Screen } from '@/components/Screen'
import { Text } from '@/components/Text'
import { levelOptions, skillOptions } from '@/components/traits'
import { useEdit } from '@/hooks/useEdit'
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen'
import { useField } from '@/hooks/useSchemaForm'
import { formatList, languageName, skillName } from '@/i18n/format'
import { confirmDiscard } from '@/stores/confirm'
import { showToast } from '@/stores/toast'
import { useSheetForm } from '../useSheetForm'

interface SheetFormProps {
  title: string
  draftKey: string
  sheet?: ActivitySheet
  onSaved: (sheet: ActivitySheet) => void
}

export function SheetForm({ title, draftKey, sheet, onSaved }: SheetFormProps) {
  const { t } = useTranslation()
  const { form, saved, hasDraft, clearDraft, discardDraft } = useSheetForm(draftKey, sheet)
  const { control } = form
  const save = useEdit('saveSheet', {
    form,
    saved,
    toInput: (changes, whole) => ({ ...(sheet ? changes : whole), sheetId: form.getValues('sheetId') }),
    onSuccess(stored) {
      clearDraft()
      if (stored.status === 'pending') showToast(t('sheets.editor.sent'))
      onSaved(stored)
    },
  })

  const footer = !useKeyboardOpen() && (
    <>
      <Banner tone="danger" message={form.formError} />
      <Button icon="paper-plane" label={t('sheets.editor.submit')} loading={save.isPending} onPress={save.submit} />
    </>
  )

  return (
    <Screen title={title} back="/sheets" footer={footer}>
      {sheet?.status === 'approved' && <Banner tone="warning" message={t('sheets.editor.approvedNote')} />}
      <Banner tone="warning" title={t('sheets.status.rejected')} message={sheet?.reason ?? undefined} />
      <FormField control={control} name="title" label={t('sheets.fields.title')} limit={sheetLimits.title} />
      <LanguagePicker label={t('sheets.fields.language')} {...useField(control, 'language')} />
      <ChoiceChips label={t('sheets.fields.level')} options={levelOptions} {...useField(control, 'level')} />
      <MultiChips label={t('sheets.fields.skills')} options={skillOptions()} {...useField(control, 'skills')} />
      <FormField
        as={RichTextEditor}
        control={control}
        name="body"
        label={t('sheets.fields.body')}
        placeholder={t('sheets.fields.bodyPlaceholder')}
        limit={sheetLimits.body}
      />
      {!sheet && <Banner message={t('sheets.editor.newNote')} />}
      {hasDraft && (
        <View className="flex-row items-center gap-2">
          <Text variant="small" tone="muted" className="flex-1">
            {t('sheets.editor.draftKept')}
          </Text>
          <Button
            small
            variant="ghost"
            tone="danger"
            label={t('sheets.editor.discard')}
            onPress={async () => (await confirmDiscard()) && discardDraft()}
          />
        </View>
      )}
      <EditConflictDialog
        conflict={save.conflict}
        fields={{
          title: { label: t('sheets.fields.title') },
          language: { label: t('sheets.fields.language'), show: (code) => code && languageName(code) },
          level: { label: t('sheets.fields.level') },
          skills: { label: t('sheets.fields.skills'), show: (skills) => formatList(skills.map(skillName)) },
          body: { label: t('sheets.fields.body') },
        }}
      />
    </Screen>
  )
}
