import { locales } from '@tandem/i18n/locales'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { Chip, ChoiceChips } from '@/components/Chips'
import { Dialog } from '@/components/Dialog'
import { Text } from '@/components/Text'
import { currentLocale } from '@/i18n'
import type { PickedDraft } from '../../hooks/usePickedDraft'
import { localeOptions } from '../replies/labels'

/** Shows the language of the draft in the reply, and changes it. */
export function LanguageSwitch({ picked: { locale, switchTo } }: { picked: PickedDraft }) {
  const { t } = useTranslation()
  const [isChoosing, setChoosing] = useState(false)
  return (
    <>
      <Chip
        label={locales[locale].name}
        aria-label={t('drafting.writtenIn', { language: locale })}
        trailingIcon="chevron-down"
        onPress={() => setChoosing(true)}
      />
      <Dialog visible={isChoosing} title={t('drafting.language')} onClose={() => setChoosing(false)}>
        <ChoiceChips
          hideLabel
          closesDialog
          label={t('drafting.language')}
          options={localeOptions}
          value={locale}
          onChange={(next) => switchTo(next).then(() => setChoosing(false))}
        />
      </Dialog>
    </>
  )
}

export function InOwnLanguage({ picked: { textIn, isEdited } }: { picked: PickedDraft }) {
  const { t } = useTranslation()
  return (
    <ScrollView tabIndex={0} className="max-h-36 grow-0 rounded-lg bg-sunken">
      <View className="gap-1 px-3 py-2">
        {isEdited && (
          <Text variant="caption" tone="warning">
            {t('drafting.withoutEdits')}
          </Text>
        )}
        <Text variant="small">{textIn(currentLocale())?.replace(/\n+/g, '\n')}</Text>
      </View>
    </ScrollView>
  )
}
