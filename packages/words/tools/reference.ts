import { readFileSync } from 'node:fs'
import path from 'node:path'
import type { LangCode } from '@vocab/core'
import type { Cell } from './source'

/** The folder of reference lists that the command was given. */
export function referenceDir(): string {
  const [dir] = process.argv.slice(2)
  if (dir !== undefined) return dir
  console.error('Give the folder of reference lists. docs/words.md describes it.')
  process.exit(1)
}

export const readTable = (dir: string, file: string): string[][] =>
  readFileSync(path.join(dir, file), 'utf8')
    .trimEnd()
    .split('\n')
    .slice(1)
    .map((line) => line.split('\t'))

export function groupBy<T>(items: T[], keysOf: (item: T) => string[]): Map<string, T[]> {
  const groups = new Map<string, T[]>()
  for (const item of items) {
    for (const key of keysOf(item)) groups.set(key, [...(groups.get(key) ?? []), item])
  }
  return groups
}

export interface ListEntry {
  /** As the list has it. */
  text: string
  terms: string[]
  readings: string[]
  band: string
}

const LIST_FILES: Partial<Record<LangCode, string[]>> = {
  en: ['en-ielts', 'en-toefl', 'en-tsl'],
  ja: ['ja-jlpt'],
  ko: ['ko-nikl'],
  zh: ['zh-hsk2'],
}
export const LISTED_LANGUAGES = Object.keys(LIST_FILES) as LangCode[]

const variants = (cell: string): string[] =>
  cell.split(/[;；、]/).map((variant) => variant.replace(/[(（].*[)）]/, '').trim())

export const readExamLists = (dir: string, lang: LangCode): ListEntry[] =>
  (LIST_FILES[lang] ?? [])
    .flatMap((name) => readTable(dir, `exams/${name}.tsv`))
    .map(([term = '', second = '', third = '']) =>
      lang === 'ja' || lang === 'zh'
        ? { text: term, terms: variants(term), readings: variants(second), band: third }
        : { text: term, terms: [term], readings: [], band: second },
    )

/** The lists give a する verb as its noun. */
export const withoutSuru = (text: string): string => text.replace(/(?<=.)する$/, '')

/** Finds the entries that list a cell's word. A Japanese entry must also be read alike. */
export function createListLookup(
  entries: ListEntry[],
  lang: LangCode,
): (cell: Cell) => ListEntry[] {
  const keyOf = (text: string): string => withoutSuru(text.toLowerCase())
  const byTerm = groupBy(entries, ({ terms }) => terms.map(keyOf))
  const listing = (forms: string[]): ListEntry[] =>
    forms.flatMap((form) => byTerm.get(keyOf(form)) ?? [])
  return ({ term, fields: { alt = [], cite = [], read = [] } }) => {
    const found = listing([term, ...alt])
    const readings = [term, ...alt, ...read].map(keyOf)
    const isReadAlike = (entry: ListEntry): boolean =>
      lang !== 'ja' || entry.readings.some((reading) => readings.includes(keyOf(reading)))
    return [...found.filter(isReadAlike), ...listing(cite)]
  }
}
