import { useRouter } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Avatar } from '@/components/Avatar'
import { Button } from '@/components/Button'
import { Dialog } from '@/components/Dialog'
import { ListRow } from '@/components/ListRow'
import { usePagedRead } from '@/hooks/useApi'
import { languageNames } from '@/i18n/format'
import { showError } from '@/stores/toast'
import { useSendSheet } from '../hooks'

/** Sends the sheet to the learner's partner, and opens their chat. With several partners it asks which. */
export function SendSheetButton({ sheetId }: { sheetId: string }) {
  const { t } = useTranslation()
  const router = useRouter()
  const sendSheet = useSendSheet()
  const [isChoosing, setChoosing] = useState(false)
  const tandems = usePagedRead('listMyTandems').items.filter(({ status }) => status === 'active')
  const [first, second] = tandems
  if (!first) return null

  function sendTo(tandemId: string) {
    setChoosing(false)
    sendSheet(tandemId, sheetId).then(() => router.navigate(`/chat/${tandemId}`), showError)
  }

  const label = second
    ? t('messages.sheet.sendToPartner')
    : t('messages.sheet.sendTo', { name: first.partner.displayName })
  return (
    <>
      <Button icon="paper-plane" label={label} onPress={() => (second ? setChoosing(true) : sendTo(first.id))} />
      <Dialog visible={isChoosing} title={label} onClose={() => setChoosing(false)}>
        <View className="-mx-4">
          {tandems.map(({ id, partner, learning, teaching }) => (
            <ListRow
              key={id}
              leading={<Avatar name={partner.displayName} size={44} />}
              title={partner.displayName}
              subtitle={languageNames([learning, teaching])}
              onPress={() => sendTo(id)}
            />
          ))}
        </View>
      </Dialog>
    </>
  )
}
