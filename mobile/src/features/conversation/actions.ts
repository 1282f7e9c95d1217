import type { ComponentType } from 'react'
import type { IconName } from '@/components/Icon'
import type { ShownMessage } from './rows'

export interface ActionFormProps {
  message: ShownMessage
  /** While there are changes, closing the sheet asks first. */
  onDirtyChange: (dirty: boolean) => void
  onDone: () => void
}

/** A row of a message's sheet. It acts at once, or turns the sheet into a form. */
export type MessageAction = { label: string; icon: IconName; destructive?: boolean } & (
  { run: () => unknown } | { Form: ComponentType<ActionFormProps> }
)
