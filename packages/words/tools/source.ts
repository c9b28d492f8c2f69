import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { LEVELS, type LangCode, type Level, type PartOfSpeech } from '@vocab/core'

/** Tools run from the repository's root, as npm scripts and tests do. */
export const SOURCE_DIR = path.resolve('packages/words/source')

export const SECTIONS = [...LEVELS, 'exam'] as const
export type Section = (typeof SECTIONS)[number]

export interface Concept {
  id: string
  section: Section
  pos: PartOfSpeech
  level: Level
  /** Topics, or for an exam concept its one exam group. */
  topics: string[]
}

export const CELL_FIELDS = ['alt', 'syn', 'read', 'g', 'art', 'level'] as const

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

/** All concepts, in teaching order. */
export const readConcepts = (): Concept[] =>
  SECTIONS.flatMap((section) =>
    readRows(`${section}/concepts.txt`).map(([id = '', pos, topics = '', level]) => ({
      id,
      section,
      pos: pos as PartOfSpeech,
      level: (level ?? section) as Level,
      topics: splitList(topics),
    })),
  )

function parseField(field: string): [string, string[]] {
  const [name = '', ...value] = field.split(':')
  return [name, splitList(value.join(':'))]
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

export const readRivals = (lang: LangCode): string[] =>
  readRows(`rivals/${lang}.txt`).map(([rival = '']) => rival)

/** For each concept, the bands of the language's exam lists that hold its term. */
export const readBands = (lang: LangCode): Map<string, string[]> =>
  new Map(readRows(`bands/${lang}.txt`).map(([id = '', bands = '']) => [id, splitList(bands)]))
