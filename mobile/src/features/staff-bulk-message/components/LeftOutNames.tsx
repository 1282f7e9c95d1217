import type { LeftOut } from '@tandem/domain/support/bulk-contract'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { placeholderName } from '@/components/PlaceholderField'
import { TagRow } from '@/components/Tag'
import { formatList } from '@/i18n/format'

const NAMES_SHOWN = 12

/** Who does not get the message, with a line for each reason. */
export function LeftOutNames({ leftOut, names }: { leftOut: LeftOut[]; names: Map<string, string> }) {
  const { t } = useTranslation()
  const [most, setMost] = useState(NAMES_SHOWN)
  const namesByReason: Record<string, string[]> = {}
  for (const { learnerId, reason, gaps } of leftOut) {
    const why = t(`bulkMessage.why.${reason}`, { gaps: gaps.map(placeholderName) })
    namesByReason[why] ??= []
    namesByReason[why].push(names.get(learnerId)!)
  }
  const lines = Object.entries(namesByReason).map(([label, all]) => {
    const more = all.length > most ? [t('learners.more', { count: all.length - most })] : []
    return t('common.labelled', { label, value: formatList([...all.slice(0, most), ...more]) })
  })
  return (
    <Banner tone="warning" title={t('bulkMessage.leftOut', { count: leftOut.length })} message={lines.join('\n')}>
      {Object.values(namesByReason).some((all) => all.length > most) && (
        <TagRow>
          <Button variant="outline" label={t('bulkMessage.showAll')} onPress={() => setMost(Infinity)} />
        </TagRow>
      )}
    </Banner>
  )
}
