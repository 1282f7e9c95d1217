import type { MyTandem } from '@tandem/domain/tandems/contract'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Dialog } from '@/components/Dialog'
import { EmptyState } from '@/components/EmptyState'
import { PagedList } from '@/components/PagedList'
import { Tappable } from '@/components/Tappable'
import { Text, UserText } from '@/components/Text'
import { SearchField } from '@/components/TextField'
import { usePagedRead } from '@/hooks/useApi'
import { useSearch } from '@/hooks/useSearch'
import { formatDateTime } from '@/i18n/format'

interface SearchDialogProps {
  tandem: MyTandem
  visible: boolean
  onShow: (seq: number) => void
  onClose: () => void
}

/** It stays mounted while closed, so that the reader comes back to the same hits. */
export function SearchDialog({ tandem: { id: tandemId, partner }, visible, onShow, onClose }: SearchDialogProps) {
  const { t } = useTranslation()
  const { search, field } = useSearch()
  const query = usePagedRead('searchChat', { tandemId, search, limit: 30 }, { enabled: visible && search !== '' })

  function show(seq: number) {
    onClose()
    onShow(seq)
  }

  return (
    <Dialog visible={visible} scroll={false} title={t('messages.search.title')} onClose={onClose}>
      <View className="gap-3 px-5 pb-3 pt-1">
        <SearchField autoFocus label={t('messages.search.field')} {...field} />
        {search === '' && <Text tone="muted">{t('messages.search.hint')}</Text>}
      </View>
      {search !== '' && (
        <PagedList
          layout="rows"
          query={query}
          keyOf={({ seq }) => String(seq)}
          empty={
            <EmptyState
              icon="magnifying-glass"
              title={t('messages.search.none')}
              message={t('messages.search.noneHint')}
            />
          }
          renderItem={({ seq, senderId, sentAt, before, match, after }) => (
            <Tappable className="gap-0.5 px-5 py-3 web:hover:bg-sunken" onPress={() => show(seq)}>
              <Text variant="caption" tone="muted" className="text-left">
                {t('reports.messages.byline', {
                  name: senderId === partner.id ? partner.displayName : t('conversation.you'),
                  time: formatDateTime(sentAt),
                })}
              </Text>
              <UserText numberOfLines={3} text={before + match}>
                {before}
                <Text variant="strong" className="bg-warning-soft">
                  {match}
                </Text>
                {after}
              </UserText>
            </Tappable>
          )}
        />
      )}
    </Dialog>
  )
}
