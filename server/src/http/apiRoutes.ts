import { PROVIDERS, cleanCode, cleanEmail } from '@vocab/api'
import { isTestReceipt } from '@vocab/api/receipts'
import { LANGUAGES, isLangCode, type LangCode } from '@vocab/core'
import { Router, type Request, type RequestHandler } from 'express'
import type { Logger } from 'winston'
import { signInWithIdToken } from '../accounts/accounts'
import type { AccountStore } from '../accounts/accountStore'
import { deleteAccount } from '../accounts/deleteAccount'
import { issueCode, signInWithCode } from '../accounts/emailCodes'
import { createIdTokenVerifier } from '../accounts/idTokens'
import { endToken, renewToken } from '../accounts/tokens'
import { createCodeSender } from '../mail/codeSender'
import { createReceiptVerifier } from '../receipts/receiptVerifier'
import type { Settings } from '../settings'
import { limitPerClient } from './clientLimits'
import { cleanedField, jsonBody, textField } from './requestBody'

function languageOf(request: Request): LangCode {
  // English is offered first, so that it answers a request that accepts anything.
  const accepted = request.acceptsLanguages('en', ...LANGUAGES)
  return isLangCode(accepted) ? accepted : 'en'
}

const bearerTokenOf = (request: Request): string =>
  /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? ''

/** Only deletion needs the token, so a stale one blocks neither signing in nor buying. */
export function apiRoutes(settings: Settings, store: AccountStore, logger: Logger): Router {
  const { codesPerAddress, codesPerClient, signInsPerClient, receiptsPerClient } =
    settings.hourlyLimits
  const sendCode = createCodeSender(settings, logger)
  const verifyIdToken = createIdTokenVerifier(settings.providers, logger, store.now)
  const verifyReceipt = createReceiptVerifier(settings, store, logger)
  const limitSignIns = limitPerClient(signInsPerClient)
  const emailField = cleanedField('email', cleanEmail, 'invalid_email')
  const routes = Router()

  const renewCarriedToken: RequestHandler = async (request, _response, next) => {
    const token = bearerTokenOf(request)
    if (token) await renewToken(store, token)
    next()
  }
  routes.use(['/auth', '/entitlement'], renewCarriedToken)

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
    ...jsonBody(
      textField('provider').isIn(PROVIDERS),
      textField('idToken'),
      textField('nonce').optional(),
    ),
    async ({ body }, response) => {
      const idToken = await verifyIdToken(body.provider, body.idToken, body.nonce)
      response.json(await signInWithIdToken(store, body.provider, idToken))
    },
  )

  routes.post('/auth/sign-out', async (request, response) => {
    await endToken(store, bearerTokenOf(request))
    response.status(204).end()
  })

  routes.delete('/account', async (request, response) => {
    await deleteAccount(store, bearerTokenOf(request))
    response.status(204).end()
  })

  routes.post(
    '/entitlement/verify',
    ...jsonBody(textField('receipt')),
    // A store's receipt spends the quota that the store gives the whole app.
    limitPerClient(receiptsPerClient, ({ body }) => isTestReceipt(body.receipt)),
    async ({ body }, response) => {
      response.json(await verifyReceipt(body.receipt))
    },
  )

  routes.get('/health', async (_request, response) => {
    await store.database.selectFrom('accounts').select('id').limit(1).execute()
    response.set('Cache-Control', 'no-store').json({ status: 'ok' })
  })

  return routes
}
