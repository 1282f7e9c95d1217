import { useRouter } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { ListRow } from '@/components/ListRow'
import { PagedList } from '@/components/PagedList'
import { Screen } from '@/components/Screen'
import { useNotebookQuery } from '@/features/notebook/hooks'
import { UnsyncedTag, useSyncNotices } from '@/features/notebook/syncNotices'
import { ListDialog } from './components/ListDialog'
import { describeList, useListsByUse } from './lists'

export function VocabularyScreen() {
  const { t } = useTranslation()
  const router = useRouter()
  const query = useNotebookQuery(useListsByUse())
  const notices = useSyncNotices('vocabulary', query.items)
  const [adding, setAdding] = useState(false)

  return (
    <Screen
      title={t('vocabulary.title')}
      back="/learn"
      scroll={false}
      footer={<Button icon="plus" label={t('vocabulary.list.new')} onPress={() => setAdding(true)} />}
    >
      <PagedList
        query={query}
        header={notices}
        empty={
          <EmptyState
            icon="spell-check"
            tone="primary"
            title={t('vocabulary.none.title')}
            message={t('vocabulary.none.message')}
          />
        }
        renderItem={(list) => (
          <Card flush>
            <ListRow
              icon="spell-check"
              tone="primary"
              title={list.name}
              subtitle={describeList(list)}
              onPress={() => router.push(`/vocabulary/${list.id}`)}
            >
              <UnsyncedTag id={list.id} />
            </ListRow>
          </Card>
        )}
      />
      {adding && <ListDialog onClose={() => setAdding(false)} />}
    </Screen>
  )
}
