import { pickFields } from '@tandem/domain/common/edit'
import { profileEditFor, type ProfileChange } from '@tandem/domain/matching/suggestions'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { useWrite } from '@/hooks/useApi'
import { useAccount } from '@/hooks/useSession'
import { i18n } from '@/i18n'
import { api } from '@/services/server'
import { updateAccount } from '@/stores/session'
import { showError, showToast } from '@/stores/toast'

/** "Online too · Tuesday evening" */
function labelOf(changes: ProfileChange[]): string {
  const labels: string[] = []
  const slots: string[] = []
  for (const change of changes) {
    if (change.kind === 'add_slot') slots.push(i18n.t(`common.week.slot.${change.part}`, { day: change.day }))
    else if (change.kind === 'add_mode') labels.push(i18n.t(`diagnosis.button.${change.mode}`))
    else if (change.kind === 'accept_fluent') labels.push(i18n.t('diagnosis.button.accept_fluent'))
    else labels.push(i18n.t(`diagnosis.button.${change.kind}`, { language: change.language }))
  }
  if (slots.length > 0) labels.push(i18n.t('diagnosis.button.slots', { slots }))
  return labels.join(' · ')
}

/** Makes the changes to the learner's profile, and offers to undo them. */
export function FollowAdviceButton({ changes }: { changes: ProfileChange[] }) {
  const { t } = useTranslation()
  const { targets, fluentLanguages = [], acceptsFluent = false, ...traits } = useAccount().profile!
  const saved = { ...traits, fluentLanguages, acceptsFluent }
  const editing = useWrite('editProfile', {
    onSuccess(account, { seen, ...made }) {
      updateAccount(account)
      const undo = () =>
        api.editProfile({ ...(seen as Partial<typeof saved>), seen: made }).then(updateAccount, showError)
      showToast(t('diagnosis.button.done'), { label: t('diagnosis.button.undo'), onPress: undo })
    },
  })

  function follow() {
    const edit = profileEditFor(saved, changes)
    editing.mutate({ ...edit, seen: pickFields(saved, Object.keys(edit)) })
  }
  return (
    <View className="max-w-full">
      <Button
        small
        variant="outline"
        icon="plus"
        label={labelOf(changes)}
        loading={editing.isPending}
        onPress={follow}
      />
    </View>
  )
}
