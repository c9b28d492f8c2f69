import { once } from 'node:events'
import { createServer } from 'node:http'
import { isIPv6, type AddressInfo } from 'node:net'
import gracefulShutdown from 'http-graceful-shutdown'
import { createSweeper, sweepExpiredRows } from './accounts/sweep'
import { createApp } from './app'
import { openDatabase } from './database/openDatabase'
import { createLogger, describeError } from './logger'
import { loadServerSecret } from './serverSecret'
import type { Settings } from './settings'

export interface ListeningServer {
  url: string
  /** Finishes the open requests first. A second call joins the first. */
  close(): Promise<void>
}

const SWEEP_INTERVAL_MS = 5 * 60_000
const REQUEST_TIMEOUT_MS = 30_000
// The app gives up on a call after this long, so nobody waits for a later reply.
const STOP_TIMEOUT_MS = 15_000

export async function listen(settings: Settings, now = Date.now): Promise<ListeningServer> {
  const logger = createLogger(settings.logLevel)
  const secret = loadServerSecret(settings)
  const store = { database: await openDatabase(settings.database), secret, now }
  await sweepExpiredRows(store)

  const app = createApp(settings, store, logger)
  const server = createServer({ requestTimeout: REQUEST_TIMEOUT_MS }, app)
  await once(server.listen({ port: settings.port, host: settings.host }), 'listening')

  const sweep = createSweeper(store)
  const sweeper = setInterval(() => {
    sweep().catch((error: unknown) =>
      logger.error('Expired rows could not be swept.', describeError(error)),
    )
  }, SWEEP_INTERVAL_MS)

  // Node's own close waits for ever on a connection that has sent no request, as browsers leave.
  const close = gracefulShutdown(server, {
    signals: '',
    timeout: STOP_TIMEOUT_MS,
    onShutdown() {
      clearInterval(sweeper)
      return store.database.destroy()
    },
  })

  const { host = 'localhost' } = settings
  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`,
    close,
  }
}
