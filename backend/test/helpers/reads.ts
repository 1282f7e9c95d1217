import { audienceOf } from '@tandem/domain/accounts/account'
import { admits } from '@tandem/domain/api/access'
import { routes } from '@tandem/domain/api/routes'
import { strFromU8, unzipSync } from 'fflate'

const unpacked = (answer) =>
  answer.type === 'application/zip' ? Object.values(unzipSync(answer.bytes)).map((file) => strFromU8(file)) : answer

/** The answer to every read that is open to this person. The ids point at their own thread, unless told. */
export async function everythingReadBy(person, ids = {}) {
  const reads = Object.keys(routes).filter(
    (name) => routes[name].method === 'get' && admits(routes[name].access, audienceOf(person)),
  )
  const input = { conversationId: person.id, learnerId: person.id, ...ids }
  const answers = await Promise.all(reads.map((name) => person.api[name](input).catch(({ message }) => message)))
  return JSON.stringify(answers.map(unpacked))
}
