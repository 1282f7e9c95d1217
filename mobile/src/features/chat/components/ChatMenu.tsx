import type { Tone } from '@tandem/theme/colors'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton } from '@/components/Button'
import { Dialog } from '@/components/Dialog'
import type { IconName } from '@/components/Icon'
import { ListRow } from '@/components/ListRow'

export interface ChatMenuItem {
  label: string
  icon: IconName
  tone?: Tone
  run: () => void
}

/** The one button beside the composer, for all that a chat offers beyond text. */
export function ChatMenu({ items }: { items: ChatMenuItem[] }) {
  const { t } = useTranslation()
  const [isOpen, setOpen] = useState(false)

  function choose({ run }: ChatMenuItem) {
    setOpen(false)
    run()
  }

  return (
    <>
      <IconButton icon="plus" tone="info" label={t('media.menu')} onPress={() => setOpen(true)} />
      <Dialog visible={isOpen} title={t('media.menu')} onClose={() => setOpen(false)}>
        <View className="-mx-4">
          {items.map((item) => (
            <ListRow
              key={item.label}
              title={item.label}
              icon={item.icon}
              tone={item.tone}
              onPress={() => choose(item)}
            />
          ))}
        </View>
      </Dialog>
    </>
  )
}
