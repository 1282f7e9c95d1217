import { Refusal } from '@tandem/domain/common/refusal'
import { sheetLimits, type ActivitySheet } from '@tandem/domain/sheets/sheet'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { ChoiceChips, MultiChips } from '@/components/Chips'
import { LanguagePicker } from '@/components/LanguagePicker'
import { FormRichTextEditor } from '@/components/RichTextEditor'
import { Screen } from '@/components/Screen'
import { Text } from '@/components/Text'
import { FormTextField } from '@/components/TextField'
import { levelOptions, skillOptions } from '@/components/traitOptions'
import { useWrite } from '@/hooks/useApi'
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen'
import { useField } from '@/hooks/useSchemaForm'
import { confirm, confirmDiscard } from '@/stores/confirm'
import { showToast } from '@/stores/toast'
import { useSheetForm } from '../useSheetForm'

interface SheetFormProps {
  title: string
  draftKey: string
  sheet?: ActivitySheet
  onSaved: (sheet: ActivitySheet) => void
}

const isOutdated = (error: Error) => error instanceof Refusal && error.details.field === 'basedOn'

export function SheetForm({ title, draftKey, sheet, onSaved }: SheetFormProps) {
  const { t } = useTranslation()
  const { form, hasDraft, forgetDraft, discardDraft } = useSheetForm(draftKey, sheet)
  const { control } = form
  const save = useWrite('saveSheet', {
    onError: (error) => (isOutdated(error) ? void offerToReplace() : form.showRefusal(error)),
    onSuccess(saved) {
      forgetDraft()
      if (saved.status === 'pending') showToast(t('sheets.editor.sent'))
      onSaved(saved)
    },
  })
  const submit = form.handleSubmit((fields) => save.mutate(fields))

  async function offerToReplace(): Promise<void> {
    const replaces = await confirm({
      title: t('sheets.editor.outdated.title'),
      message: t('sheets.editor.outdated.message'),
      confirmLabel: t('sheets.editor.outdated.replace'),
      cancelLabel: t('common.discard.keep'),
      destructive: true,
    })
    if (replaces) await form.handleSubmit(({ basedOn, ...fields }) => save.mutate(fields))()
  }

  const footer = !useKeyboardOpen() && (
    <>
      <Banner tone="danger" message={form.formError} />
      <Button icon="paper-plane" label={t('sheets.editor.submit')} loading={save.isPending} onPress={submit} />
    </>
  )

  return (
    <Screen title={title} back="/sheets" footer={footer}>
      {sheet?.status === 'approved' && <Banner tone="warning" message={t('sheets.editor.approvedNote')} />}
      <Banner tone="warning" title={t('sheets.status.rejected')} message={sheet?.reason ?? undefined} />
      <FormTextField control={control} name="title" label={t('sheets.fields.title')} limit={sheetLimits.title} />
      <LanguagePicker label={t('sheets.fields.language')} {...useField(control, 'language')} />
      <ChoiceChips label={t('sheets.fields.level')} options={levelOptions} {...useField(control, 'level')} />
      <MultiChips label={t('sheets.fields.skills')} options={skillOptions()} {...useField(control, 'skills')} />
      <FormRichTextEditor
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
    </Screen>
  )
}
