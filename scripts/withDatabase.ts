// Runs a command beside a throwaway MariaDB or MySQL, which it finds through TEST_MYSQL_URL.
import { execFileSync, spawn, type ChildProcessWithoutNullStreams } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir, userInfo } from 'node:os'
import { delimiter, join } from 'node:path'
import { createLocalhostTls } from '../server/tests/support/certificates'
import { freePort } from '../server/tests/support/freePort'

interface Product {
  installer: string
  installerOptions: string[]
  server: string
  serverOptions: string[]
}

const PRODUCTS: Record<string, Product> = {
  mariadb: {
    installer: 'mariadb-install-db',
    installerOptions: ['--skip-test-db', '--innodb-log-file-size=8M'],
    server: 'mariadbd',
    serverOptions: ['--innodb-log-file-size=8M'],
  },
  mysql: {
    installer: 'mysqld',
    installerOptions: ['--initialize-insecure'],
    server: 'mysqld',
    serverOptions: ['--mysqlx=OFF'],
  },
}

interface Instance {
  directory: string
  port: number
  password: string
}

function startDatabase(
  { installer, installerOptions, server, serverOptions }: Product,
  { directory, port, password }: Instance,
): ChildProcessWithoutNullStreams {
  // Debian keeps the server outside an ordinary user's PATH.
  const env = { ...process.env, PATH: `${process.env.PATH}${delimiter}/usr/sbin` }
  const sharedOptions = [
    '--no-defaults',
    `--datadir=${join(directory, 'data')}`,
    `--user=${userInfo().username}`,
  ]
  execFileSync(installer, [...sharedOptions, ...installerOptions], { env, stdio: 'pipe' })

  const { authority, cert, key } = createLocalhostTls()
  const initFile = ['127.0.0.1', 'localhost']
    .map((host) => `vocab@'${host}'`)
    .map(
      (user) => `create user ${user} identified by '${password}';\ngrant all on *.* to ${user};\n`,
    )
    .join('')
  const files = { 'init-file': initFile, 'ssl-ca': authority, 'ssl-cert': cert, 'ssl-key': key }
  for (const [option, text] of Object.entries(files)) writeFileSync(join(directory, option), text)
  const instanceOptions = [
    '--bind-address=127.0.0.1',
    '--skip-name-resolve',
    `--port=${port}`,
    ...['socket', ...Object.keys(files)].map((option) => `--${option}=${join(directory, option)}`),
  ]
  return spawn(server, [...sharedOptions, ...serverOptions, ...instanceOptions], { env })
}

const untilReady = (database: ChildProcessWithoutNullStreams): Promise<void> =>
  new Promise((resolve, reject) => {
    let log = ''
    database.stderr.on('data', (text) => {
      log += text
      if (log.includes('ready for connections')) resolve()
    })
    database.once('close', () => reject(new Error(`The database did not start:\n${log}`)))
  })

async function runWithDatabase([name = '', command, ...commandArguments]: string[]): Promise<void> {
  const product = PRODUCTS[name]
  if (!product || !command) {
    throw new Error('Usage: tsx scripts/withDatabase.ts mariadb|mysql COMMAND [ARGUMENT...]')
  }
  const directory = mkdtempSync(join(tmpdir(), `vocab-${name}-`))
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }))

  const port = await freePort()
  const password = randomBytes(16).toString('hex')
  const database = startDatabase(product, { directory, port, password })
  const stopped = once(database, 'close')
  try {
    await untilReady(database)
    const env = {
      ...process.env,
      TEST_MYSQL_URL: `mysql://vocab:${password}@127.0.0.1:${port}`,
      TEST_MYSQL_CA_FILE: join(directory, 'ssl-ca'),
      TEST_MYSQL_SOCKET: join(directory, 'socket'),
    }
    const run = spawn(command, commandArguments, { env, stdio: 'inherit' })
    // A signal ends the command, and this script lives on to clean up.
    for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => run.kill(signal))
    const [exitCode] = await once(run, 'close')
    process.exitCode = exitCode ?? 1
  } finally {
    database.kill()
    await stopped
  }
}

void runWithDatabase(process.argv.slice(2))
