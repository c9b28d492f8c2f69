// Runs the command in the arguments with TEST_MARIADB_URL set to a throwaway MariaDB.
import { execFileSync, spawn, type ChildProcessWithoutNullStreams } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir, userInfo } from 'node:os'
import { delimiter, join } from 'node:path'
import { freePort } from '../server/tests/support/freePort'

function startMariadb(
  directory: string,
  port: number,
  password: string,
): ChildProcessWithoutNullStreams {
  // Debian keeps the server outside an ordinary user's PATH.
  const env = { ...process.env, PATH: `${process.env.PATH}${delimiter}/usr/sbin` }
  const sharedOptions = [
    '--no-defaults',
    `--datadir=${join(directory, 'data')}`,
    `--user=${userInfo().username}`,
    '--innodb-log-file-size=8M',
  ]
  execFileSync('mariadb-install-db', [...sharedOptions, '--skip-test-db'], { env, stdio: 'pipe' })

  const initFile = join(directory, 'init.sql')
  writeFileSync(initFile, `grant all on *.* to vocab@'127.0.0.1' identified by '${password}';\n`)
  const serverOptions = [
    '--bind-address=127.0.0.1',
    '--skip-name-resolve',
    `--port=${port}`,
    `--socket=${join(directory, 'socket')}`,
    `--init-file=${initFile}`,
  ]
  return spawn('mariadbd', [...sharedOptions, ...serverOptions], { env })
}

const untilReady = (mariadb: ChildProcessWithoutNullStreams): Promise<void> =>
  new Promise((resolve, reject) => {
    let log = ''
    mariadb.stderr.on('data', (text) => {
      log += text
      if (log.includes('ready for connections')) resolve()
    })
    mariadb.once('close', () => reject(new Error(`MariaDB did not start:\n${log}`)))
  })

async function runWithMariadb([command, ...commandArguments]: string[]): Promise<void> {
  if (!command) throw new Error('Usage: tsx scripts/withMariadb.ts COMMAND [ARGUMENT...]')
  const directory = mkdtempSync(join(tmpdir(), 'vocab-mariadb-'))
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }))

  const port = await freePort()
  const password = randomBytes(16).toString('hex')
  const mariadb = startMariadb(directory, port, password)
  const stopped = once(mariadb, 'close')
  try {
    await untilReady(mariadb)
    const run = spawn(command, commandArguments, {
      env: { ...process.env, TEST_MARIADB_URL: `mysql://vocab:${password}@127.0.0.1:${port}` },
      stdio: 'inherit',
    })
    // A signal ends the command, and this script lives on to clean up.
    for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => run.kill(signal))
    const [exitCode] = await once(run, 'close')
    process.exitCode = exitCode ?? 1
  } finally {
    mariadb.kill()
    await stopped
  }
}

void runWithMariadb(process.argv.slice(2))
