import type { ActivitySheet } from '@tandem/domain/sheets/sheet'
import { useLocalSearchParams, useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { IconButton } from '@/components/Button'
import { Card } from '@/components/Card'
import { Screen } from '@/components/Screen'
import { Text } from '@/components/Text'
import { useConversations } from '@/features/conversation/hooks/useConversations'
import { useRead, useWrite } from '@/hooks/useApi'
import { useGoBack } from '@/hooks/useGoBack'
import { useAccount } from '@/hooks/useSession'
import { confirm } from '@/stores/confirm'
import { showToast } from '@/stores/toast'
import { SendSheetButton } from './components/SendSheetButton'
import { isGone, SheetQueryState } from './components/SheetQueryState'
import { SheetText, statusLooks } from './components/SheetText'
import { sheetDraftKey } from './hooks'

function AuthorActions({ sheet: { id, title } }: { sheet: ActivitySheet }) {
  const { t } = useTranslation()
  const router = useRouter()
  const goBack = useGoBack('/sheets')
  const { drafts } = useConversations()
  const remove = useWrite('deleteSheet', {
    onSuccess() {
      drafts.set(sheetDraftKey(id), '')
      showToast(t('sheets.remove.done'))
      goBack()
    },
  })

  async function askToRemove() {
    const question = { title: t('sheets.remove.title', { title }), message: t('sheets.remove.message') }
    if (await confirm({ ...question, confirmLabel: t('common.delete'), destructive: true }))
      remove.mutate({ sheetId: id })
  }

  return (
    <>
      <IconButton icon="pen" label={t('common.edit')} onPress={() => router.push(`/sheets/${id}/edit`)} />
      <IconButton
        icon="trash"
        tone="danger"
        label={t('common.delete')}
        loading={remove.isPending}
        onPress={askToRemove}
      />
    </>
  )
}

function StatusNote({ sheet: { status, reason } }: { sheet: ActivitySheet }) {
  const { t } = useTranslation()
  if (status === 'approved') return null
  return (
    <Banner {...statusLooks[status]} title={t(`sheets.status.${status}`)} message={reason ?? t('sheets.pendingNote')}>
      {status === 'rejected' && <Text variant="label">{t('sheets.rejectedNote')}</Text>}
    </Banner>
  )
}

export function SheetScreen() {
  const { t } = useTranslation()
  const { sheetId } = useLocalSearchParams<{ sheetId: string }>()
  const { id } = useAccount()
  const query = useRead('getSheet', { sheetId })
  const own = query.data?.authorId === id && !isGone(query) ? query.data : undefined
  return (
    <Screen title={t('sheets.one')} back="/sheets" actions={own && <AuthorActions sheet={own} />}>
      <SheetQueryState query={query}>
        {(sheet) => (
          <>
            <StatusNote sheet={sheet} />
            <Card>
              <SheetText sheet={sheet} />
            </Card>
            {sheet.status === 'approved' && <SendSheetButton sheetId={sheet.id} />}
          </>
        )}
      </SheetQueryState>
    </Screen>
  )
}
