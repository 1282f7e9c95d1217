import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Checkbox } from './Toggles'

interface SelectableRowProps extends PropsWithChildren {
  /** Of whom the row is about, for the name of its box. */
  name: string
  ticked: boolean
  onToggle: () => void
  /** Tinted like the selected ListRow inside it. */
  isOpen?: boolean
}

/** A box before a ListRow, for acting on many rows at once. */
export function SelectableRow({ name, ticked, onToggle, isOpen, children }: SelectableRowProps) {
  const { t } = useTranslation()
  return (
    <View className={`flex-row items-center pl-1.5 ${isOpen ? 'bg-info-soft' : 'bg-transparent'}`}>
      <Checkbox hideLabel label={t('common.selection.one', { name })} value={ticked} onChange={onToggle} />
      <View className="flex-1">{children}</View>
    </View>
  )
}
