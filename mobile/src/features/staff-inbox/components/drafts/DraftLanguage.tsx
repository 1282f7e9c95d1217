import type { ThreadDetail } from '@tandem/domain/support/contract'
import { locales } from '@tandem/i18n/locales'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Chip, ChoiceChips } from '@/components/Chips'
import { Dialog } from '@/components/Dialog'
import { localeOptions } from '@/components/PlaceholderField'
import { Text } from '@/components/Text'
import { useWide } from '@/hooks/useLook'
import { currentLocale } from '@/i18n'
import type { PickedDraft } from '../../hooks/usePickedDraft'
import { LearnerQuestion } from './LearnerQuestion'

function InOwnLanguage({ picked: { textIn, isEdited } }: { picked: PickedDraft }) {
  const { t } = useTranslation()
  return (
    <View className="gap-1">
      {isEdited && (
        <Text variant="caption" tone="warning">
          {t('drafting.withoutEdits')}
        </Text>
      )}
      <Text variant="small">{textIn(currentLocale())?.replace(/\n+/g, '\n')}</Text>
    </View>
  )
}

/** Names the draft's language, changes it, and shows the draft in the coordinator's own. */
export function LanguageSwitch({ picked, detail }: { picked: PickedDraft; detail: ThreadDetail }) {
  const { t } = useTranslation()
  const { locale, switchTo } = picked
  const wide = useWide()
  const isForeign = locale !== currentLocale()
  const [isChoosing, setChoosing] = useState(false)
  return (
    <>
      <Chip
        icon="language"
        label={locales[locale].name}
        aria-label={t('drafting.writtenIn', { language: locale })}
        onPress={() => setChoosing(true)}
      />
      {wide && isForeign && (
        <Chip label={t('drafting.readIn', { language: currentLocale() })} onPress={() => setChoosing(true)} />
      )}
      <Dialog visible={isChoosing} title={t('drafting.language')} onClose={() => setChoosing(false)}>
        <ChoiceChips
          hideLabel
          closesDialog
          label={t('drafting.language')}
          options={localeOptions}
          value={locale}
          onChange={(next) => switchTo(next).then(() => setChoosing(false))}
        />
        {isForeign && (
          <>
            <LearnerQuestion detail={detail} />
            <InOwnLanguage picked={picked} />
          </>
        )}
      </Dialog>
    </>
  )
}
