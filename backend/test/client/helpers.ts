import { expect, onTestFinished } from 'vitest'
import { eventually, openDevice } from '../helpers/device'
import { storedMessages } from '../helpers/history'
import { useServer } from '../helpers/server'

/** A real server, and devices that close with their test. */
export function useDevices() {
  const server = useServer()

  /** Connected, and with the conversation open if one is given. */
  async function device(person, conversation?, options = {}) {
    const opened = await openDevice(server.url(), person, options)
    onTestFinished(opened.close)
    await opened.online()
    if (conversation) {
      opened.client.open(conversation.id)
      await eventually(() => expect(opened.state().timelines[conversation.id].loaded).toBe(true))
    }
    return opened
  }

  /** Ana and Ben, with Ana's two conversations: `chat` with Ben, and `support` with Carla. */
  async function pair() {
    const people = await server.pair()
    const chat = { kind: 'tandem', id: people.tandem.id } as const
    return { ...people, chat, support: { kind: 'support', id: people.ana.id } as const }
  }

  return { server, device, pair }
}

export const storedBodies = async (person, conversation) =>
  (await storedMessages(person, conversation)).map(({ body }) => body)

export const drained = (device) => eventually(() => expect(device.state().outbox).toEqual([]))
