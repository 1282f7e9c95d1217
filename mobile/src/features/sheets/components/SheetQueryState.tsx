import { Refusal } from '@tandem/domain/common/refusal'
import type { ActivitySheet } from '@tandem/domain/sheets/sheet'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/EmptyState'
import { QueryState, type Loadable } from '@/components/QueryState'

export const isGone = ({ error }: Loadable<unknown>) => error instanceof Refusal && error.code === 'not_found'

/** A QueryState for which a missing sheet is no failure, since old advice and notifications link to them. */
export function SheetQueryState(props: {
  query: Loadable<ActivitySheet>
  children: (sheet: ActivitySheet) => ReactNode
}) {
  const { t } = useTranslation()
  if (!isGone(props.query)) return <QueryState {...props} />
  return <EmptyState icon="file-circle-xmark" title={t('sheets.gone.title')} message={t('sheets.gone.message')} />
}
