import { EnteredCode, PARTNER_CODE_LENGTH } from '@tandem/domain/matching/own-partner'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Dialog } from '@/components/Dialog'
import { FormField } from '@/components/FormField'
import { Divider } from '@/components/ListRow'
import { Text } from '@/components/Text'
import { useRead, useWrite } from '@/hooks/useApi'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { formatDate } from '@/i18n/format'
import { copyText } from '@/services/clipboard'

const inHalves = (code: string) => `${code.slice(0, PARTNER_CODE_LENGTH / 2)}-${code.slice(PARTNER_CODE_LENGTH / 2)}`

function OwnCode() {
  const { t } = useTranslation()
  const own = useRead('getOwnPartner').data?.code
  const making = useWrite('makePartnerCode')
  const make = { small: true, loading: making.isPending, onPress: () => making.mutate({}) }
  return (
    <View className="gap-2">
      <Text variant="label">{t('ownPartner.give.title')}</Text>
      {own ? (
        <View className="items-center gap-1 rounded-2xl bg-sunken p-3">
          <Text variant="display" role="status" asWritten selectable style={{ letterSpacing: 2 }}>
            {inHalves(own.code)}
          </Text>
          <Text variant="small" tone="muted">
            {t('ownPartner.give.until', { date: formatDate(own.expiresAt) })}
          </Text>
          <View className="flex-row flex-wrap justify-center gap-2 pt-1">
            <Button
              small
              variant="outline"
              icon="copy"
              label={t('ownPartner.give.copy')}
              onPress={() => copyText(inHalves(own.code))}
            />
            <Button {...make} variant="ghost" label={t('ownPartner.give.renew')} />
          </View>
        </View>
      ) : (
        <Button {...make} variant="outline" label={t('ownPartner.give.make')} />
      )}
    </View>
  )
}

export function OwnPartnerDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation()
  const form = useSchemaForm(EnteredCode, { code: '' })
  const entering = useWrite('enterPartnerCode', { onSuccess: onClose, onError: form.showRefusal })
  const enter = form.handleSubmit((input) => entering.mutate(input))

  // A friend often enters the code while it is still on show, and their request appears behind this dialog.
  const requestCount = useRead('getOwnPartner').data?.requests.length ?? 0
  const [countAtOpening] = useState(requestCount)
  const mustGiveWay = requestCount > countAtOpening && !form.formState.isDirty
  useEffect(() => {
    if (mustGiveWay) onClose()
  }, [mustGiveWay, onClose])

  return (
    <Dialog visible title={t('ownPartner.title')} onClose={onClose}>
      <Text tone="muted">{t('ownPartner.how')}</Text>
      <OwnCode />
      <Divider />
      <FormField
        control={form.control}
        name="code"
        label={t('ownPartner.enter.label')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={() => enter()}
      />
      <Banner tone="danger" message={form.formError} />
      <Button small label={t('ownPartner.enter.send')} loading={entering.isPending} onPress={enter} />
    </Dialog>
  )
}
