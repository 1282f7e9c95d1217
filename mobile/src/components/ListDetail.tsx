import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useWide } from '@/hooks/useLook'

interface ListDetailProps {
  list: ReactNode
  /** Null while nothing is chosen. */
  detail: ReactNode
  /** Fills the detail pane of a wide window while nothing is chosen. */
  placeholder?: ReactNode
  listWidth?: number
}

/** Side by side on a wide window, one pane at a time on a phone. The list stays mounted, to keep its place. */
export function ListDetail({ list, detail, placeholder, listWidth = 380 }: ListDetailProps) {
  const wide = useWide()
  return (
    <View className="flex-1 flex-row">
      <View
        className={wide ? 'border-r border-line bg-surface' : 'flex-1 bg-surface'}
        style={wide ? { width: listWidth } : { display: detail ? 'none' : 'flex' }}
      >
        {list}
      </View>
      {detail ? (
        <View className="flex-1">{detail}</View>
      ) : (
        wide && <View className="flex-1 items-center justify-center p-8">{placeholder}</View>
      )}
    </View>
  )
}
