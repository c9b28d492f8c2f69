import { sql } from 'kysely'
import { createConnection } from 'mysql2/promise'
import { openDatabase } from '../src/database/openDatabase'
import { readSettings } from '../src/settings'
import { createLocalhostTls } from './support/certificates'
import { writeSettingFiles } from './support/settingFiles'
import { createTestDatabase, type TestDatabase } from './support/testDatabase'

const locationOf = (env: Record<string, string>) => readSettings(env, '').database

test.each([
  ['mysql://user:password@database.test/vocab', {}, true],
  ['mariadb://user:password@localhost.test/vocab', {}, true],
  ['mysql://user:password@database.test/vocab', { DATABASE_TLS: 'false' }, false],
  ['mysql://user:password@localhost/vocab', {}, false],
  ['mysql://user:password@[::1]/vocab', {}, false],
  ['mysql://user:password@localhost/vocab', { DATABASE_TLS: 'true' }, true],
])('%s with %j uses TLS: %s', (DATABASE_URL, env, usesTls) => {
  expect(locationOf({ DATABASE_URL, ...env })).toHaveProperty('tls', usesTls ? {} : null)
})

test('TLS to a bare address is refused, since no name could be compared', () =>
  expect(() => locationOf({ DATABASE_URL: 'mysql://user:password@192.0.2.1/vocab' })).toThrow(
    'host name',
  ))

const { TEST_MYSQL_URL, TEST_MYSQL_CA_FILE = '', TEST_MYSQL_SOCKET } = process.env
const describeOnMysql = TEST_MYSQL_URL ? describe : describe.skip

describeOnMysql('on a real database server', () => {
  let testDatabase: TestDatabase
  beforeAll(async () => void (testDatabase = await createTestDatabase()))
  afterAll(() => testDatabase.remove())

  async function cipherUsedWith(host: string, env: Record<string, string>, query = '') {
    // MySQL asks for a protected password only until it has cached a login.
    const admin = await createConnection({ uri: TEST_MYSQL_URL, allowPublicKeyRetrieval: true })
    await admin.query('flush privileges').finally(() => admin.end())
    const DATABASE_URL = testDatabase.env.DATABASE_URL.replace('127.0.0.1', host) + query
    const database = await openDatabase(locationOf({ DATABASE_URL, ...env }))
    const { rows } = await sql<{ Value: string }>`show status like 'Ssl_cipher'`
      .execute(database)
      .finally(() => database.destroy())
    return rows[0]!.Value
  }

  test('a plain URL works on loopback', async () =>
    expect(await cipherUsedWith('127.0.0.1', {})).toBe(''))

  test('a certificate from the named authority encrypts the connection', async () =>
    expect(await cipherUsedWith('localhost', { DATABASE_CA_FILE: TEST_MYSQL_CA_FILE })).toMatch(
      /TLS/,
    ))

  test('a certificate from an unknown authority stops the start', async () => {
    const stranger = writeSettingFiles({ DATABASE_CA_FILE: createLocalhostTls().authority })
    for (const env of [stranger.env, { DATABASE_TLS: 'true' }]) {
      await expect(cipherUsedWith('localhost', env)).rejects.toThrow('could not be verified')
    }
    stranger.remove()
  })

  test('a certificate for another host stops the start', async () => {
    // Through the socket, so that the name need not resolve.
    const connectAs = (host: string) =>
      cipherUsedWith(
        host,
        { DATABASE_CA_FILE: TEST_MYSQL_CA_FILE },
        `?socketPath=${TEST_MYSQL_SOCKET}`,
      )
    await expect(connectAs('localhost')).resolves.toMatch(/TLS/)
    await expect(connectAs('database.test')).rejects.toThrow('could not be verified')
  })
})
