import winston from 'winston'

export const log = winston.createLogger({
  format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
  transports: [new winston.transports.Console({ stderrLevels: Object.keys(winston.config.npm.levels) })],
})

/** Logs where an error came from, but not its message: a database's can quote what users wrote. */
export function logFailure(during: string, error: unknown): void {
  const { name, stack, code, parent } = Object(error) as Error & { code?: string; parent?: { code?: string } }
  const at = stack?.split('\n').filter((line) => line.startsWith('    at '))
  log.error(`${during} failed`, { error: name, code: parent?.code ?? code, at })
  if (process.env.TANDEM_DEBUG) console.error(error)
}
