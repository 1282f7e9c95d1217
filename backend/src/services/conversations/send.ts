import type { Message } from '@tandem/domain/conversations/message'
import { groupCommit } from '../../lib/group-commit'
import { appendMessages } from './append'
import type { Outgoing } from './outgoing'

// Well within SQLite's limit of 1,000 on the depth of an expression.
const LARGEST_GROUP = 400

/** Resolves once the message is on disk. */
export const sendMessage = groupCommit<Outgoing, Message>(appendMessages, LARGEST_GROUP)
