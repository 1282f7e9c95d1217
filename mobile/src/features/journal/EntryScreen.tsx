import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Button, IconButton } from '@/components/Button'
import { Card } from '@/components/Card'
import { RichText } from '@/components/RichText'
import { Screen } from '@/components/Screen'
import { useConversations } from '@/features/conversation/hooks/useConversations'
import { MissingItem } from '@/features/notebook/components/MissingItem'
import { useConfirmedDelete } from '@/features/notebook/hooks'
import { useGoBack } from '@/hooks/useGoBack'
import { EntryTags } from './components/EntryTags'
import { CallTag } from './components/LinkedCall'
import { MeetingTag } from './components/LinkedMeeting'
import { formatEntryDay } from './describe'
import { useEntryFromUrl } from './hooks'
import { journalDraftKey } from './useEntryForm'

export function EntryScreen() {
  const { t } = useTranslation()
  const router = useRouter()
  const goBack = useGoBack('/journal')
  const remove = useConfirmedDelete()
  const { drafts } = useConversations()
  const { entryId, entry } = useEntryFromUrl()
  if (!entry) return <MissingItem id={entryId} title={t('journal.title')} back="/journal" />

  const removeEntry = async () => {
    if (!(await remove(entry.id, t('journal.deleteTitle')))) return
    drafts.set(journalDraftKey(entry), '')
    goBack()
  }

  return (
    <Screen
      title={formatEntryDay(entry)}
      back="/journal"
      actions={<IconButton icon="trash" tone="danger" label={t('journal.delete')} onPress={removeEntry} />}
      footer={
        <Button
          icon="pen"
          label={t('journal.edit')}
          onPress={() => router.push(`/journal/write?entryId=${entry.id}`)}
        />
      }
    >
      {entry.isOtherVersion && <Banner tone="warning" message={t('journal.otherVersion.message')} />}
      <EntryTags entry={entry} />
      <Card>
        <RichText text={entry.body} />
      </Card>
      {entry.meetingId && <MeetingTag meetingId={entry.meetingId} />}
      {entry.callSessionId && <CallTag callId={entry.callSessionId} />}
    </Screen>
  )
}
