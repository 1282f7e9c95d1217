import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { fileURLToPath } from 'node:url'

/** The built command, which the test runners bring up to date before they start. */
export const TANDEM = fileURLToPath(new URL('../../../dist/tandem.js', import.meta.url))

/** Runs the command to its end. */
export function runTandem(args: string[], environment: NodeJS.ProcessEnv) {
  return new Promise<{ code: unknown; stdout: string; stderr: string }>((resolve) => {
    execFile(
      process.execPath,
      [TANDEM, ...args],
      { env: { ...process.env, ...environment } },
      (error, stdout, stderr) => resolve({ code: error?.code ?? 0, stdout, stderr }),
    )
  })
}

/** Starts a real server process, and resolves once it listens. */
export const spawnServer = (environment: NodeJS.ProcessEnv, command = 'serve') =>
  spawnListener([TANDEM, command], environment)

/** Starts Node with these arguments, and resolves once it prints its address. */
export async function spawnListener(nodeArguments: string[], environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, nodeArguments, { env: { ...process.env, ...environment } })
  const exited = once(child, 'close')
  let output = ''
  child.stderr.on('data', (text) => {
    output += text
    if (environment.LOG_LEVEL === 'error') process.stderr.write(text)
  })
  const url: string = await new Promise((resolve, reject) => {
    child.stdout.on('data', (text) => {
      output += text
      const address = output.match(/http:\/\/\S+:\d+/)
      if (address) resolve(address[0])
    })
    void exited.then(() => reject(new Error(`The server did not start:\n${output}`)))
  })
  return {
    url,
    pid: child.pid,
    output: () => output,
    exitCode: async () => (await exited)[0],
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal)
      return (await exited)[0]
    },
  }
}
