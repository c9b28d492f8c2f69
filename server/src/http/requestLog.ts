import type { RequestHandler } from 'express'
import type { Logger } from 'winston'

/** It logs the route and not the URL, where an OpenID redirect carries its code. */
export const logRequests =
  (logger: Logger): RequestHandler =>
  (request, response, next) => {
    const startedAt = performance.now()
    response.once('finish', () =>
      logger.http('request', {
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        ms: Math.round(performance.now() - startedAt),
      }),
    )
    next()
  }
