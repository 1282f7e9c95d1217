import type { MyTandem } from '@tandem/domain/tandems/contract'
import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'

export function PartnerActions({ tandem: { id, status } }: { tandem: MyTandem }) {
  const { t } = useTranslation()
  const router = useRouter()
  const active = status === 'active'
  return (
    <Button
      icon="comment"
      label={t(active ? 'partner.message' : 'partner.readChat')}
      onPress={() => router.dismissTo(`/chat/${id}`)}
    />
  )
}
