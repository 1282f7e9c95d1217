import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { MissingItem } from '@/features/notebook/components/MissingItem'
import { EntryEditor } from './components/EntryEditor'
import { useEntryFromUrl } from './hooks'

export function WriteEntryScreen() {
  const { t } = useTranslation()
  const { entryId, entry } = useEntryFromUrl()
  // The editor keeps the entry that it opened, whatever a sync does to it meanwhile.
  const [opened, setOpened] = useState(entry)
  if (entry && !opened) setOpened(entry)
  return entryId && !opened ? (
    <MissingItem id={entryId} title={t('journal.edit')} back="/journal" />
  ) : (
    <EntryEditor entry={opened} />
  )
}
