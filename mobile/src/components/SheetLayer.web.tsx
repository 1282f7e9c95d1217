import { Modal } from 'react-native'
import type { SheetLayerProps } from './SheetLayer'

/** In a browser modals stack well, and each keeps the focus inside it. */
export function SheetLayer({ title, onClose, children }: SheetLayerProps) {
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      {children}
    </Modal>
  )
}
