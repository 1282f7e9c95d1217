import type { Target } from '@tandem/domain/profiles/profile'
import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { ListRow } from '@/components/ListRow'
import { Tag } from '@/components/Tag'
import { describeLevel, languageName } from '@/i18n/format'

/** One of the learner's own target languages. It opens the level step. */
export function TargetRow({ target }: { target: Target }) {
  const { t } = useTranslation()
  const router = useRouter()
  return (
    <ListRow
      icon="language"
      tone="primary"
      title={languageName(target.language)}
      subtitle={describeLevel(target)}
      trailing={!target.levelSource && <Tag tone="warning" label={t('me.setLevel')} />}
      onPress={() => router.push(`/level/${target.language}`)}
    />
  )
}
