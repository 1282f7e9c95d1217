import type { SheetFilter } from '@tandem/domain/sheets/contract'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip, ChoiceChips, type Option } from '@/components/Chips'
import { Dialog } from '@/components/Dialog'
import { LanguagePicker } from '@/components/LanguagePicker'
import { TagRow } from '@/components/Tag'
import { levelOptions, skillOptions } from '@/components/traits'

interface FilterChipProps<Value> {
  label: string
  anyLabel: string
  options: readonly Option<Value>[]
  value: Value | undefined
  onChange: (value: Value | undefined) => void
}

function FilterChip<Value>({ label, anyLabel, options, value, onChange }: FilterChipProps<Value>) {
  const { t } = useTranslation()
  const [open, setOpen] = useState(false)
  const shown = options.find((option) => option.value === value)?.label ?? anyLabel
  return (
    <>
      <Chip
        label={shown}
        aria-label={t('common.labelled', { label, value: shown })}
        selected={value !== undefined}
        trailingIcon="chevron-down"
        onPress={() => setOpen(true)}
      />
      <Dialog visible={open} title={label} onClose={() => setOpen(false)}>
        <ChoiceChips<Value | undefined>
          hideLabel
          closesDialog
          label={label}
          options={[{ value: undefined, label: anyLabel }, ...options]}
          value={value}
          onChange={(chosen) => {
            setOpen(false)
            onChange(chosen)
          }}
        />
      </Dialog>
    </>
  )
}

export function SheetFilters({ filter, onChange }: { filter: SheetFilter; onChange: (filter: SheetFilter) => void }) {
  const { t } = useTranslation()
  return (
    <TagRow>
      <LanguagePicker
        hideLabel
        label={t('sheets.fields.language')}
        value={filter.language}
        onChange={(language) => onChange({ ...filter, language })}
        onClear={() => onChange({ ...filter, language: undefined })}
      />
      <FilterChip
        label={t('sheets.fields.level')}
        anyLabel={t('sheets.filters.anyLevel')}
        options={levelOptions}
        value={filter.level}
        onChange={(level) => onChange({ ...filter, level })}
      />
      <FilterChip
        label={t('sheets.fields.skill')}
        anyLabel={t('sheets.filters.anySkill')}
        options={skillOptions()}
        value={filter.skill}
        onChange={(skill) => onChange({ ...filter, skill })}
      />
    </TagRow>
  )
}
