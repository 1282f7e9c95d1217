import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { toDateValue } from '@/components/dateValue'
import { useNotebookState } from '../hooks'

interface JournalOfferProps {
  link: 'callSessionId' | 'meetingId'
  id: string
  at: string
  variant: 'ghost' | 'outline'
}

/** Starts a journal entry that is linked to a call or a meeting, or opens the one that is. */
export function JournalOffer({ link, id, at, variant }: JournalOfferProps) {
  const { t } = useTranslation()
  const router = useRouter()
  const entryId = useNotebookState(({ journal }) => journal.find((entry) => entry[link] === id)?.id)
  const href = entryId ? `/journal/${entryId}` : `/journal/write?${link}=${id}&date=${toDateValue(new Date(at))}`
  return (
    <Button
      small
      variant={variant}
      label={t(`meetings.journal.${entryId ? 'read' : 'write'}`)}
      onPress={() => router.push(href)}
    />
  )
}
