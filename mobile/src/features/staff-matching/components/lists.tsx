import type { PropsWithChildren, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton } from '@/components/Button'
import { Text } from '@/components/Text'
import { Checkbox } from '@/components/Toggles'
import type { Selection } from '@/hooks/useSelection'

// What the tabs' lists have in common.

export const LIST_WIDTH = 460

export interface TabProps {
  language: string | undefined
  /** The control that sets `language`, which holds across the tabs. */
  filter: ReactNode
}

interface TickProps<Item extends { id: string }> extends PropsWithChildren {
  ticked: Selection<Item>
}

/** Heads a list of tickable rows, in line with their boxes. Children go to the right of the caption. */
export function SelectAll<Item extends { id: string }>(props: TickProps<Item> & { caption: string }) {
  const { ticked, caption, children } = props
  const { t } = useTranslation()
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-4 border-b border-line py-0.5 pl-1.5 pr-4">
      <Checkbox hideLabel label={t('matching.selection.all')} value={ticked.isEverything} onChange={ticked.tickAll} />
      <Text variant="small" tone="muted" className="grow">
        {caption}
      </Text>
      {children}
    </View>
  )
}

/** Under a list while any row is ticked. Its children are the actions. */
export function BulkActionsBar<Item extends { id: string }>({ ticked, children }: TickProps<Item>) {
  const { t } = useTranslation()
  return (
    <View className="flex-row flex-wrap items-center gap-2 border-t border-line bg-surface py-2 pl-1.5 pr-4">
      <IconButton
        variant="ghost"
        icon="xmark"
        label={t('common.selection.clear')}
        onPress={() => ticked.tickAll(false)}
      />
      <Text variant="strong" role="status" className="grow">
        {t('common.selection.count', { count: ticked.items.length })}
      </Text>
      {children}
    </View>
  )
}
