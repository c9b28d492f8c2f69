import { mkdirSync, writeFileSync } from 'node:fs'
import { LEVELS_BY_BAND } from './exams'
import { createListLookup, LISTED_LANGUAGES, readExamLists, referenceDir } from './reference'
import { readCells, SOURCE_DIR } from './source'

const HEADER = '# Written by `npm run words:bands`. The lists are credited in docs/words.md.'

const dir = referenceDir()
mkdirSync(`${SOURCE_DIR}/bands`, { recursive: true })
for (const lang of LISTED_LANGUAGES) {
  const lookUp = createListLookup(readExamLists(dir, lang), lang)
  const easiestFirst = Object.keys(LEVELS_BY_BAND[lang] ?? {})
  const seen = new Set<string>()
  const lines = [...readCells(lang).values()].flatMap((cell) => {
    // A graded list names spellings, not senses: its band is for the sense that is taught first.
    if (easiestFirst.length > 0 && seen.has(cell.term)) return []
    seen.add(cell.term)
    const listed = [...new Set(lookUp(cell).map(({ band }) => band))]
    const easiest = easiestFirst.find((band) => listed.includes(band))
    return listed.length === 0 ? [] : [`${cell.id} | ${easiest ?? listed.join('; ')}`]
  })
  writeFileSync(`${SOURCE_DIR}/bands/${lang}.txt`, [HEADER, ...lines, ''].join('\n'))
}
