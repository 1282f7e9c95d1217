import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Text } from '@/components/Text'
import { useRead } from '@/hooks/useApi'

/** Shows nothing while mail gets through, or is off. */
export function MailTrouble() {
  const { t } = useTranslation()
  const { data } = useRead('getMailStatus')
  if (!data) return null
  const { failingSince, waiting, refused } = data
  const others = refused.count - refused.names.length
  const names = others > 0 ? [...refused.names, t('mailStatus.others', { count: others })] : refused.names
  return (
    <>
      {!!failingSince && (
        <Banner tone="warning" title={t('mailStatus.title')} message={t('mailStatus.failing', { since: failingSince })}>
          {waiting > 0 && <Text variant="small">{t('mailStatus.waiting', { count: waiting })}</Text>}
        </Banner>
      )}
      {refused.count > 0 && <Banner tone="warning" icon="envelope" message={t('mailStatus.refused', { names })} />}
    </>
  )
}
