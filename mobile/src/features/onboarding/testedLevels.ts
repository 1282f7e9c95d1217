import type { Target } from '@tandem/domain/profiles/profile'
import { i18n } from '@/i18n'
import { formatList, languageName } from '@/i18n/format'
import { confirm } from '@/stores/confirm'

/** Asks first if any of these levels came from a test. */
export async function confirmLosingTestedLevels(targets: Target[], by: 'replacing' | 'removing'): Promise<boolean> {
  const tested = targets.filter(({ levelSource }) => levelSource === 'tested')
  if (tested.length === 0) return true
  const results = formatList(tested.map(({ language, level }) => `${languageName(language)} ${level}`))
  return confirm({
    title: i18n.t(`saving.testedLevel.${by}.title`),
    message: i18n.t('saving.testedLevel.message', { results }),
    confirmLabel: i18n.t(`saving.testedLevel.${by}.confirm`),
    destructive: true,
  })
}
