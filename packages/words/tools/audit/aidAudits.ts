import { existsSync } from 'node:fs'
import path from 'node:path'
import { pathToFileURL } from 'node:url'
import type { LangCode } from '@vocab/core'
import { readWordCells, type Cell } from '../source'

export interface AidAgreement {
  name: string
  checked: number
  misses: string[]
}

type AidAudit = (cells: Cell[], referenceDir: string) => AidAgreement[]

/** Runs `aids/<lang>.ts`, which a language has where there is a source to compare its aids with. */
export async function auditAids(lang: LangCode, dir: string): Promise<AidAgreement[]> {
  const file = path.resolve(`packages/words/tools/audit/aids/${lang}.ts`)
  if (!existsSync(file)) return []
  const exported: Record<string, AidAudit> = await import(pathToFileURL(file).href)
  return Object.entries(exported)
    .filter(([name]) => /^audit\w+Aids$/.test(name))
    .flatMap(([, audit]) => audit(readWordCells(lang), dir))
}
