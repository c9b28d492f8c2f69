import { execFileSync } from 'node:child_process'
import path from 'node:path'

export const EXPO_CLI = path.resolve('node_modules/expo/bin/cli')

/** No Expo account or service is used, and nothing is reported to one. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }

export function expoExport(platforms: string[], outputDir: string, ...flags: string[]): void {
  const args = ['export', '--output-dir', path.resolve(outputDir), ...flags]
  execFileSync(process.execPath, [EXPO_CLI, ...args, ...platforms.flatMap((p) => ['-p', p])], {
    cwd: 'mobile',
    env: { ...process.env, ...EXPO_ENV },
    stdio: ['ignore', 'ignore', 'inherit'],
  })
}
