import winston from 'winston'
import { describeError } from './describe-error'

export const log = winston.createLogger({
  format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
  transports: [new winston.transports.Console({ stderrLevels: Object.keys(winston.config.npm.levels) })],
})

export function logFailure(during: string, error: unknown): void {
  log.error(`${during} failed`, describeError(error))
}
