import type { FormerPartner, PartnerRequest, PartnerWish } from '@tandem/domain/matching/own-partner'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Text } from '@/components/Text'
import { useRead, useWrite } from '@/hooks/useApi'
import { useAccount } from '@/hooks/useSession'
import { confirm } from '@/stores/confirm'

/** Who has asked for the learner in this language, and whom the learner has asked for or could. */
export function useOwnPartner(language: string) {
  const { data } = useRead('getOwnPartner', {}, { enabled: useAccount().status === 'active' })
  const isOfLanguage = (item: { language: string }) => item.language === language
  return {
    requests: data?.requests.filter(isOfLanguage) ?? [],
    wish: data?.wishes.find(isOfLanguage),
    formerPartner: data?.formerPartners.find(isOfLanguage),
  }
}

function Request({ request }: { request: PartnerRequest }) {
  const { t } = useTranslation()
  const { id: requestId, displayName: name, universityName: university, language, teaching } = request
  const answering = useWrite('answerPartnerRequest')
  const answer = (agree: boolean) => ({
    loading: answering.isPending && answering.variables.agree === agree,
    onPress: () => answering.mutate({ requestId, agree }),
  })
  return (
    <Banner
      icon="user-group"
      title={t('ownPartner.request.title', { name })}
      message={t('ownPartner.request.message', { university, language, teaching })}
    >
      {request.isFluent && <Text variant="small">{t('fluent.speaks', { languages: [language] })}</Text>}
      <View className="flex-row flex-wrap gap-2 pt-1">
        <Button small label={t('ownPartner.request.agree')} {...answer(true)} />
        <Button small variant="outline" label={t('ownPartner.request.decline')} {...answer(false)} />
      </View>
    </Banner>
  )
}

function Wish({ wish: { language, state, partnerName } }: { wish: PartnerWish }) {
  const { t } = useTranslation()
  const withdrawing = useWrite('withdrawPartnerWish')

  async function withdraw() {
    const question = {
      title: t('ownPartner.withdrawTitle'),
      message: t('ownPartner.withdrawMessage'),
      confirmLabel: t('ownPartner.withdraw'),
    }
    if (state !== 'agreed' || (await confirm(question))) withdrawing.mutate({ language })
  }
  return (
    <Banner
      tone={state === 'agreed' ? 'primary' : 'info'}
      message={t(`ownPartner.wish.${state}`, { name: partnerName ?? '' })}
    >
      <View className="flex-row pt-1">
        <Button
          small
          variant="outline"
          label={t(state === 'closed' ? 'common.close' : 'ownPartner.withdraw')}
          loading={withdrawing.isPending}
          onPress={withdraw}
        />
      </View>
    </Banner>
  )
}

function CarryOnButton({ partner: { tandemId, displayName: name } }: { partner: FormerPartner }) {
  const { t } = useTranslation()
  const asking = useWrite('askToCarryOn')
  return (
    <Button
      small
      variant="outline"
      icon="user-group"
      label={t('ownPartner.carryOn', { name })}
      loading={asking.isPending}
      onPress={() => asking.mutate({ tandemId })}
    />
  )
}

export function OwnPartnerStatus({ requests, wish, formerPartner }: ReturnType<typeof useOwnPartner>) {
  return (
    <>
      {wish?.state !== 'agreed' && requests.map((request) => <Request key={request.id} request={request} />)}
      {wish ? <Wish wish={wish} /> : formerPartner && <CarryOnButton partner={formerPartner} />}
    </>
  )
}
