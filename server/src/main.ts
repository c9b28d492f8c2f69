import { fileURLToPath } from 'node:url'
import { listen } from './listen'
import { readSettings } from './settings'
import { SettingError } from './settings/environment'

// Relative to this source file. A bundle that lives elsewhere sets WEB_DIR.
const DEFAULT_WEB_DIR = fileURLToPath(new URL('../../dist/web', import.meta.url))

try {
  const server = await listen(readSettings(process.env, DEFAULT_WEB_DIR))
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void server.close().then(() => process.exit()))
  }
  console.log(`Listening on ${server.url}`)
} catch (error) {
  console.error(
    'The server could not start:',
    error instanceof SettingError ? error.message : error,
  )
  process.exit(1)
}
