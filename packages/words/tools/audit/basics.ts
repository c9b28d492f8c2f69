import { isUnlocked, type LangCode } from '@vocab/core'
import { joinPair } from '../../src/bundle'
import { compile } from '../compile'
import { createListLookup, readExamLists, readTable, type ListEntry } from '../reference'
import { readNotTaught, readWordCells } from '../source'

interface BasicList {
  /** As `not-taught.txt` has it. */
  id: string
  name: string
  lang: LangCode
  /** The least share that the pool must teach, in percent. */
  goal: number
  read: (dir: string) => ListEntry[]
}

const english =
  (file: string, column: number, band: string) =>
  (dir: string): ListEntry[] => {
    const rows = readTable(dir, file).filter((row) => row[column] === band)
    const terms = new Set(rows.map(([term = '']) => term.toLowerCase()))
    return [...terms].map((term) => ({ text: term, terms: [term], readings: [], band }))
  }

const graded =
  (lang: LangCode, band: string) =>
  (dir: string): ListEntry[] =>
    readExamLists(dir, lang).filter((entry) => entry.band === band)

// prettier-ignore
export const BASIC_LISTS: BasicList[] = [
  { id: 'cefrj-a1', name: 'CEFR-J A1', lang: 'en', goal: 95, read: english('levels-en.tsv', 2, 'A1') },
  { id: 'cefrj-a2', name: 'CEFR-J A2', lang: 'en', goal: 80, read: english('levels-en.tsv', 2, 'A2') },
  { id: 'ngsl-1000', name: 'NGSL, first 1,000', lang: 'en', goal: 95, read: english('exams/en-ngsl.tsv', 1, '1000') },
  { id: 'hsk-1', name: 'HSK 1', lang: 'zh', goal: 90, read: graded('zh', '1') },
  { id: 'jlpt-n5', name: 'JLPT N5', lang: 'ja', goal: 90, read: graded('ja', 'N5') },
]

export interface ListCoverage {
  counted: number
  /** Entries that are no word to teach, such as affixes and abbreviations. */
  countedOut: number
  missing: string[]
}

/** An entry is taught when it is a word's term, spelling or cited form. A synonym does not count. */
export function coverageOf({ id, lang, read }: BasicList, dir: string): ListCoverage {
  const notTaught = readNotTaught(id).map((entry) => entry.toLowerCase())
  const all = read(dir)
  const entries = all.filter(({ text }) => !notTaught.includes(text.toLowerCase()))
  const taught = new Set(readWordCells(lang).flatMap(createListLookup(entries, lang)))
  return {
    counted: entries.length,
    countedOut: all.length - entries.length,
    missing: entries.filter((entry) => !taught.has(entry)).map(({ text }) => text),
  }
}

export function countWords(lang: LangCode): { all: number; free: number; own: number } {
  const bundle = compile(lang)
  const { words } = joinPair(bundle, bundle)
  return {
    all: words.length,
    free: words.filter((word) => isUnlocked(word, false)).length,
    own: words.filter(({ isOwnWord }) => isOwnWord).length,
  }
}
