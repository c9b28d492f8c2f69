import { isLangCode } from '../src'
import { createLexicon, gradeAnswer, type Grade } from '../src/grading'

export type CaseRow = Record<string, string | undefined>

const unescape = (cell: string): string =>
  cell.replace(/\\u([0-9a-f]{4})/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)))

const list = (cell = ''): string[] => (cell === '' ? [] : cell.split('|'))

/** Reads a tab-separated table with a header row, `|` lists, \uXXXX escapes and no quoting. */
export function readCases(table: string): CaseRow[] {
  const [header = [], ...rows] = table
    .split(/\r\n?|\n/)
    .filter((line) => line.trim() !== '')
    .map((line) => line.split('\t'))
  const columns = header.map((name) => name.trim().toLowerCase())
  const needed = columns.includes('word') ? ['native', 'word', 'typed'] : ['lang', 'term', 'typed']
  const missing = needed.filter((name) => !columns.includes(name))
  if (missing.length > 0) {
    throw new Error(
      `The first line must name tab-separated columns. Missing: ${missing.join(', ')}`,
    )
  }
  return rows.map((cells) =>
    Object.fromEntries(columns.map((name, index) => [name, unescape(cells[index] ?? '')])),
  )
}

/** An `expect` cell names a verdict, or says only `miss` or `no-miss`. */
export function agrees({ verdict }: Grade, expected: string): boolean {
  if (expected === 'no-miss') return verdict !== 'wrong'
  return verdict === (expected === 'miss' ? 'wrong' : expected)
}

/** Grades a row that spells its word out. */
export function gradeCase(row: CaseRow): Grade {
  const lang = row.lang?.trim().toLowerCase()
  if (!isLangCode(lang)) throw new Error(`"${row.lang}" is not one of the 15 language codes`)
  const word = {
    lang,
    term: row.term ?? '',
    accepted: list(row.accepted),
    readings: list(row.reading),
    articles: list(row.article),
    synonyms: list(row.synonyms),
  }
  const lexicon = createLexicon({ lang, words: [], rivals: list(row.rivals) })
  return gradeAnswer(row.typed ?? '', word, { lexicon, strict: false })
}
