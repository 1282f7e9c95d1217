import { expect } from './fixtures'

/** A run from another device, to its end. */
export async function runElsewhere({ api }) {
  await api.startMatchingRun()
  await expect.poll(async () => (await api.getLatestRun()).run.status).toBe('done')
  return (await api.listProposals()).items
}

export async function campus(server) {
  const university = await server.university()
  const add = (displayName, speaks, learns, fields = {}) =>
    server.learner(university, { displayName, nativeLanguages: [speaks], targetLanguages: [learns].flat(), ...fields })
  return { university, coordinator: await server.coordinator(university), add }
}
