import type { Target } from '@tandem/domain/profiles/profile'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Divider } from '@/components/ListRow'
import { Text } from '@/components/Text'
import { SwitchRow } from '@/components/Toggles'
import { MyDiagnosis } from '@/features/matching/DiagnosisText'
import { OwnPartnerStatus, useOwnPartner } from '@/features/matching/OwnPartnerStatus'
import { TargetRow } from '@/features/me/components/TargetRow'
import { useWrite } from '@/hooks/useApi'
import { timeAgo } from '@/i18n/format'
import { updateAccount } from '@/stores/session'

function Looking({ target }: { target: Target }) {
  const { t } = useTranslation()
  const setLooking = useWrite('setLooking', { onSuccess: updateAccount })
  const change = (looking: boolean) => setLooking.mutate({ language: target.language, looking })
  const asked = setLooking.isPending ? setLooking.variables.looking : undefined
  const { language } = target

  if (target.askToLookAgain) {
    return (
      <>
        <Text>{t('home.seat.ended', { language })}</Text>
        <View className="flex-row flex-wrap gap-2">
          <Button small label={t('home.seat.lookAgain')} loading={asked === true} onPress={() => change(true)} />
          <Button
            small
            variant="outline"
            label={t('home.seat.notNow')}
            loading={asked === false}
            onPress={() => change(false)}
          />
        </View>
      </>
    )
  }
  const hint = target.waitingSince
    ? t('home.seat.waiting', { ago: timeAgo(target.waitingSince) })
    : t(target.looking ? 'home.seat.afterApproval' : 'home.seat.paused')
  return (
    <SwitchRow
      label={t('home.seat.lookingIn', { language })}
      hint={hint}
      value={asked ?? target.looking}
      onChange={change}
    />
  )
}

/** One language with no tandem. */
export function UnmatchedLanguageCard({ target }: { target: Target }) {
  const ownPartner = useOwnPartner(target.language)
  const isAgreed = ownPartner.wish?.state === 'agreed'
  const hasSomeoneInMind = isAgreed || ownPartner.wish?.state === 'code_entered' || ownPartner.requests.length > 0
  return (
    <Card flush>
      <TargetRow target={target} />
      <Divider />
      <View className="gap-3 p-4">
        {!isAgreed && <Looking target={target} />}
        {!!target.waitingSince && !hasSomeoneInMind && <MyDiagnosis language={target.language} />}
        <OwnPartnerStatus {...ownPartner} />
      </View>
    </Card>
  )
}
