import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

export interface SettingFiles<Name extends string> {
  /** Each setting, with the path of its file. */
  env: Record<Name, string>
  remove(): void
}

export function writeSettingFiles<Name extends string>(
  contents: Record<Name, string | Buffer>,
): SettingFiles<Name> {
  const directory = mkdtempSync(join(tmpdir(), 'vocab-settings-'))
  const env = {} as Record<Name, string>
  for (const name of Object.keys(contents) as Name[]) {
    env[name] = join(directory, name)
    writeFileSync(env[name], contents[name])
  }
  return { env, remove: () => rmSync(directory, { recursive: true }) }
}
