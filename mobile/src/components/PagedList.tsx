import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, View } from 'react-native'
import { useDense } from '@/hooks/useLook'
import { arrowGroup, arrowRow } from '@/services/arrowKeys'
import { Button } from './Button'
import { Divider } from './ListRow'
import { PullToRefresh } from './PullToRefresh'
import { QueryState, type Loadable } from './QueryState'

interface PagedQuery<Item> extends Loadable<unknown> {
  items: readonly Item[]
  hasNextPage: boolean
  isFetching: boolean
  isFetchingNextPage: boolean
  fetchNextPage: () => unknown
}

interface PagedListProps<Item> {
  /** From `usePagedRead`. */
  query: PagedQuery<Item>
  renderItem: (item: Item, index: number) => ReactElement | null
  /** The item's `id`, unless told. */
  keyOf?: (item: Item) => string
  empty: ReactElement
  header?: ReactElement
  /** Rows run edge to edge with lines between, or stand apart as cards. Coordinators get rows unless told. */
  layout?: 'rows' | 'cards'
}

const idOf = (item: unknown) => (item as { id: string }).id
const Gap = () => <View className="h-3" />

/** The button for the next page, while there is one. A PagedList has its own. */
export function ShowMore({ query }: { query: PagedQuery<unknown> }) {
  const { t } = useTranslation()
  if (!query.hasNextPage) return null
  return (
    <Button
      small
      variant="ghost"
      label={t('common.loadMore')}
      loading={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage()}
    />
  )
}

/** Scrolls by itself, so it goes in a `<Screen scroll={false}>`. */
export function PagedList<Item>({ query, renderItem, keyOf = idOf, empty, header, layout }: PagedListProps<Item>) {
  const dense = useDense()
  const rows = layout ? layout === 'rows' : dense
  const inset = rows ? 'p-4' : ''
  const more = (
    <View className="items-center p-3">
      <ShowMore query={query} />
    </View>
  )
  return (
    <FlatList
      {...arrowGroup}
      data={query.items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => <View {...arrowRow}>{renderItem(item, index)}</View>}
      ItemSeparatorComponent={rows ? Divider : Gap}
      ListHeaderComponent={header && <View className={rows ? 'p-4' : 'pb-4'}>{header}</View>}
      ListEmptyComponent={
        <View className={inset}>
          <QueryState query={query}>{() => empty}</QueryState>
        </View>
      }
      ListFooterComponent={query.hasNextPage ? more : null}
      onEndReached={() => query.hasNextPage && !query.isFetching && !query.error && query.fetchNextPage()}
      refreshControl={<PullToRefresh />}
      onEndReachedThreshold={0.5}
      initialNumToRender={20}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ padding: rows ? 0 : 16 }}
    />
  )
}
