import { spawn } from 'node:child_process'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

export interface ServerProcess {
  url: string
  /** Everything that it has printed, on either stream. */
  output(): string
  /** Resolves once it has exited, with its exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>
}

// One process with no launcher in front, so that a signal reaches the server itself.
const FROM_SOURCE = ['--import', 'tsx', 'server/src/main.ts']

/**
 * Starts the real server from the repository root. It inherits no settings: unless `env` says
 * otherwise it is in production mode, on a free loopback port, with a throwaway SQLite database.
 */
export async function startServer(
  env: Record<string, string> = {},
  nodeArguments: string[] = FROM_SOURCE,
): Promise<ServerProcess> {
  const dataDir = await mkdtemp(join(tmpdir(), 'vocab-server-'))
  const settings: Record<string, string> = {
    HOST: '127.0.0.1',
    PORT: '0',
    DATABASE_URL: `sqlite:${join(dataDir, 'accounts.sqlite')}`,
    MAIL_FROM: 'Vocabulary <no-reply@vocab.test>',
    ...env,
  }
  const child = spawn(process.execPath, nodeArguments, { env: settings as NodeJS.ProcessEnv })
  const exited = new Promise<number | null>((resolve) => child.once('close', resolve)).finally(() =>
    rm(dataDir, { recursive: true, force: true }),
  )

  let output = ''
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text))
  }
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findUrl() {
      const printedUrl = /^Listening on (\S+)\n/m.exec(output)?.[1]
      if (!printedUrl) return
      child.stdout.off('data', findUrl)
      resolve(printedUrl)
    })
    void exited.then((code) => reject(new Error(`The server exited with ${code}:\n${output}`)))
  })

  return {
    url,
    output: () => output,
    stop(signal = 'SIGTERM') {
      child.kill(signal)
      return exited
    },
  }
}
