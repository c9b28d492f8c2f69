import { ApiError, REFUSAL_STATUS, type Refusal } from '@vocab/api'
import type { ErrorRequestHandler } from 'express'
import type { Logger } from 'winston'
import { describeError } from '../logger'

function refusalOf(error: unknown): Refusal {
  if (error instanceof ApiError && error.reason in REFUSAL_STATUS) return error.reason as Refusal
  // Express and its parsers mark the client's faults with a status.
  const { status } = Object(error)
  if (status === REFUSAL_STATUS.too_large) return 'too_large'
  return status >= 400 && status < 500 ? 'bad_request' : 'server_error'
}

export const answerWithRefusal =
  (logger: Logger): ErrorRequestHandler =>
  (error, _request, response, next) => {
    if (response.headersSent) return next(error)
    const reason = refusalOf(error)
    if (reason === 'server_error') logger.error('A request failed.', describeError(error))
    // A static file's headers are set before it is known to be there.
    response.removeHeader('Content-Encoding')
    response.set('Cache-Control', 'no-store').type('json')
    const retryAfterSeconds = error instanceof ApiError ? error.retryAfterSeconds : undefined
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds))
    response.status(REFUSAL_STATUS[reason]).json({ reason, retryAfterSeconds })
  }
