import { expect, test } from 'vitest'
import { execute, select } from '../../src/lib/database/sql'
import { transaction } from '../../src/lib/database/transaction'
import { migrations } from '../../src/migrations'
import { MutedSubjectRow } from '../../src/models/notification'
import { deleteAccount } from '../../src/services/use-cases/delete-account'
import { writeHistory } from '../helpers/history'
import { refusalOf, useServer } from '../helpers/server'
import { frenchSpeaker, handPair } from '../matching/helpers'
import { reportedPair } from '../reports/helpers'

const server = useServer()

/** Leaves the rows as 0.1.0 stored them, and migrates them. */
async function upgrade() {
  await execute('UPDATE users SET mailboxHash = NULL')
  await execute('UPDATE tandems SET nameAtEndA = NULL, nameAtEndB = NULL')
  await execute('UPDATE conversations SET readSeqAtEndA = NULL, readSeqAtEndB = NULL')
  await execute('DROP TABLE mailboxKey')
  await transaction(migrations.find(({ name }) => name === '016-blocks').up)
}

test('a block stored by 0.1.0 lets nothing through, and reaches an account that had got past it', async () => {
  const { uniB, ana, ben, coordinatorA, coordinatorB, tandem } = await server.pair()
  await writeHistory(tandem, [ana, ben], ['Hello', 'Bonjour'])
  await ana.api.blockPartner({ tandemId: tandem.id })
  const again = await server.learner(uniB, { ...frenchSpeaker, email: ben.email.replace('@', '+2@') })
  await execute('DELETE FROM blocks WHERE blockedId = :id', { id: again.id })
  await upgrade()

  await ben.api.editProfile({ displayName: 'Look at me' })
  await (await ben.connect()).send('conversation:read', { conversationId: tandem.id, seq: 2 })
  expect((await ana.api.getMyTandem({ tandemId: tandem.id })).partner.displayName).toBe('Ben')
  expect((await ana.api.listMessages({ conversationId: tandem.id })).conversation.otherReadSeq).toBe(0)
  expect(await coordinatorB.api.getLearner({ learnerId: again.id })).toMatchObject({ blockedBefore: true })
  expect((await refusalOf(coordinatorA.api.pairByHand(handPair(ana, again)))).message).toMatch(/block between/)
})

test('an account that 0.1.0 deleted is known again by its report, and its leftovers go', async () => {
  const { uniB, ben, coordinatorB } = await reportedPair(server)
  await deleteAccount(ben.id)
  await MutedSubjectRow.create({ userId: ben.id, subject: 'events' })
  await upgrade()

  const again = await server.learner(uniB, { email: ben.email.replace('@', '+2@'), status: 'pending' })
  expect(await coordinatorB.api.getLearner({ learnerId: again.id })).toMatchObject({ earlierReports: 1 })
  expect(await select('SELECT * FROM mutedSubjects')).toEqual([])
})
