import { useTranslation } from 'react-i18next'
import { Tag } from '@/components/Tag'
import { useIsUnsynced } from '../hooks'

export function UnsyncedTag({ id }: { id: string }) {
  const { t } = useTranslation()
  return useIsUnsynced(id) && <Tag icon="clock" label={t('notebook.heldUp')} />
}
