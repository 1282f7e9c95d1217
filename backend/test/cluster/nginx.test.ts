import { execFileSync } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { request } from 'node:https'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { io } from 'socket.io-client'
import { expect, onTestFinished, test } from 'vitest'
import { startCluster } from './cluster'
import { freePort, startProgram } from './programs'

const example = (name) => readFileSync(new URL(`../../../infra/${name}`, import.meta.url), 'utf8')

/** Runs the example, with only its addresses and files changed. */
async function startNginx({ a, b }) {
  const folder = mkdtempSync(join(tmpdir(), 'tandem-nginx-'))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  const certificate = `req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1`
  execFileSync('openssl', `${certificate} -keyout privkey.pem -out fullchain.pem`.split(' '), {
    cwd: folder,
    stdio: 'pipe',
  })

  const port = await freePort()
  const site = example('nginx.conf')
    .replace(/127.0.0.1:300([01]);/g, (_, index) => `${new URL([a, b][index].url).host};`)
    .replace('listen 80;', `listen unix:${folder}/http;`)
    .replace('listen 443 ', `listen 127.0.0.1:${port} `)
    .replace(/\/etc\/ssl\/tandem|\/var\/log\/nginx/g, folder)
  const ownFiles = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map((kind) => `${kind}_temp_path ${kind};`)
  const main = example('nginx-main.conf')
    .replace(/^(user|pid|error_log) .*/gm, '')
    .replace(/include .*conf\.d.*/, () => `${ownFiles.join(' ')}\n${site}`)
  writeFileSync(
    join(folder, 'nginx.conf'),
    `daemon off; master_process off; pid pid; error_log stderr notice;\n${main}`,
  )
  const nginx = await startProgram('nginx', ['-p', folder, '-e', 'stderr', '-c', 'nginx.conf'], /getrlimit/)
  onTestFinished(() => nginx.stop())
  return { url: `https://127.0.0.1:${port}`, ca: readFileSync(join(folder, 'fullchain.pem'), 'utf8') }
}

test('partners chat through the nginx example, and go on when a server dies', async () => {
  const cluster = await startCluster()
  const { ana, ben, tandem } = await cluster.a.pair()
  const { url, ca } = await startNginx(cluster)
  async function connect({ token }) {
    const socket = io(url, { ca, auth: { token }, transports: ['websocket'], forceNew: true, reconnectionDelay: 50 })
    onTestFinished(() => void socket.disconnect())
    await once(socket, 'connect')
    return socket
  }
  const [anas, bens] = [await connect(ana), await connect(ben)]
  async function delivered(body: string) {
    const arrival = once(bens, 'message:new')
    await anas.emitWithAck('message:send', { tandemId: tandem.id, clientId: randomUUID(), body })
    return (await arrival)[0].body
  }
  expect(await delivered('Bonjour')).toBe('Bonjour')

  const movedOver = Promise.race([once(anas, 'connect'), once(bens, 'connect')])
  await cluster.a.stop('SIGKILL')
  await movedOver
  expect(await delivered('Encore')).toBe('Encore')
})

test("one worker holds more open apps than nginx's or Debian's default admits", async () => {
  const { url, ca } = await startNginx(await startCluster())
  const headers = {
    Connection: 'Upgrade',
    Upgrade: 'websocket',
    'Sec-WebSocket-Version': '13',
    'Sec-WebSocket-Key': Buffer.alloc(16).toString('base64'),
  }
  const sockets = []
  onTestFinished(() => sockets.forEach((socket) => socket.destroy()))
  while (sockets.length < 450) {
    const sent = request(`${url}/socket.io/?EIO=4&transport=websocket`, { ca, headers, agent: false })
    const [, socket] = await once(sent.end(), 'upgrade')
    sockets.push(socket.resume())
  }
  expect(sockets.filter((socket) => socket.readyState === 'open')).toHaveLength(450)
})

test("rate limits see the client's address through nginx, whatever its headers claim", async () => {
  const { url, ca } = await startNginx(await startCluster())
  async function guess(localAddress: string, claimed: string) {
    const headers = { 'Content-Type': 'application/json', 'X-Forwarded-For': claimed, 'X-Real-IP': claimed }
    const sent = request(`${url}/api/v1/sessions`, { method: 'POST', ca, headers, localAddress, agent: false })
    const [response] = await once(sent.end('{"email": "ana@uni.example", "password": "a wrong one"}'), 'response')
    return response.resume().statusCode
  }
  const statuses = await Promise.all(Array.from({ length: 12 }, (_, index) => guess('127.0.0.2', `192.0.2.${index}`)))
  expect(statuses.sort()).toEqual([...Array(10).fill(422), 429, 429])
  expect(await guess('127.0.0.3', '127.0.0.2')).toBe(422)
})
