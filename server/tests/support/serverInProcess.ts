import type { Api } from '@vocab/api'
import { listen } from '../../src/listen'
import { readSettings } from '../../src/settings'
import { apiAt } from './apiAt'

/** The real server inside the test's process, so that the test can set its clock. */
export async function listenInProcess(
  env: Record<string, string>,
  now: () => number,
): Promise<{ url: string; api: Api; close(): Promise<void> }> {
  const settings = readSettings({ PORT: '0', ...env }, 'no-web-app')
  const server = await listen({ ...settings, logLevel: 'silent' }, now)
  return { ...server, api: apiAt(server) }
}
