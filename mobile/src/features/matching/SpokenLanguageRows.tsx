import type { Profile } from '@tandem/domain/profiles/profile'
import { useTranslation } from 'react-i18next'
import { ListRow } from '@/components/ListRow'
import { languageNames } from '@/i18n/format'

/** What a learner can teach. A fluent language has a row of its own, so that it never passes for a native one. */
export function SpokenLanguageRows({ profile }: { profile: Pick<Profile, 'nativeLanguages' | 'fluentLanguages'> }) {
  const { t } = useTranslation()
  const { nativeLanguages, fluentLanguages = [] } = profile
  return (
    <>
      <ListRow icon="comment" title={languageNames(nativeLanguages)} subtitle={t('partner.native')} />
      {fluentLanguages.length > 0 && (
        <ListRow icon="comment" tone="accent" title={languageNames(fluentLanguages)} subtitle={t('fluent.speaker')} />
      )}
    </>
  )
}
