import winston, { type Logger } from 'winston'

export const createLogger = (level: string): Logger =>
  winston.createLogger({
    level,
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: [new winston.transports.Console({ stderrLevels: ['error', 'warn'] })],
  })

/** An error without its message, since mail servers, drivers and parsers quote their input. */
export function describeError(error: unknown): Record<string, unknown> {
  const { name, code, responseCode, stack, message } = Object(error)
  const frames = String(stack)
    .replace(message, '')
    .match(/(?<=^ {4}at ).*/gm)
  return { error: name, code, responseCode, frames }
}
