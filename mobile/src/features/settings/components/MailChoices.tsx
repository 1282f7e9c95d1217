import type { MailChoices as Choices } from '@tandem/domain/mail/contract'
import { useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/Card'
import { Dialog } from '@/components/Dialog'
import { Text } from '@/components/Text'
import { SwitchRow } from '@/components/Toggles'
import { useRead, useWrite } from '@/hooks/useApi'
import { useAccount } from '@/hooks/useSession'
import { readKey } from '@/services/queries'

/** Empty where the server sends no mail. */
export const useMailChoices = () => useRead('getMailChoices').data?.choices ?? []

function CategorySwitch({ category, wanted }: Choices['choices'][number]) {
  const { t } = useTranslation()
  const client = useQueryClient()
  const choose = useWrite('chooseMail', {
    onSuccess: (choices) => client.setQueryData(readKey('getMailChoices'), choices),
  })
  return (
    <SwitchRow
      label={t(`mailChoices.category.${category}`)}
      value={choose.isPending ? choose.variables.wanted : wanted}
      onChange={(wanted) => choose.mutate({ category, wanted })}
    />
  )
}

function Switches() {
  const { t } = useTranslation()
  const { role, email } = useAccount()
  return (
    <>
      {useMailChoices().map((choice) => (
        <CategorySwitch key={choice.category} {...choice} />
      ))}
      <Text variant="small" tone="muted">
        {t(`mailChoices.hint.${role}`, { email })}
      </Text>
    </>
  )
}

export function MailChoices() {
  const { t } = useTranslation()
  if (useMailChoices().length === 0) return null
  return (
    <Card title={t('mailChoices.title')}>
      <Switches />
    </Card>
  )
}

/** For coordinators, who have no Settings screen. */
export function MailChoicesDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation()
  return (
    <Dialog visible title={t('mailChoices.title')} onClose={onClose}>
      <View className="gap-2">
        <Switches />
      </View>
    </Dialog>
  )
}
