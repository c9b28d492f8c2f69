import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { LEVELS, type LangCode, type Level, type PartOfSpeech } from '@vocab/core'

/** Tools run from the repository's root, as npm scripts and tests do. */
export const SOURCE_DIR = path.resolve('packages/words/source')

export const SECTIONS = [...LEVELS, 'exam', 'own'] as const
export type Section = (typeof SECTIONS)[number]

export interface Concept {
  id: string
  section: Section
  pos: PartOfSpeech
  level: Level
  /** Topics, or for an exam concept its one exam group. */
  topics: string[]
  /** For a word that one language alone has: that language, and the concept that it follows. */
  owner?: LangCode
  after?: string
}

// prettier-ignore
export const CELL_FIELDS = [
  'alt', 'syn', 'read', 'g', 'art', 'level', 'pl', 'fem', 'parts', 'pres', 'asp', 'pair', 'mw',
  'class', 'cite', 'forms', 'marked', 'rom',
] as const

export interface Cell {
  id: string
  term: string
  example: string
  fields: Partial<Record<(typeof CELL_FIELDS)[number], string[]>>
}

const splitList = (text: string): string[] => text.split(';').map((item) => item.trim())

/** The rows of a source file, without blank lines and comments. A missing file has none. */
function readRows(file: string): string[][] {
  const fullPath = path.join(SOURCE_DIR, file)
  if (!existsSync(fullPath)) return []
  return readFileSync(fullPath, 'utf8')
    .split('\n')
    .filter((line) => line.trim() !== '' && !line.startsWith('#'))
    .map((line) => line.split('|').map((column) => column.trim()))
}

const readConceptFiles = (): Concept[] =>
  SECTIONS.flatMap((section) =>
    readRows(`${section}/concepts.txt`).map(([id = '', pos, topics = '', level, owner, after]) => ({
      id,
      section,
      pos: pos as PartOfSpeech,
      level: (level ?? section) as Level,
      topics: splitList(topics),
      owner: owner as LangCode | undefined,
      after,
    })),
  )

/** All concepts, in teaching order: a language's own word follows the concept that it names. */
export function readConcepts(): Concept[] {
  const concepts = readConceptFiles()
  const own = concepts.filter(({ after }) => after !== undefined)
  const withFollowers = (concept: Concept): Concept[] => [
    concept,
    ...own.filter(({ after }) => after === concept.id).flatMap(withFollowers),
  ]
  const shared = concepts.filter(({ after }) => after === undefined)
  // One that follows nothing known stays at the end, for the checks to report.
  return [...new Set([...shared.flatMap(withFollowers), ...own])]
}

function parseField(field: string): [string, string[]] {
  const name = field.split(':')[0] ?? ''
  return [name, splitList(field.slice(name.length + 1))]
}

export const readSectionCells = (lang: LangCode, section: Section): Cell[] =>
  readRows(`${section}/${lang}.txt`).map(([id = '', term = '', example = '', ...fields]) => ({
    id,
    term,
    example,
    fields: Object.fromEntries(fields.map(parseField)),
  }))

export const readCells = (lang: LangCode): Map<string, Cell> =>
  new Map(
    SECTIONS.flatMap((section) => readSectionCells(lang, section)).map((cell) => [cell.id, cell]),
  )

/** A synonym in Japanese or Chinese carries its readings: `友人=ゆうじん`. */
export const synonymsOf = ({ fields }: Cell): { term: string; readings: string[] }[] =>
  (fields.syn ?? []).map((entry) => {
    const [term = '', ...readings] = entry.split('=').map((part) => part.trim())
    return { term, readings }
  })

/** Whether the language's cell is only a gloss of another language's own word. */
export const isGloss = (lang: LangCode, { owner }: Concept): boolean =>
  owner !== undefined && owner !== lang

/** The cells that are words of the language and no glosses, in teaching order. */
export function readWordCells(lang: LangCode): Cell[] {
  const cells = readCells(lang)
  return readConcepts().flatMap((concept) =>
    isGloss(lang, concept) ? [] : (cells.get(concept.id) ?? []),
  )
}

export const readRivals = (lang: LangCode): string[] =>
  readRows(`rivals/${lang}.txt`).map(([rival = '']) => rival)

/** For each concept, the bands of the language's exam lists that hold its term. */
export const readBands = (lang: LangCode): Map<string, string[]> =>
  new Map(readRows(`bands/${lang}.txt`).map(([id = '', bands = '']) => [id, splitList(bands)]))

/** For each route with a published list, how much of it the route teaches. */
export const readCoverage = (lang: LangCode): Map<string, { taught: number; listed: number }> =>
  new Map(
    readRows('bands/coverage.txt')
      .filter(([language]) => language === lang)
      .map(([, id = '', taught, listed]) => [
        id,
        { taught: Number(taught), listed: Number(listed) },
      ]),
  )

/** The entries of a published list that are no word to teach. */
export const readNotTaught = (list: string): string[] =>
  readRows('not-taught.txt')
    .filter(([name]) => name === list)
    .map(([, entry = '']) => entry)
