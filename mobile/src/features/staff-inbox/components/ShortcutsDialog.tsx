import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Dialog } from '@/components/Dialog'
import { Text } from '@/components/Text'
import { SwitchRow } from '@/components/Toggles'
import { shortcutKeys, shortcuts, useShortcutSetting } from '../hooks/useShortcuts'

const rows = [
  ...shortcuts.map((name) => ({ name, keys: shortcutKeys[name].map((key) => key.toUpperCase()) })),
  { name: 'send', keys: ['Enter'] },
  { name: 'newLine', keys: ['Shift', 'Enter'] },
  { name: 'leave', keys: ['Esc'] },
] as const

export function ShortcutsDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation()
  const { enabled } = useShortcutSetting()
  return (
    <Dialog visible title={t('inbox.shortcuts.title')} onClose={onClose}>
      <View className="gap-2">
        {rows.map(({ name, keys }) => (
          <View key={name} className="flex-row items-center gap-1">
            <Text className="flex-1">{t(`inbox.shortcuts.${name}`)}</Text>
            {keys.map((key) => (
              <KeyCap key={key} name={key} />
            ))}
          </View>
        ))}
      </View>
      <SwitchRow
        label={t('inbox.shortcuts.enabled')}
        hint={t('inbox.shortcuts.enabledHint')}
        value={enabled}
        onChange={(value) => useShortcutSetting.setState({ enabled: value })}
      />
    </Dialog>
  )
}

export function KeyCap({ name }: { name: string }) {
  return (
    <View className="min-w-6 items-center rounded-md border border-b-2 border-edge bg-surface px-1.5">
      <Text variant="label" tone="muted">
        {name}
      </Text>
    </View>
  )
}
