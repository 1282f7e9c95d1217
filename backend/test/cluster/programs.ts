import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createServer, type AddressInfo } from 'node:net'

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1')
  await once(probe, 'listening')
  const { port } = probe.address() as AddressInfo
  await once(probe.close(), 'close')
  return port
}

/** Starts a program, and resolves once it prints that it is ready. */
export async function startProgram(command: string, commandArguments: string[], ready: RegExp) {
  const child = spawn(command, commandArguments)
  const exited = once(child, 'exit')
  let output = ''
  await new Promise<void>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (text) => ready.test((output += text)) && resolve())
    exited.then(() => reject(new Error(`${command} did not start:\n${output}`)), reject)
  })
  return {
    signal: (signal: NodeJS.Signals) => child.kill(signal),
    async stop(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal)
      await exited
    },
  }
}

/** It saves nothing, so it comes back empty. */
export const startRedis = (port: number, ...options: string[]) =>
  startProgram(
    'redis-server',
    ['--bind', '127.0.0.1', '--port', String(port), '--save', '', ...options],
    /Ready to accept connections/,
  )
