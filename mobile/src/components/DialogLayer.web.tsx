import { Modal } from 'react-native'
import type { DialogLayerProps } from './DialogLayer'

/** In a browser modals stack well, and each keeps the focus inside it. */
export function DialogLayer({ title, onClose, children }: DialogLayerProps) {
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      {children}
    </Modal>
  )
}
