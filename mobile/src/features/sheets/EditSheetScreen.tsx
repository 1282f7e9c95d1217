import type { ActivitySheet } from '@tandem/domain/sheets/sheet'
import { useLocalSearchParams, useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Screen } from '@/components/Screen'
import { useDraft } from '@/features/conversation/hooks/useConversations'
import { useRead } from '@/hooks/useApi'
import { useIfFocused } from '@/hooks/useGoBack'
import { SheetForm } from './components/SheetForm'
import { SheetQueryState } from './components/SheetQueryState'
import { sheetDraftKey, useNewSheetDraft } from './hooks'

export function NewSheetScreen() {
  const { t } = useTranslation()
  const router = useRouter()
  const showSheet = useIfFocused(({ id }: ActivitySheet) => router.replace(`/sheets/${id}`))
  useNewSheetDraft(showSheet)
  return <SheetForm title={t('sheets.create')} draftKey={sheetDraftKey()} onSaved={showSheet} />
}

export function EditSheetScreen() {
  const { t } = useTranslation()
  const { sheetId } = useLocalSearchParams<{ sheetId: string }>()
  const query = useRead('getSheet', { sheetId })
  const router = useRouter()
  const showSheet = useIfFocused(() => router.dismissTo(`/sheets/${sheetId}`))
  const title = t('sheets.editor.editTitle')
  const draftKey = sheetDraftKey(sheetId)

  // A draft opens also when its sheet cannot be loaded, or was deleted on another device.
  if (useDraft(draftKey) || query.data)
    return <SheetForm title={title} draftKey={draftKey} sheet={query.data} onSaved={showSheet} />
  return (
    <Screen title={title} back="/sheets">
      <SheetQueryState query={query}>{() => null}</SheetQueryState>
    </Screen>
  )
}
