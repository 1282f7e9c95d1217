import { useTranslation } from 'react-i18next'
import { Tag } from '@/components/Tag'
import { useIsHeldUp } from '../hooks'

export function HeldUpTag({ id }: { id: string }) {
  const { t } = useTranslation()
  return useIsHeldUp(id) && <Tag icon="clock" label={t('notebook.heldUp')} />
}
