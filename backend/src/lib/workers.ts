import { Worker } from 'node:worker_threads'

// A worker cannot load TypeScript, so the server's sources use the built one too.
const builtFolder = import.meta.url.endsWith('.ts') ? '../../../dist/' : './'

/** Starts the thread whose source is `name`.worker.ts. */
export const startWorker = (name: string, workerData?: unknown) =>
  new Worker(new URL(`${builtFolder}${name}.worker.js`, import.meta.url), { execArgv: [], workerData })
