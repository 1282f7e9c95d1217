import { phoneNumbersIn } from '@tandem/domain/support/phone-numbers'
import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking, View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Dialog } from '@/components/Dialog'
import { Text, UserText } from '@/components/Text'
import { useConversation, useConversations, useUnsent } from '@/features/conversation/hooks/useConversations'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useRead } from '@/hooks/useApi'
import { useAccount } from '@/hooks/useSession'
import { errorMessage, inWords } from '@/i18n/format'
import { showError } from '@/stores/toast'
import { ReportHint } from './ReportHint'

/** "This is urgent" is a message, so it waits in the outbox like any other, and shows when it has been read. */
function useUrgentMessage() {
  const { t } = useTranslation()
  const { id } = useAccount()
  const conversations = useConversations()
  const { lastMessage, otherReadSeq = 0 } = useConversation(id) ?? {}
  const unsent = useUnsent(id).find(({ urgent }) => urgent)
  const [saving, setSaving] = useState<{ error?: string }>()

  async function send() {
    const isOnItsWay = unsent ? !unsent.failure : lastMessage?.urgent && lastMessage.seq > otherReadSeq
    if (isOnItsWay) return
    setSaving({})
    try {
      if (unsent) await conversations.discard(unsent.clientId)
      await conversations.send({ kind: 'support', id }, { body: t('urgent.learner.message'), urgent: true })
      setSaving(undefined)
    } catch (error) {
      setSaving({ error: errorMessage(error) })
    }
  }

  const failure = saving?.error ?? (unsent?.failure && inWords(unsent.failure))
  return { send, failure, isDelivered: !saving && !unsent }
}

function Outcome({ failure, isDelivered }: { failure: string | undefined; isDelivered: boolean }) {
  const { t } = useTranslation()
  useAnnouncement(isDelivered ? t('urgent.learner.told') : undefined)
  if (failure) return <Banner tone="danger" title={t('urgent.learner.notTold')} message={failure} />
  return isDelivered ? (
    <Banner tone="primary" title={t('urgent.learner.told')} message={t('urgent.learner.toldHint')} />
  ) : (
    <Banner tone="warning" icon="clock" title={t('urgent.learner.notTold')} message={t('urgent.learner.queuedHint')} />
  )
}

function EmergencyContact() {
  const { t } = useTranslation()
  const contact = useRead('getEmergencyContact').data?.contact
  return (
    <View className="gap-1">
      <Text variant="strong">{t('urgent.learner.helpNow')}</Text>
      <Text>{t('reports.form.emergency')}</Text>
      {!!contact && (
        <View className="mt-1 gap-1 rounded-2xl bg-danger-soft p-4">
          <Text variant="label" tone="danger">
            {t('urgent.learner.contact')}
          </Text>
          <UserText selectable variant="strong">
            {contact}
          </UserText>
          {phoneNumbersIn(contact).map(({ written, dialled }) => (
            <View key={written} className="pt-1">
              <Button
                tone="danger"
                icon="phone"
                label={t('urgent.learner.call', { phone: written })}
                onPress={() => void Linking.openURL(`tel:${dialled}`).catch(showError)}
              />
            </View>
          ))}
        </View>
      )}
    </View>
  )
}

/** One tap marks the thread: someone in distress should not have to confirm it. */
export function UrgentButton() {
  const { t } = useTranslation()
  const { send, ...outcome } = useUrgentMessage()
  const [isOpen, setOpen] = useState(false)
  // Report opens another screen, which the dialog would cover.
  useFocusEffect(useCallback(() => () => setOpen(false), []))

  function callForHelp() {
    setOpen(true)
    return send()
  }

  return (
    <>
      <Button small variant="outline" tone="danger" label={t('urgent.learner.action')} onPress={callForHelp} />
      <Dialog visible={isOpen} title={t('urgent.learner.title')} onClose={() => setOpen(false)}>
        <Outcome {...outcome} />
        <EmergencyContact />
        <ReportHint />
      </Dialog>
    </>
  )
}
