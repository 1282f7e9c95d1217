import type { MyTandem } from '@tandem/domain/tandems/contract'
import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { CallButton } from '@/features/calls/components/CallButton'
import { BlockButton } from '@/features/reports/components/BlockButton'
import { ReportButton } from '@/features/reports/components/ReportButton'

export function PartnerActions({ tandem }: { tandem: MyTandem }) {
  const { id, status, ownBlock, partner } = tandem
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
            <CallButton tandem={tandem} />
          </View>
        )}
        <View className="flex-1">
          <ReportButton tandem={tandem} />
        </View>
      </View>
      {ownBlock === 'possible' && <BlockButton variant="ghost" tandemId={id} name={partner.displayName} />}
    </View>
  )
}
