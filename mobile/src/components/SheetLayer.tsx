import { useId, useLayoutEffect, type PropsWithChildren } from 'react'
import { KeyboardAvoidingView, Modal, View } from 'react-native'
import { create } from 'zustand'
import { InViewContext } from './Text'

export interface SheetLayerProps extends PropsWithChildren {
  title: string
  onClose: () => void
  /** A question stays on top. It may be asked from outside the session, whose contexts the other sheets need. */
  isQuestion?: boolean
}

type OpenSheet = SheetLayerProps & { id: string }

/** Lowest first. */
const useOpenSheets = create<OpenSheet[]>(() => [])

function put(sheet: OpenSheet): void {
  const open = useOpenSheets.getState()
  const sheets = open.some(({ id }) => id === sheet.id)
    ? open.map((each) => (each.id === sheet.id ? sheet : each))
    : [...open.filter((each) => !each.isQuestion), sheet, ...open.filter((each) => each.isQuestion)]
  useOpenSheets.setState(sheets, true)
}

const remove = (id: string) => useOpenSheets.setState((open) => open.filter((each) => each.id !== id), true)

function Layer({ id, onClose, children }: OpenSheet) {
  const isOnTop = useOpenSheets((open) => open.at(-1)?.id === id)
  return (
    <View aria-hidden={!isOnTop} onAccessibilityEscape={onClose} className="absolute inset-0">
      <InViewContext value={isOnTop}>{children}</InViewContext>
    </View>
  )
}

function FurtherLayers() {
  return useOpenSheets()
    .slice(1)
    .map((sheet) => <Layer key={sheet.id} {...sheet} />)
}

/**
 * Lays a sheet over the app. On iOS, closing a Modal that has another on top leaves a layer that takes every touch. So
 * only the lowest sheet has a Modal, and the others are drawn inside it, where they get its contexts and not their own.
 */
export function SheetLayer(props: SheetLayerProps) {
  const id = useId()
  const isLowest = useOpenSheets((open) => open[0]?.id === id)
  useLayoutEffect(() => put({ ...props, id }))
  useLayoutEffect(() => () => remove(id), [id])
  if (!isLowest) return null
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => useOpenSheets.getState().at(-1)?.onClose()}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1">
          <Layer {...props} id={id} />
          <FurtherLayers />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  )
}
