import {
  wordIdOf,
  type Category,
  type LangCode,
  type Level,
  type PartOfSpeech,
  type Word,
  type WordSource,
} from '@vocab/core'
import { orderRoute } from './routeOrder'

/** Lists are joined by `|`: flat rows of strings make the smallest bytecode and parse fastest. */
export type BundleRow = [
  conceptId: string,
  term: string,
  example: string,
  pos: PartOfSpeech,
  level: Level,
  /** Empty where the cell serves only as a prompt. */
  source: WordSource | '',
  categoryIds: string,
  articles: string,
  accepted: string,
  synonyms: string,
  readings: string,
  inflection: string,
  romanized: string,
  marked: string,
  grammar: string,
  isOwnWord: 0 | 1,
]

/** One language, as it ships. Rows are in teaching order. */
export interface Bundle {
  lang: LangCode
  categories: Category[]
  /** The name of the exam behind each source but `core`. */
  examNames: Record<string, string>
  /** The lowest level of each route's exam. */
  startLevels: Record<string, Level>
  rivals: string[]
  rows: BundleRow[]
}

export interface Pool extends Omit<Bundle, 'rows' | 'startLevels'> {
  nativeLang: LangCode
  words: Word[]
  byId: Map<string, Word>
  /** A route's words in its own teaching order. A topic has none. */
  routeOrder(categoryId: string): readonly Word[] | undefined
}

/** Most lists are empty or repeat, as articles and topics do, so equal ones are shared. */
function createListReader(): (joined: string) => readonly string[] {
  const lists = new Map<string, readonly string[]>([['', []]])
  return (joined) => {
    const list = lists.get(joined) ?? joined.split('|')
    lists.set(joined, list)
    return list
  }
}

function createRouteOrder(words: Word[], startLevels: Bundle['startLevels']): Pool['routeOrder'] {
  const levels = new Map(Object.entries(startLevels))
  const orders = new Map<string, readonly Word[]>()
  return (id) => {
    const startLevel = levels.get(id)
    if (startLevel === undefined) return undefined
    const isInRoute = ({ categoryIds }: Word): boolean => categoryIds.includes(id)
    const order = orders.get(id) ?? orderRoute(words.filter(isInRoute), startLevel)
    orders.set(id, order)
    return order
  }
}

/** The target language's words, each with its prompt in the native language. */
export function joinPair(native: Bundle, { rows, startLevels, ...target }: Bundle): Pool {
  const prompts = new Map<string, BundleRow>()
  for (const row of native.rows) prompts.set(row[0], row)
  const list = createListReader()
  const byId = new Map<string, Word>()
  // By index, because destructuring a row runs an iterator, and this loop runs once, cold.
  for (const row of rows) {
    const prompt = prompts.get(row[0])
    if (row[5] === '' || !prompt) continue
    const id = wordIdOf(target.lang, row[0])
    byId.set(id, {
      id,
      lang: target.lang,
      term: row[1],
      example: row[2],
      pos: row[3],
      level: row[4],
      source: row[5],
      categoryIds: list(row[6]),
      articles: list(row[7]),
      accepted: list(row[8]),
      synonyms: list(row[9]),
      readings: list(row[10]),
      inflection: row[11],
      romanized: row[12],
      marked: row[13],
      grammar: row[14],
      isOwnWord: row[15] === 1,
      prompt: prompt[1],
      promptExample: prompt[2],
      promptSynonyms: prompt[9],
    })
  }
  const words = [...byId.values()]
  const routeOrder = createRouteOrder(words, startLevels)
  return { ...target, nativeLang: native.lang, words, byId, routeOrder }
}
