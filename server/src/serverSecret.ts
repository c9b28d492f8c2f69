import { randomBytes } from 'node:crypto'
import { linkSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { dirname, join } from 'node:path'
import type { Settings } from './settings'
import { DATA_DIR } from './settings/databaseSettings'

/** The key for codes. It is kept out of the database, so a leaked table lacks it. */
export function loadServerSecret({ serverSecret, database }: Settings): string {
  if (serverSecret) return serverSecret
  const directory = database.kind === 'sqlite' ? dirname(database.path) : DATA_DIR
  const path = join(directory, 'server-secret')
  const draftPath = `${path}.${randomBytes(8).toString('hex')}`
  mkdirSync(directory, { recursive: true })
  writeFileSync(draftPath, randomBytes(32).toString('hex'), { mode: 0o600, flush: true })
  try {
    // A link appears whole and never replaces a file, so processes that start together agree.
    linkSync(draftPath, path)
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error
  } finally {
    rmSync(draftPath)
  }
  return readFileSync(path, 'utf8')
}
