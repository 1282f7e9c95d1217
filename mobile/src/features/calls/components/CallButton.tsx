import type { MyTandem } from '@tandem/domain/tandems/contract'
import type { Tone } from '@tandem/theme/colors'
import { useTranslation } from 'react-i18next'
import { Button, IconButton } from '@/components/Button'
import { minimise, useCalls } from '../hooks'

interface CallButtonProps {
  tandem: MyTandem
  iconOnly?: boolean
  tone?: Tone
}

/** Starts a call, or reopens the one that is under way. */
export function CallButton({ tandem: { id, partner }, iconOnly, tone = 'info' }: CallButtonProps) {
  const { t } = useTranslation()
  const calls = useCalls()
  function onPress() {
    minimise(null)
    void calls.ring({ tandemId: id, partnerName: partner.displayName })
  }
  const shared = { variant: 'outline', icon: 'video', tone, onPress } as const
  return iconOnly ? (
    <IconButton {...shared} label={t('calls.callName', { name: partner.displayName })} />
  ) : (
    <Button {...shared} small label={t('calls.call')} />
  )
}
