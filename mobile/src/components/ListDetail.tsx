import type { ComponentProps, PropsWithChildren, ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { useShort, useWide } from '@/hooks/useLook'
import { useSystemBack } from '@/hooks/useSystemBack'
import { Header } from './Screen'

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
  const short = useShort()
  return (
    <View className="flex-1 flex-row">
      <View
        className={wide ? 'border-r border-line bg-surface' : 'flex-1 bg-surface'}
        style={wide ? { width: listWidth } : { display: detail ? 'none' : 'flex' }}
      >
        {list}
      </View>
      {detail ? (
        // A pane has more bars than a zoomed window can hold, so there they scroll away.
        <View className={short ? 'flex-1 web:overflow-y-auto' : 'flex-1'}>
          <View className={short ? 'flex-1 web:min-h-[490px]' : 'flex-1'}>{detail}</View>
        </View>
      ) : (
        wide && <View className="flex-1 items-center justify-center p-8">{placeholder}</View>
      )}
    </View>
  )
}

type DetailHeaderProps = Omit<ComponentProps<typeof Header>, 'back'> & { onClose: () => void }

/** Heads the detail pane. Where it hides the list, an arrow closes it, and so does the system's Back. */
export function DetailHeader({ onClose, ...header }: DetailHeaderProps) {
  const back = useWide() ? undefined : onClose
  useSystemBack(back)
  return <Header {...header} back={back} />
}

/** The detail pane's cards, at a readable width. */
export function DetailBody({ children }: PropsWithChildren) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <View className="w-full max-w-[760px] gap-3 p-4">{children}</View>
    </ScrollView>
  )
}
