import type { JournalEntry } from '@tandem/domain/notebook/items'
import { useRouter } from 'expo-router'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/Card'
import { Text, UserText } from '@/components/Text'
import { formatEntryDay, previewOf } from '../describe'
import { EntryTags } from './EntryTags'

export const EntryCard = memo(function EntryCard({ entry }: { entry: JournalEntry }) {
  // Draws its date again when the language changes.
  useTranslation()
  const router = useRouter()
  return (
    <Card onPress={() => router.push(`/journal/${entry.id}`)}>
      <Text variant="heading" className="text-left">
        {formatEntryDay(entry)}
      </Text>
      <UserText numberOfLines={3}>{previewOf(entry)}</UserText>
      <EntryTags entry={entry} />
    </Card>
  )
})
