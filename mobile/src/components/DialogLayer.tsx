import { useId, useLayoutEffect, type PropsWithChildren } from 'react'
import { KeyboardAvoidingView, Modal, View } from 'react-native'
import { create } from 'zustand'
import { InViewContext } from './Text'

export interface DialogLayerProps extends PropsWithChildren {
  title: string
  onClose: () => void
  /** A question stays on top. It may be asked from outside the session, whose contexts the other dialogs need. */
  isQuestion?: boolean
}

type OpenDialog = DialogLayerProps & { id: string }

/** Lowest first. */
const useOpenDialogs = create<OpenDialog[]>(() => [])

function put(dialog: OpenDialog): void {
  const open = useOpenDialogs.getState()
  const dialogs = open.some(({ id }) => id === dialog.id)
    ? open.map((each) => (each.id === dialog.id ? dialog : each))
    : [...open.filter((each) => !each.isQuestion), dialog, ...open.filter((each) => each.isQuestion)]
  useOpenDialogs.setState(dialogs, true)
}

const remove = (id: string) => useOpenDialogs.setState((open) => open.filter((each) => each.id !== id), true)

function Layer({ id, onClose, children }: OpenDialog) {
  const isOnTop = useOpenDialogs((open) => open.at(-1)?.id === id)
  return (
    <View aria-hidden={!isOnTop} onAccessibilityEscape={onClose} className="absolute inset-0">
      <InViewContext value={isOnTop}>{children}</InViewContext>
    </View>
  )
}

function FurtherLayers() {
  return useOpenDialogs()
    .slice(1)
    .map((dialog) => <Layer key={dialog.id} {...dialog} />)
}

/**
 * Lays a dialog over the app. On iOS, closing a Modal that has another on top leaves a layer that takes every touch. So
 * only the lowest dialog has a Modal, and the others are drawn inside it, where they get its contexts and not their own.
 */
export function DialogLayer(props: DialogLayerProps) {
  const id = useId()
  const isLowest = useOpenDialogs((open) => open[0]?.id === id)
  useLayoutEffect(() => put({ ...props, id }))
  useLayoutEffect(() => () => remove(id), [id])
  if (!isLowest) return null
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => useOpenDialogs.getState().at(-1)?.onClose()}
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
