import { ignore } from '@tandem/client/serial-queue'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking, Platform, View } from 'react-native'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Text } from '@/components/Text'
import { deviceStorage } from '@/storage/accountStorage'
import { showError } from '@/stores/toast'
import { askForPermission, useNotificationPermission } from '../device/permission'

const device = Platform.OS === 'web' ? 'web' : 'phone'

/** Says whether this device shows notifications, and how to turn them on. */
export function PermissionCard({ onAnswer }: { onAnswer?: () => void }) {
  const { t } = useTranslation()
  const permission = useNotificationPermission()
  if (!permission || permission === 'unsupported') return null
  const turnOn = () => askForPermission().then(onAnswer, showError)

  return (
    <Card title={t('account.device.title')}>
      <Text variant="small" tone="muted">
        {t(permission === 'undetermined' ? 'account.device.offer' : `account.device.${permission}.${device}`)}
      </Text>
      {permission === 'undetermined' && (
        <View className="flex-row flex-wrap gap-2">
          <Button small variant="outline" icon="bell" label={t('account.device.turnOn')} onPress={turnOn} />
          {onAnswer && <Button small variant="ghost" label={t('account.device.decline')} onPress={onAnswer} />}
        </View>
      )}
      {permission === 'denied' && device === 'phone' && (
        <Button small variant="outline" label={t('calls.denied.settings')} onPress={() => Linking.openSettings()} />
      )}
    </Card>
  )
}

const ANSWERED_KEY = 'notifications-offer-answered'

/** The card as a question, until it is answered on this device. The device itself asks only after a yes. */
export function PermissionOffer() {
  const canAsk = useNotificationPermission() === 'undetermined'
  const [isAnswered, setAnswered] = useState(true)
  useEffect(() => {
    if (canAsk) deviceStorage.getItem(ANSWERED_KEY).then((saved) => setAnswered(saved !== null), ignore)
  }, [canAsk])

  function remember() {
    setAnswered(true)
    deviceStorage.setItem(ANSWERED_KEY, 'true').catch(ignore)
  }
  return canAsk && !isAnswered ? <PermissionCard onAnswer={remember} /> : null
}
