import { mkdirSync, writeFileSync } from 'node:fs'
import type { LangCode } from '@vocab/core'
import { compile } from './compile'
import { EXAMS, LEVELS_BY_BAND } from './exams'
import { createListLookup, LISTED_LANGUAGES, readExamLists, referenceDir } from './reference'
import { readWordCells, SOURCE_DIR } from './source'

const HEADER = '# Written by `npm run words:bands`. The lists are credited in docs/words.md.'

const dir = referenceDir()

function bandLines(lang: LangCode): string[] {
  const lookUp = createListLookup(readExamLists(dir, lang), lang)
  const easiestFirst = Object.keys(LEVELS_BY_BAND[lang] ?? {})
  const seen = new Set<string>()
  return readWordCells(lang).flatMap((cell) => {
    // A graded list names spellings, not senses: its band is for the sense that is taught first.
    if (easiestFirst.length > 0 && seen.has(cell.term)) return []
    seen.add(cell.term)
    const listed = [...new Set(lookUp(cell).map(({ band }) => band))]
    const easiest = easiestFirst.find((band) => listed.includes(band))
    return listed.length === 0 ? [] : [`${cell.id} | ${easiest ?? listed.join('; ')}`]
  })
}

/** For each route with a list: how many of the list's entries are words of the route, and of how many. */
function coverageLines(lang: LangCode): string[] {
  const { rows } = compile(lang)
  const cells = readWordCells(lang)
  const allEntries = readExamLists(dir, lang)
  return EXAMS[lang]
    .flatMap(({ routes }) => routes)
    .flatMap(({ id, bands }) => {
      if (!bands) return []
      const entries = allEntries.filter(({ band }) => bands.includes(band))
      const ids = new Set(rows.filter((row) => row[6].split('|').includes(id)).map((row) => row[0]))
      const taught = cells
        .filter((cell) => ids.has(cell.id))
        .flatMap(createListLookup(entries, lang))
      return [`${lang} | ${id} | ${new Set(taught).size} | ${entries.length}`]
    })
}

const write = (name: string, lines: string[]): void =>
  writeFileSync(`${SOURCE_DIR}/bands/${name}.txt`, [HEADER, ...lines, ''].join('\n'))

mkdirSync(`${SOURCE_DIR}/bands`, { recursive: true })
for (const lang of LISTED_LANGUAGES) write(lang, bandLines(lang))
write('coverage', [
  '# language | route | taught | listed',
  ...LISTED_LANGUAGES.flatMap(coverageLines),
])
