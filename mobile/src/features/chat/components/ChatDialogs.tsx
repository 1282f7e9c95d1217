import { useIsFocused } from 'expo-router'
import { MeetingFormDialog } from '@/features/meetings/components/MeetingFormDialog'
import { MeetingsDialog } from '@/features/meetings/components/MeetingsDialog'
import { i18n } from '@/i18n'
import { useOpenChat, type useChatState } from '../openChat'
import type { ChatMenuItem } from './ChatMenu'
import { SearchDialog } from './SearchDialog'
import { SheetPickerDialog } from './SheetPickerDialog'

type ChatState = ReturnType<typeof useChatState>

export const dialogMenuItems = (open: ChatState['openDialog']): ChatMenuItem[] => [
  { label: i18n.t('meetings.propose'), icon: 'calendar-plus', tone: 'primary', run: () => open({ name: 'plan' }) },
  { label: i18n.t('messages.sheet.choose'), icon: 'file-lines', tone: 'accent', run: () => open({ name: 'sheets' }) },
  { label: i18n.t('meetings.title'), icon: 'clock', tone: 'neutral', run: () => open({ name: 'meetings' }) },
  {
    label: i18n.t('messages.search.title'),
    icon: 'magnifying-glass',
    tone: 'neutral',
    run: () => open({ name: 'search' }),
  },
]

export function ChatDialogs({ dialog, onClose }: { dialog: ChatState['dialog']; onClose: () => void }) {
  const { tandem, showMessage, planMeeting } = useOpenChat()
  // The meetings lead on to the journal, which their dialog would cover.
  const isFocused = useIsFocused()
  return (
    <>
      <SearchDialog tandem={tandem} visible={dialog?.name === 'search'} onShow={showMessage} onClose={onClose} />
      {dialog?.name === 'sheets' && <SheetPickerDialog tandem={tandem} onClose={onClose} />}
      {dialog?.name === 'meetings' && isFocused && (
        <MeetingsDialog tandem={tandem} onPlan={planMeeting} onClose={onClose} />
      )}
      {dialog?.name === 'plan' && <MeetingFormDialog tandem={tandem} moved={dialog.moved} onClose={onClose} />}
    </>
  )
}
