import { once } from 'node:events'
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { request } from 'node:http'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { json } from 'node:stream/consumers'
import { brotliCompressSync, gzipSync } from 'node:zlib'
import { startServer, type ServerProcess } from './support'

const SCRIPT = '/_expo/static/js/web/entry-0a1b.js'
const FONT = '/assets/node_modules/@expo/icons.0a1b.ttf'
const webDir = mkdtempSync(join(tmpdir(), 'vocab-web-'))
let server: ServerProcess

beforeAll(async () => {
  for (const path of ['/index.html', '/sw.js', '/manifest.webmanifest', SCRIPT, FONT]) {
    const file = join(webDir, path)
    mkdirSync(dirname(file), { recursive: true })
    writeFileSync(file, path)
    writeFileSync(`${file}.br`, brotliCompressSync(path))
    writeFileSync(`${file}.gz`, gzipSync(path))
  }
  server = await startServer({
    WEB_DIR: webDir,
    API_URL: 'https://api.vocab.test/v1',
    GOOGLE_CLIENT_IDS: 'web-client',
  })
})

afterAll(async () => {
  await server.stop()
  rmSync(webDir, { recursive: true })
})

const get = (path: string, headers = {}) => fetch(server.url + path, { headers })
const statusAndBody = async (response: Response) => [response.status, await response.json()]

test('the health check answers', async () => {
  expect(await statusAndBody(await get('/health'))).toEqual([200, { status: 'ok' }])
})

describe('bad requests', () => {
  const post = (path: string, body: string, type = 'application/json') =>
    fetch(server.url + path, { method: 'POST', body, headers: { 'Content-Type': type } })

  test.each([
    ['/auth/code/request', { email: 'ana@example.com' }],
    ['/auth/code/verify', { email: 'ana@example.com', code: '123456' }],
    ['/auth/social', { provider: 'apple', idToken: 'token' }],
    ['/entitlement/verify', { receipt: 'receipt' }],
  ])('%s refuses broken JSON and wrong types', async (path, valid) => {
    const wrongFields = Object.entries(valid).flatMap(([name, text]) =>
      [undefined, null, 123456, true, [], [text], { toString: text }].map((value) =>
        JSON.stringify({ ...valid, [name]: value }),
      ),
    )
    const replies = await Promise.all([
      ...['', '{', 'null', '[]', '"text"', ...wrongFields].map((body) => post(path, body)),
      post(path, JSON.stringify(valid), 'text/plain'),
      post(path, JSON.stringify(valid), 'application/json; charset=latin1'),
    ])
    for (const reply of replies) {
      expect(await statusAndBody(reply)).toEqual([400, { reason: 'bad_request' }])
    }
  })

  test('an unknown provider is a bad request', async () => {
    const reply = await post('/auth/social', '{"provider":"constructor","idToken":"token"}')
    expect(await statusAndBody(reply)).toEqual([400, { reason: 'bad_request' }])
  })

  test('a body may have 64 KB and no more', async () => {
    const postBytes = (count: number) => post('/entitlement/verify', '{"receipt":""}'.padEnd(count))
    expect((await postBytes(65_536)).status).toBe(422)
    expect(await statusAndBody(await postBytes(65_537))).toEqual([413, { reason: 'too_large' }])
  })

  test.each([
    ['announced and never sent', { 'Content-Length': '1000000000' }, ''],
    ['sent in chunks', { 'Transfer-Encoding': 'chunked' }, ' '.repeat(70_000)],
  ])('a large body is refused when it is %s', async (_name, framing, body) => {
    const upload = request(`${server.url}/entitlement/verify`, {
      method: 'POST',
      // A connection that still owes its body must not be used again.
      agent: false,
      headers: { 'Content-Type': 'application/json', ...framing },
    })
    const [reply] = await once(upload.end(body), 'response')
    expect(await json(reply)).toEqual({ reason: 'too_large' })
    upload.destroy()
  })

  test.each(['/auth/unknown', '/index.html'])('a POST to %s is not found', async (path) => {
    expect(await statusAndBody(await post(path, '{}'))).toEqual([404, { reason: 'not_found' }])
  })
})

describe('the web app', () => {
  test.each([
    ['gzip, br', 'br'],
    ['gzip', 'gzip'],
    ['identity', null],
  ])('a browser that accepts %s gets %s', async (accepted, encoding) => {
    const reply = await get(SCRIPT, { 'Accept-Encoding': accepted })
    expect(reply.headers.get('Content-Encoding')).toBe(encoding)
    expect(reply.headers.get('Content-Type')).toContain('javascript')
    expect(reply.headers.get('Vary')).toContain('Accept-Encoding')
    expect(await reply.text()).toBe(SCRIPT)
  })

  test.each([SCRIPT, FONT])('%s is cached for good', async (path) => {
    expect((await get(path)).headers.get('Cache-Control')).toContain('immutable')
  })

  test.each(['/', '/index.html', '/sw.js', '/manifest.webmanifest', '/settings'])(
    '%s is checked on every load',
    async (path) => expect((await get(path)).headers.get('Cache-Control')).toBe('no-cache'),
  )

  test.each(['/', '/account', '/word/de.hund?from=pool'])('%s opens the app', async (path) => {
    const reply = await get(path, { Accept: 'text/html' })
    expect(reply.headers.get('Content-Type')).toContain('text/html')
    expect(await reply.text()).toBe('/index.html')
  })

  test.each([
    ['/_expo/static/js/web/old-9f.js', 'text/html'],
    ['/assets/gone', 'text/html'],
    ['/missing.png', '*/*'],
  ])('%s is not found', async (path, Accept) => {
    expect(await statusAndBody(await get(path, { Accept }))).toEqual([404, { reason: 'not_found' }])
  })

  test('its policies let it style itself, sign in by popup and load over a local network', async () => {
    const { headers } = await get('/')
    const directives = headers.get('Content-Security-Policy')!.split(';')
    expect(directives).toEqual(
      expect.arrayContaining([
        "script-src 'self'",
        "style-src 'self' 'unsafe-inline'",
        "img-src 'self' data:",
        "font-src 'self' data:",
        "connect-src 'self' https://accounts.google.com https://oauth2.googleapis.com https://api.vocab.test",
      ]),
    )
    expect(directives).not.toContain('upgrade-insecure-requests')
    expect(headers.get('Cross-Origin-Opener-Policy')).toBe('unsafe-none')
  })
})
