import type { Learner } from '@tandem/domain/learners/contract'
import { setStringAsync } from 'expo-clipboard'
import { useTranslation } from 'react-i18next'
import { Linking, View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Dialog } from '@/components/Dialog'
import { Text } from '@/components/Text'
import { useWrite } from '@/hooks/useApi'
import { useAccount } from '@/hooks/useSession'
import { showToast } from '@/stores/toast'
import { resetMailLink, type ResetCode } from '../resetMail'

function IssuedCode({ issued, name }: { issued: ResetCode; name: string }) {
  const { t } = useTranslation()
  const sender = useAccount().displayName

  async function copy() {
    const copied = await setStringAsync(issued.code).catch(() => false)
    showToast(t(copied ? 'learners.reset.copied' : 'learners.reset.copyFailed'))
  }
  const write = () =>
    Linking.openURL(resetMailLink(issued, name, sender)).catch(() => showToast(t('learners.reset.noMailApp')))

  return (
    <>
      <View className="items-center rounded-lg bg-sunken p-4">
        <Text selectable variant="display">
          {issued.code}
        </Text>
      </View>
      <Text variant="small" tone="muted">
        {t('learners.reset.validity', { until: issued.expiresAt })}
      </Text>
      <Banner tone="warning" message={t('learners.reset.warning', { email: issued.email })} />
      <View className="gap-2">
        <Button icon="envelope" label={t('learners.reset.write')} onPress={write} />
        <Button variant="outline" icon="copy" label={t('learners.reset.copy')} onPress={copy} />
      </View>
    </>
  )
}

export function ResetCodeButton({ learner: { id: learnerId, displayName: name } }: { learner: Learner }) {
  const { t } = useTranslation()
  const issue = useWrite('issueResetCode')
  return (
    <>
      <Button
        variant="outline"
        icon="key"
        label={t('learners.reset.issue')}
        loading={issue.isPending}
        onPress={() => issue.mutate({ learnerId })}
      />
      <Dialog visible={!!issue.data} title={t('learners.reset.title', { name })} onClose={issue.reset}>
        {issue.data && <IssuedCode issued={issue.data} name={name} />}
      </Dialog>
    </>
  )
}
