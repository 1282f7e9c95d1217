import type { MyTandem } from '@tandem/domain/tandems/contract'
import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'

export function PartnerActions({ tandem: { id, status } }: { tandem: MyTandem }) {
  const { t } = useTranslation()
  const router = useRouter()
  const active = status === 'active'
  return (
    <View className="gap-2">
      <Button
        icon="comment"
        label={t(active ? 'partner.message' : 'partner.readChat')}
        onPress={() => router.dismissTo(`/chat/${id}`)}
      />
      <View className="flex-row gap-2">
        {active && (
          <View className="flex-1">
            <Button
              small
              variant="outline"
              icon="video"
              label={t('partner.call')}
              onPress={() => router.push(`/call/${id}`)}
            />
          </View>
        )}
        <View className="flex-1">
          <Button
            small
            variant="outline"
            tone="danger"
            icon="flag"
            label={t('partner.report')}
            onPress={() => router.push(`/report/${id}`)}
          />
        </View>
      </View>
    </View>
  )
}
