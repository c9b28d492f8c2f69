import { ApiError } from '@vocab/api'
import { LIMIT_WINDOW_MS, secondsUntil } from '@vocab/api/signInRules'
import type { Request, RequestHandler } from 'express'
import { rateLimit, type AugmentedRequest } from 'express-rate-limit'

// 192.0.2.1:50000, or [2001:db8::1] with or without a port.
const ADDRESS_WITH_PORT = /^([\d.]+):\d+$|^\[(.+)\](?::\d+)?$/

/**
 * Some proxies forward `address:port`. Each connection would then count as a new client, and no
 * such hop would match a trusted address, so the ports go before Express reads the header.
 */
export const dropForwardedPorts: RequestHandler = (request, _response, next) => {
  request.headers['x-forwarded-for'] &&= request
    .get('X-Forwarded-For')
    ?.split(',')
    .map((hop) => hop.trim().replace(ADDRESS_WITH_PORT, '$1$2'))
    .join(', ')
  next()
}

export const limitPerClient = (
  limit: number,
  isExempt: (request: Request) => boolean = () => false,
): RequestHandler =>
  rateLimit({
    windowMs: LIMIT_WINDOW_MS,
    limit,
    skip: isExempt,
    standardHeaders: true,
    legacyHeaders: false,
    handler(request, _response, next) {
      const liftsAt = (request as AugmentedRequest).rateLimit?.resetTime?.getTime()
      next(new ApiError('rate_limited', liftsAt && secondsUntil(liftsAt, Date.now())))
    },
  })
