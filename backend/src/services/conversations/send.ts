import type { Message } from '@tandem/domain/conversations/message'
import { groupCommit } from '../../lib/group-commit'
import { appendMessages } from './append'
import type { Outgoing } from './outgoing'

/** Resolves once the message is on disk. */
export const sendMessage = groupCommit<Outgoing, Message>(appendMessages)
