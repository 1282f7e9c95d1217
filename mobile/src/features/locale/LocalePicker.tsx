import { localeCodes, locales, type Locale } from '@tandem/i18n/locales'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Chip } from '@/components/Chips'
import { Dialog } from '@/components/Dialog'
import { ListRow } from '@/components/ListRow'
import { RadioCard } from '@/components/RadioCard'
import { currentLocale } from '@/i18n'
import { keepLocale, NEXT_ACCOUNT, setLocaleUnsentFor } from '@/stores/locale'
import { useSessionStore } from '@/stores/session'

export function LocaleDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation()
  const accountId = useSessionStore(({ session }) => session?.account.id)
  const [failed, setFailed] = useState(false)

  async function pick(locale: Locale) {
    if (!(await keepLocale(locale))) return setFailed(true)
    setLocaleUnsentFor(accountId ?? NEXT_ACCOUNT)
    onClose()
  }
  return (
    <Dialog visible title={t('settings.locale.title')} onClose={onClose}>
      {failed && <Banner tone="danger" message={t('settings.locale.notLoaded')} />}
      <View role="radiogroup" aria-label={t('settings.locale.title')} className="gap-2">
        {localeCodes.map((locale) => (
          <RadioCard
            key={locale}
            title={locales[locale].name}
            language={locale}
            selected={locale === currentLocale()}
            onPress={() => void pick(locale)}
          />
        ))}
      </View>
    </Dialog>
  )
}

/** Shows the language under its own name, so that someone who can read nothing else finds it. */
export function LocalePicker({ as: shape }: { as: 'chip' | 'row' }) {
  const { t } = useTranslation()
  const [isOpen, setOpen] = useState(false)
  const open = () => setOpen(true)
  const [label, value] = [t('settings.locale.title'), locales[currentLocale()].name]
  return (
    <>
      {shape === 'row' ? (
        <ListRow icon="globe" title={label} subtitle={value} onPress={open} />
      ) : (
        <Chip
          icon="globe"
          trailingIcon="chevron-down"
          label={value}
          aria-label={t('common.labelled', { label, value })}
          onPress={open}
        />
      )}
      {isOpen && <LocaleDialog onClose={() => setOpen(false)} />}
    </>
  )
}
