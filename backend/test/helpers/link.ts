import { once } from 'node:events'
import { connect, createServer, type AddressInfo, type Socket } from 'node:net'

/** A loopback relay between one client and the test's server, which can fail as a mobile network does. */
export async function openLink(serverUrl: string) {
  const connections = new Set<{ client: Socket; server: Socket }>()
  let isUp = true

  const relay = createServer({ noDelay: true }, (client) => {
    if (!isUp) return void client.destroy()
    const server = connect({ host: '127.0.0.1', port: Number(new URL(serverUrl).port), noDelay: true })
    const connection = { client, server }
    const end = () => {
      connections.delete(connection)
      client.destroy()
      server.destroy()
    }
    connections.add(connection)
    for (const socket of [client, server]) socket.on('error', end).on('close', end)
    client.pipe(server).pipe(client)
  }).listen(0, '127.0.0.1')
  await once(relay, 'listening')

  const cut = () => connections.forEach(({ client }) => client.destroy())

  return {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    cut,
    /** The open connections stay open, and nothing more comes back on them. */
    loseReplies: () => connections.forEach(({ client, server }) => server.unpipe(client).resume()),
    /** The open connections stay open, and nothing more reaches the server on them. */
    loseRequests: () => connections.forEach(({ client, server }) => client.unpipe(server).resume()),
    goDown() {
      isUp = false
      cut()
    },
    comeUp() {
      isUp = true
    },
    close() {
      relay.close()
      cut()
    },
  }
}
