// Runs the command in the arguments with TEST_MARIADB_URL set to a throwaway MariaDB.
import { execFileSync, spawn } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir, userInfo } from 'node:os'
import { delimiter, join } from 'node:path'
import { freePort } from '../server/tests/support/freePort'

const [command, ...commandArguments] = process.argv.slice(2)
if (!command) throw new Error('Usage: tsx scripts/withMariadb.ts COMMAND [ARGUMENT...]')

// Debian keeps the server outside an ordinary user's PATH.
const env = { ...process.env, PATH: `${process.env.PATH}${delimiter}/usr/sbin` }
const directory = mkdtempSync(join(tmpdir(), 'vocab-mariadb-'))
process.on('exit', () => rmSync(directory, { recursive: true, force: true }))
// Ctrl-C ends the command, and this script lives on to clean up.
process.on('SIGINT', () => undefined)

const sharedOptions = [
  '--no-defaults',
  `--datadir=${join(directory, 'data')}`,
  `--user=${userInfo().username}`,
  '--innodb-log-file-size=8M',
]
execFileSync('mariadb-install-db', [...sharedOptions, '--skip-test-db'], { env, stdio: 'pipe' })

const port = await freePort()
const password = randomBytes(16).toString('hex')
const initFile = join(directory, 'init.sql')
writeFileSync(initFile, `grant all on *.* to vocab@'127.0.0.1' identified by '${password}';\n`)

const mariadb = spawn(
  'mariadbd',
  [
    ...sharedOptions,
    '--bind-address=127.0.0.1',
    '--skip-name-resolve',
    `--port=${port}`,
    `--socket=${join(directory, 'socket')}`,
    `--init-file=${initFile}`,
  ],
  { env },
)
const stopped = once(mariadb, 'close')

try {
  await new Promise<void>((resolve, reject) => {
    let log = ''
    mariadb.stderr.on('data', (text) => {
      log += text
      if (log.includes('ready for connections')) resolve()
    })
    stopped.then(() => reject(new Error(`MariaDB did not start:\n${log}`)), reject)
  })
  const run = spawn(command, commandArguments, {
    env: { ...process.env, TEST_MARIADB_URL: `mysql://vocab:${password}@127.0.0.1:${port}` },
    stdio: 'inherit',
  })
  process.on('SIGTERM', () => run.kill())
  const [exitCode] = await once(run, 'close')
  process.exitCode = exitCode ?? 1
} finally {
  mariadb.kill()
  await stopped
}
