import { ApiError } from '@vocab/api'
import cors from 'cors'
import express, { type Express } from 'express'
import type { Logger } from 'winston'
import type { AccountStore } from './accounts/accountStore'
import { apiRoutes } from './http/apiRoutes'
import { dropForwardedPorts } from './http/clientLimits'
import { answerWithRefusal } from './http/refusals'
import { refuseLargeBody } from './http/requestBody'
import { logRequests } from './http/requestLog'
import { securityHeaders } from './http/securityHeaders'
import { webApp } from './http/webApp'
import type { Settings } from './settings'

const PREFLIGHT_CACHE_SECONDS = 7200

export function createApp(settings: Settings, store: AccountStore, logger: Logger): Express {
  const app = express()
  app.set('trust proxy', settings.trustProxy || false)
  if (settings.trustProxy) app.use(dropForwardedPorts)
  if (logger.isLevelEnabled('http')) app.use(logRequests(logger))
  app.use(securityHeaders(settings))
  app.use(cors({ origin: settings.corsOrigins, maxAge: PREFLIGHT_CACHE_SECONDS }))
  app.use(refuseLargeBody)
  app.use(apiRoutes(settings, store, logger))
  app.use(webApp(settings.webDir))
  app.use((_request, _response, next) => next(new ApiError('not_found')))
  app.use(answerWithRefusal(logger))
  return app
}
