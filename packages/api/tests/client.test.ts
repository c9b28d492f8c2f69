import { once } from 'node:events'
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http'
import type { AddressInfo } from 'node:net'
import axios from 'axios'
import { createApiClient, type ApiClientOptions } from '../src/client'
import { ApiError, type Api } from '../src/index'
import { expectRefusal } from './contract'

let answer: (response: ServerResponse) => void
let requests: IncomingMessage[]
const server = createServer((request, response) => {
  requests.push(request)
  answer(response)
})

const clientWith = (options: Partial<ApiClientOptions> = {}) =>
  createApiClient({
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/api/`,
    getToken: async () => null,
    ...options,
  })

const failuresOfEveryCall = (api: Api) =>
  Promise.all(
    [
      api.requestCode('ana@example.com', 'ja'),
      api.verifyCode('ana@example.com', '123456'),
      api.signInWithProvider('apple', 'id-token'),
      api.deleteAccount(),
      api.verifyEntitlement('receipt'),
    ].map((call) => call.catch((error) => (error instanceof ApiError ? error.reason : error))),
  )

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'))
afterAll(() => server.close().closeAllConnections())
beforeEach(() => {
  requests = []
  answer = (response) => response.writeHead(204).end()
})

test('every call goes under the base path, with the token', async () => {
  await failuresOfEveryCall(clientWith({ getToken: async () => 'secret' }))
  const lines = requests.map(({ method, url, headers }) => [method, url, headers.authorization])
  expect(lines.sort()).toEqual([
    ['DELETE', '/api/account', 'Bearer secret'],
    ['POST', '/api/auth/code/request', 'Bearer secret'],
    ['POST', '/api/auth/code/verify', 'Bearer secret'],
    ['POST', '/api/auth/social', 'Bearer secret'],
    ['POST', '/api/entitlement/verify', 'Bearer secret'],
  ])
})

test('sign-out carries the token that is to end, not the one in use', async () => {
  await clientWith({ getToken: async () => 'current' }).signOut('old')
  expect(requests).toMatchObject([
    { url: '/api/auth/sign-out', headers: { authorization: 'Bearer old' } },
  ])
})

test('a code request names its language, and goes out when the token cannot be read', async () => {
  const api = clientWith({ getToken: () => Promise.reject(new Error('locked')) })
  await api.requestCode('ana@example.com', 'ja')
  expect(requests[0]!.headers['accept-language']).toBe('ja')
  expect(requests[0]!.headers).not.toHaveProperty('authorization')
})

test.each([
  ['a refusal', 429, '{"reason":"rate_limited"}', 'rate_limited'],
  ['an unknown reason', 400, '{"reason":"constructor"}', 'unreachable'],
  ["a proxy's error page", 502, '<h1>Bad gateway</h1>', 'server_error'],
  ['a Wi-Fi login page', 200, '<h1>Welcome</h1>', 'unreachable'],
  ['a reply of the wrong shape', 200, '{"premium":"yes","token":1}', 'unreachable'],
  ['a null reply', 200, 'null', 'unreachable'],
])('%s fails every call', async (_name, status, body, reason) => {
  answer = (response) => response.writeHead(status).end(body)
  expect(await failuresOfEveryCall(clientWith())).toEqual(Array(5).fill(reason))
})

test('silence is a timeout, and a dropped connection is unreachable', async () => {
  answer = () => undefined
  await expectRefusal(clientWith({ timeoutMs: 20 }).deleteAccount(), 'timeout')
  answer = (response) => response.destroy()
  await expectRefusal(clientWith().deleteAccount(), 'unreachable')
})

describe('with the network replaced', () => {
  const realAdapter = axios.defaults.adapter
  const adapter = jest.fn().mockResolvedValue({ status: 204 })
  beforeEach(() => void (axios.defaults.adapter = adapter.mockClear()))
  afterEach(() => void (axios.defaults.adapter = realAdapter))

  test.each([
    ['https://api.example.com', false],
    ['http://localhost:3000', false],
    ['http://[::1]:3000/', false],
    ['http://192.168.1.5:3000', true],
  ])('%s is called, with a 15 s timeout', async (baseUrl, allowPlainHttp) => {
    await clientWith({ baseUrl, allowPlainHttp }).deleteAccount()
    expect(adapter.mock.calls).toMatchObject([[{ baseURL: baseUrl, timeout: 15_000 }]])
  })

  test.each([
    ['http://192.168.1.5:3000', 'insecure_url'],
    ['HTTP://api.example.com', 'insecure_url'],
    ['http://localhost.example.com', 'insecure_url'],
    ['http://127.0.0.1:80@example.com', 'insecure_url'],
    ['', 'no_server'],
  ])('%j is never called', async (baseUrl, reason) => {
    expect(await failuresOfEveryCall(clientWith({ baseUrl }))).toEqual(Array(5).fill(reason))
    expect(adapter).not.toHaveBeenCalled()
  })
})
