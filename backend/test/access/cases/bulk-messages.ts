import { randomUUID } from 'node:crypto'

const toAna = {
  owner: 'coordinatorA',
  input: ({ ana }) => ({ clientId: randomUUID(), body: 'Hi {{learner}}', recipients: [{ learnerId: ana.id }] }),
}

export default { previewBulkMessage: toAna, sendBulkMessage: toAna }
