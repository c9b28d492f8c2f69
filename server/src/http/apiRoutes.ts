import { ApiError, PROVIDERS, cleanCode, cleanEmail } from '@vocab/api'
import { verifyReceipt } from '@vocab/api/receipts'
import { LIMIT_WINDOW_MS } from '@vocab/api/signInRules'
import { LANGUAGES, isLangCode, type LangCode } from '@vocab/core'
import { Router, type Request, type RequestHandler } from 'express'
import { rateLimit } from 'express-rate-limit'
import type { Logger } from 'winston'
import { deleteAccount, signInWithClaims } from '../accounts/accounts'
import type { AccountStore } from '../accounts/accountStore'
import { issueCode, signInWithCode } from '../accounts/emailCodes'
import { createIdTokenVerifier } from '../accounts/idTokens'
import { createCodeSender } from '../mail/codeSender'
import type { Settings } from '../settings'
import { cleanedField, jsonBody, textField } from './requestBody'

const limitPerClient = (limit: number): RequestHandler =>
  rateLimit({
    windowMs: LIMIT_WINDOW_MS,
    limit,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) => next(new ApiError('rate_limited')),
  })

function languageOf(request: Request): LangCode {
  // English is offered first, so that it answers a request that accepts anything.
  const accepted = request.acceptsLanguages('en', ...LANGUAGES)
  return isLangCode(accepted) ? accepted : 'en'
}

const bearerTokenOf = (request: Request): string =>
  /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? ''

/** Only deletion reads the token, so a stale one blocks neither signing in nor buying. */
export function apiRoutes(settings: Settings, store: AccountStore, logger: Logger): Router {
  const { codesPerAddress, codesPerClient, signInsPerClient } = settings.hourlyLimits
  const sendCode = createCodeSender(settings, logger)
  const verifyIdToken = createIdTokenVerifier(settings.providers, logger)
  const limitSignIns = limitPerClient(signInsPerClient)
  const emailField = cleanedField('email', cleanEmail, 'invalid_email')
  const routes = Router()

  routes.post(
    '/auth/code/request',
    limitPerClient(codesPerClient),
    ...jsonBody(emailField),
    async (request, response) => {
      const { email } = request.body
      await issueCode(store, {
        email,
        hourlyLimit: codesPerAddress,
        deliver: (code) => sendCode(email, code, languageOf(request)),
      })
      response.status(204).end()
    },
  )

  routes.post(
    '/auth/code/verify',
    limitSignIns,
    ...jsonBody(emailField, cleanedField('code', cleanCode, 'invalid_code')),
    async ({ body }, response) => {
      response.json(await signInWithCode(store, body.email, body.code))
    },
  )

  routes.post(
    '/auth/social',
    limitSignIns,
    ...jsonBody(textField('provider').isIn(PROVIDERS), textField('idToken')),
    async ({ body }, response) => {
      const claims = await verifyIdToken(body.provider, body.idToken)
      response.json(await signInWithClaims(store, body.provider, claims))
    },
  )

  routes.delete('/account', async (request, response) => {
    await deleteAccount(store, bearerTokenOf(request))
    response.status(204).end()
  })

  routes.post('/entitlement/verify', ...jsonBody(textField('receipt')), ({ body }, response) => {
    response.json(
      verifyReceipt(body.receipt, { sandbox: settings.billingSandbox, now: store.now() }),
    )
  })

  routes.get('/health', async (_request, response) => {
    await store.database.selectFrom('accounts').select('id').limit(1).execute()
    response.set('Cache-Control', 'no-store').json({ status: 'ok' })
  })

  return routes
}
