import { once } from 'node:events'
import { request } from 'node:http'
import { connect } from 'node:net'
import { startServer, type ServerProcess } from './support'

let server: ServerProcess
beforeEach(async () => {
  server = await startServer({ NODE_ENV: 'development' })
})
afterEach(() => server.stop('SIGKILL'))

// Browsers open spare connections ahead of time, and may never use them.
const SENT_ON_SPARE_CONNECTIONS = ['', 'GET /health HTTP/1.1\r\nHo']

async function openSpareConnection(sent: string) {
  const { hostname, port } = new URL(server.url)
  const socket = connect(Number(port), hostname)
  await once(socket, 'connect')
  socket.on('error', () => undefined).write(sent)
  return { closed: new Promise((resolve) => socket.resume().once('close', resolve)) }
}

test.each(['SIGTERM', 'SIGINT'] as const)(
  '%s drops the connections that ask nothing, finishes the open request and exits',
  async (signal) => {
    const spares = await Promise.all(SENT_ON_SPARE_CONNECTIONS.map(openSpareConnection))
    const open = request(`${server.url}/auth/code/request`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
    })
    await once(open, 'continue')

    const exitCode = server.stop(signal)
    await Promise.all(spares.map(({ closed }) => closed))
    const [response] = await once(open.end('{"email":"ana@example.com"}'), 'response')

    expect(response.resume().statusCode).toBe(204)
    expect(await exitCode).toBe(0)
  },
)
