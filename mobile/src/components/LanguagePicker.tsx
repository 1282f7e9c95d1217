import { findLanguages, listLanguages } from '@tandem/domain/common/language-search'
import { languageOwnName } from '@tandem/domain/common/languages'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, View } from 'react-native'
import { useWide } from '@/hooks/useLook'
import { languageName } from '@/i18n/format'
import { Chip } from './Chips'
import { Dialog } from './Dialog'
import { Field, type FieldProps } from './Field'
import { Tappable } from './Tappable'
import { languageProps, Text } from './Text'
import { SearchField } from './TextField'

interface LanguageListProps {
  exclude?: readonly string[]
  onPick: (language: string) => void
}

function LanguageList({ exclude = [], onPick }: LanguageListProps) {
  const { t } = useTranslation()
  const [search, setSearch] = useState('')
  const [languages] = useState(() => listLanguages(languageName))
  const found = findLanguages(search, languages).filter((code) => !exclude.includes(code))
  return (
    <>
      <View className="px-5 pb-2 pt-1">
        <SearchField
          label={t('common.languages.search')}
          value={search}
          onChange={setSearch}
          autoFocus={useWide()}
          onSubmitEditing={() => search.trim() && found[0] && onPick(found[0])}
        />
      </View>
      <FlatList
        data={found}
        keyExtractor={(code) => code}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        ListEmptyComponent={
          <Text tone="muted" className="p-5">
            {t('common.languages.none')}
          </Text>
        }
        renderItem={({ item: code }) => (
          <Tappable
            aria-label={languageName(code)}
            onPress={() => onPick(code)}
            className="min-h-12 flex-row items-center justify-between gap-3 px-5 web:hover:bg-sunken"
          >
            <Text variant="strong">{languageName(code)}</Text>
            <Text variant="small" tone="muted" numberOfLines={1} className="shrink" {...languageProps(code)}>
              {languageOwnName(code)}
            </Text>
          </Tappable>
        )}
      />
    </>
  )
}

function LanguageOpener({
  label,
  text,
  adds,
  exclude,
  onPick,
}: LanguageListProps & { label: string; text: string; adds?: boolean }) {
  const { t } = useTranslation()
  const [open, setOpen] = useState(false)
  function pick(language: string) {
    setOpen(false)
    onPick(language)
  }
  return (
    <>
      <Chip
        label={text}
        aria-label={t('common.labelled', { label, value: text })}
        icon={adds ? 'plus' : 'language'}
        trailingIcon={adds ? undefined : 'chevron-down'}
        onPress={() => setOpen(true)}
      />
      <Dialog visible={open} title={label} scroll={false} onClose={() => setOpen(false)}>
        <LanguageList exclude={exclude} onPick={pick} />
      </Dialog>
    </>
  )
}

interface PickerProps extends FieldProps {
  label: string
  hideLabel?: boolean
  exclude?: readonly string[]
}

/** One language. With `onClear` it is a filter, which reads "Any language" while empty. */
export function LanguagePicker(
  props: PickerProps & { value: string | undefined; onChange: (language: string) => void; onClear?: () => void },
) {
  const { label, hideLabel, hint, error, exclude, value, onChange, onClear } = props
  const { t } = useTranslation()
  const text = value ? languageName(value) : t(onClear ? 'common.languages.any' : 'common.languages.choose')
  return (
    <Field label={hideLabel ? undefined : label} hint={hint} error={error}>
      <View className="flex-row">
        {value && onClear ? (
          <ChosenLanguage language={value} onRemove={onClear} />
        ) : (
          <LanguageOpener label={label} text={text} exclude={exclude} onPick={onChange} />
        )}
      </View>
    </Field>
  )
}

function ChosenLanguage({ language, onRemove }: { language: string; onRemove: () => void }) {
  const { t } = useTranslation()
  const name = languageName(language)
  return (
    <Chip selected label={name} aria-label={t('common.remove', { name })} trailingIcon="xmark" onPress={onRemove} />
  )
}

/** Several languages, up to `max`. */
export function LanguagesPicker(
  props: PickerProps & { value: readonly string[]; onChange: (languages: string[]) => void; max: number },
) {
  const { label, hideLabel, hint, error, exclude = [], value, onChange, max } = props
  const { t } = useTranslation()
  return (
    <Field label={hideLabel ? undefined : label} hint={hint} error={error}>
      <View className="flex-row flex-wrap gap-2">
        {value.map((language) => (
          <ChosenLanguage
            key={language}
            language={language}
            onRemove={() => onChange(value.filter((one) => one !== language))}
          />
        ))}
        {value.length < max && (
          <LanguageOpener
            adds
            label={label}
            text={t('common.languages.add')}
            exclude={[...exclude, ...value]}
            onPick={(language) => onChange([...value, language])}
          />
        )}
      </View>
    </Field>
  )
}
