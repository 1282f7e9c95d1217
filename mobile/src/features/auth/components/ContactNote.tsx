import type { University } from '@tandem/domain/accounts/account'
import { useTranslation } from 'react-i18next'
import { Text } from '@/components/Text'
import { useChosenUniversity } from '../hooks'

/** Whom to write to: at the given university, or else the one chosen on Welcome. */
export function ContactNote({ university }: { university?: University }) {
  const { t } = useTranslation()
  const email = useChosenUniversity((chosen) => (university ?? chosen.university)?.contactEmail)
  return (
    <Text selectable variant="small" tone="muted" className="text-center">
      {email ? t('auth.contact', { email }) : t('auth.contactUnknown')}
    </Text>
  )
}
