import { ConversationRow } from '../../models/conversation'
import type { TandemRow } from '../../models/tandem'
import type { UserRow } from '../../models/user'

export async function openSupportThread({ id, universityId }: UserRow): Promise<void> {
  await ConversationRow.create({ id, kind: 'support', learnerAId: id, universityId })
}

export async function openTandemChats(tandems: TandemRow[]): Promise<void> {
  await ConversationRow.bulkCreate(
    tandems.map(({ id, learnerAId, learnerBId, createdAt }) => ({
      id,
      kind: 'tandem',
      learnerAId,
      learnerBId,
      lastActivityAt: createdAt,
    })),
  )
}
