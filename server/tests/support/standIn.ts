import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import express, { type Router } from 'express'

export interface Outage {
  /** An HTTP status with a proxy's page for a body, or no answer at all. */
  answer: number | 'hang' | 'hang mid-reply' | 'drop'
  /** With none, every path is out. */
  path?: RegExp
}

export interface StandIn {
  url: string
  outage: Outage | null
  readonly requestedPaths: string[]
  stop(): Promise<void>
}

export const TEST_APP_ID = 'test.vocab.app'

/** Serves a store's routes on loopback, and fails in the way that a test asks for. */
export async function startStandIn(routes: Router): Promise<StandIn> {
  const app = express()
  const server = app.listen(0, '127.0.0.1')
  await once(server, 'listening')
  const standIn: StandIn = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    outage: null,
    requestedPaths: [],
    async stop() {
      server.close().closeAllConnections()
      await once(server, 'close')
    },
  }
  app.use((request, response, next) => {
    standIn.requestedPaths.push(request.path)
    const { answer, path = /./ } = standIn.outage ?? {}
    if (!answer || !path.test(request.path)) return next()
    if (answer === 'drop') response.destroy()
    if (answer === 'hang mid-reply') response.type('json').write('{')
    if (typeof answer === 'number') response.status(answer).send('<h1>Sorry</h1>')
  }, routes)
  return standIn
}
