import {
  wordIdOf,
  type Category,
  type LangCode,
  type Level,
  type PartOfSpeech,
  type Word,
  type WordSource,
} from '@vocab/core'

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
]

/** One language, as it ships. Rows are in teaching order. */
export interface Bundle {
  lang: LangCode
  categories: Category[]
  /** The name of the exam behind each source but `core`. */
  examNames: Record<string, string>
  rivals: string[]
  rows: BundleRow[]
}

export interface Pool extends Omit<Bundle, 'rows'> {
  nativeLang: LangCode
  words: Word[]
  byId: Map<string, Word>
}

const NONE: readonly string[] = []
const list = (joined: string): readonly string[] => (joined === '' ? NONE : joined.split('|'))

/** The target language's words, each with its prompt in the native language. */
export function joinPair(native: Bundle, { rows, ...target }: Bundle): Pool {
  const prompts = new Map(native.rows.map((row) => [row[0], row]))
  const words: Word[] = []
  for (const row of rows) {
    const [conceptId, term, example, pos, level, source, categoryIds, ...spellings] = row
    const [articles, accepted, synonyms, readings] = spellings
    const prompt = prompts.get(conceptId)
    if (source === '' || !prompt) continue
    words.push({
      id: wordIdOf(target.lang, conceptId),
      lang: target.lang,
      term,
      example,
      pos,
      level,
      source,
      categoryIds: list(categoryIds),
      articles: list(articles),
      accepted: list(accepted),
      synonyms: list(synonyms),
      readings: list(readings),
      prompt: prompt[1],
      promptExample: prompt[2],
    })
  }
  const byId = new Map(words.map((word) => [word.id, word]))
  return { ...target, nativeLang: native.lang, words, byId }
}
