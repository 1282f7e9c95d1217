import { Refusal } from '@tandem/domain/common/refusal'
import { CallRow } from '../../models/call'

export async function requireOwnCall(userId: string, callId: string): Promise<void> {
  const call = await CallRow.findByPk(callId)
  if (call?.callerId !== userId && call?.calleeId !== userId) {
    throw new Refusal('invalid', 'The linked call is not one of yours.')
  }
}
