import { isLangCode, LANGUAGES } from '@vocab/core'
import { referenceDir } from '../reference'
import { readConcepts, SECTIONS } from '../source'
import { auditAids } from './aidAudits'
import { BASIC_LISTS, countWords, coverageOf } from './basics'
import { MEASURES } from './measures'

type Row = (string | number)[]

const dir = referenceDir()
const named = process.argv.slice(3).filter(isLangCode)
const languages = named.length > 0 ? named : LANGUAGES
const languageNames = new Intl.DisplayNames('en', { type: 'language' })
const nameOf = (lang: string): string => languageNames.of(lang) ?? lang

/** Prints the misses, and gives the share that agrees. */
function report(label: string, checked: number, misses: string[]): string {
  for (const miss of misses) console.log(`${label}: ${miss}`)
  return checked === 0 ? '' : `${(100 * (1 - misses.length / checked)).toFixed(1)}%`
}

/** A source that is missing costs its own figure, and no other. */
async function attempt<T>(label: string, work: () => T | Promise<T>): Promise<T | undefined> {
  try {
    return await work()
  } catch (error) {
    console.error(`${label} could not be checked: ${(error as Error).message}`)
    process.exitCode = 1
    return undefined
  }
}

function printTable(header: string[], rows: Row[]): void {
  const text = (cell: string | number): string => cell.toLocaleString('en')
  const lines = [header, header.map(() => '---'), ...rows]
  console.log(['', ...lines.map((row) => `| ${row.map(text).join(' | ')} |`)].join('\n'))
}

const agreement: Row[] = []
const aids: Row[] = []
for (const lang of languages) {
  const { all, free, own } = countWords(lang)
  const row: Row = [nameOf(lang), all, free, own]
  for (const [name, measure] of Object.entries(MEASURES)) {
    const findings = (await attempt(`${lang} ${name}`, () => measure(lang, dir))) ?? []
    const misses = findings.filter((miss) => miss !== null)
    row.push(report(`${lang} ${name}`, findings.length, misses))
  }
  agreement.push(row)
  for (const aid of (await attempt(`${lang} aids`, () => auditAids(lang, dir))) ?? []) {
    const share = report(`${lang} ${aid.name}`, aid.checked, aid.misses)
    aids.push([nameOf(lang), aid.name, aid.checked, share])
  }
}

const basics = BASIC_LISTS.filter(({ lang }) => languages.includes(lang)).map((list): Row => {
  const { counted, countedOut, missing } = coverageOf(list, dir)
  const share = report(`${list.lang} not taught of ${list.name}`, counted, missing)
  return [list.name, counted, countedOut, share, `${list.goal}%`]
})

const concepts = readConcepts()
const countIn = (name: string): number => concepts.filter(({ section }) => section === name).length
const capitalized = (name: string): string => name.charAt(0).toUpperCase() + name.slice(1)

printTable(
  ['Concepts', ...SECTIONS.map(capitalized)],
  [[concepts.length, ...SECTIONS.map(countIn)]],
)
printTable(['List', 'Entries', 'Counted out', 'Taught', 'Goal'], basics)
printTable(
  ['Language', 'Words', 'Free', 'Own', ...Object.keys(MEASURES).map(capitalized)],
  agreement,
)
printTable(['Language', 'Reading aid', 'Checked', 'Agree'], aids)
