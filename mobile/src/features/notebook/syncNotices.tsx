import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Tag } from '@/components/Tag'
import { errorMessage } from '@/i18n/format'
import { RefusedChanges } from './components/RefusedChanges'
import { useIsUnsynced, useNotebook, useRefusedIn, useSyncFailure, type Section } from './hooks'

/** The notices above a section's items when a sync has failed or a change was refused. An empty list shows its own failure. */
export function useSyncNotices(section: Section, items: unknown[]): ReactElement | undefined {
  const { t } = useTranslation()
  const { sync } = useNotebook()
  const refused = useRefusedIn(section)
  const failure = useSyncFailure()
  const isBehind = failure !== null && items.length > 0
  if (!isBehind && refused.length === 0) return undefined
  return (
    <View className="gap-3">
      {isBehind && (
        <Banner tone="warning" title={t('notebook.behind')} message={errorMessage(failure)}>
          <View className="items-start pt-1">
            <Button small variant="outline" label={t('common.retry')} onPress={sync} />
          </View>
        </Banner>
      )}
      {refused.length > 0 && <RefusedChanges refused={refused} />}
    </View>
  )
}

export function UnsyncedTag({ id }: { id: string }) {
  const { t } = useTranslation()
  return useIsUnsynced(id) && <Tag icon="clock" label={t('notebook.heldUp')} />
}
