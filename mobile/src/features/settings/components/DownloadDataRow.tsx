import { API_PREFIX, routes } from '@tandem/domain/api/routes'
import { useTranslation } from 'react-i18next'
import { ListRow } from '@/components/ListRow'
import { useAction } from '@/hooks/useAction'
import { saveDownload } from '@/services/saveFile'
import { serverUrl } from '@/services/serverUrl'
import { useSessionStore } from '@/stores/session'
import { showToast } from '@/stores/toast'

function downloadOwnData(): Promise<void> {
  const { path, givesFile } = routes.downloadMyData
  const headers = { Authorization: `Bearer ${useSessionStore.getState().session?.token}` }
  return saveDownload('tandem-data.zip', { url: serverUrl + API_PREFIX + path, headers, type: givesFile[0] })
}

export function DownloadDataRow() {
  const { t } = useTranslation()
  const download = useAction(downloadOwnData, [], { onError: () => showToast(t('account.download.failed')) })
  return (
    <ListRow
      icon="download"
      title={t('account.download.title')}
      subtitle={t(download.isPending ? 'account.download.busy' : 'account.download.hint')}
      onPress={() => download.mutate({})}
    />
  )
}
