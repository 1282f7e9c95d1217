import { Refusal } from '@tandem/domain/common/refusal'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import { errorMessage } from '@/i18n/format'
import { isRefused } from '@/services/queries'
import { useOnline } from '@/stores/connection'
import { Button } from './Button'
import { EmptyState } from './EmptyState'

export interface Loadable<Data> {
  data: Data | undefined
  error: Error | null
  refetch: () => unknown
}

export function Spinner() {
  const { t } = useTranslation()
  return (
    <View className="items-center p-8">
      <ActivityIndicator size={28} aria-label={t('common.loading')} />
    </View>
  )
}

/** Shows its children once there is data, saved data included; until then a spinner, the error or "You're offline". */
export function QueryState<Data>({ query, children }: { query: Loadable<Data>; children: (data: Data) => ReactNode }) {
  const { t } = useTranslation()
  const online = useOnline()
  const refused = isRefused(query)
  if (query.data !== undefined && !refused) return children(query.data)
  if (!online && !refused)
    return <EmptyState icon="wifi" tone="warning" title={t('common.offline')} message={t('common.offlineHint')} />
  if (!query.error) return <Spinner />
  if (query.error instanceof Refusal && query.error.code === 'not_found')
    return <EmptyState icon="ban" tone="neutral" title={t('common.gone')} message={errorMessage(query.error)} />
  return (
    <EmptyState
      icon="triangle-exclamation"
      tone="danger"
      title={t('common.failed')}
      message={errorMessage(query.error)}
    >
      <Button small variant="outline" label={t('common.retry')} onPress={() => query.refetch()} />
    </EmptyState>
  )
}
