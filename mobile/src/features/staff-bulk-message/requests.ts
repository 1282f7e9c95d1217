import { inBulkLists } from '@tandem/domain/common/values'
import type { BulkMessage, BulkPreview, BulkResult, BulkSend, Recipient } from '@tandem/domain/support/bulk-contract'
import { api } from '@/services/server'

// A filter may hold more learners than one request does.

export type NamedRecipient = Recipient & { name: string }

const withoutNames = (recipients: Recipient[]) => recipients.map(({ learnerId, language }) => ({ learnerId, language }))

export async function previewForAll(message: BulkMessage): Promise<BulkPreview> {
  const preview: BulkPreview = { texts: [], leftOut: [] }
  for (const recipients of inBulkLists(withoutNames(message.recipients))) {
    const { texts, leftOut } = await api.previewBulkMessage({ ...message, recipients })
    preview.texts.push(...texts)
    preview.leftOut.push(...leftOut)
  }
  return preview
}

export async function sendToAll(message: BulkSend): Promise<BulkResult> {
  const result: BulkResult = { sent: 0, leftOut: [] }
  for (const recipients of inBulkLists(withoutNames(message.recipients))) {
    const { sent, leftOut } = await api.sendBulkMessage({ ...message, recipients })
    result.sent += sent
    result.leftOut.push(...leftOut)
  }
  return result
}
