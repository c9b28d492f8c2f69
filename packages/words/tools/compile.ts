import { packFields, TOPICS, type Category, type LangCode } from '@vocab/core'
import type { Bundle, BundleRow } from '../src/bundle'
import { AIDS } from './aids'
import { articlesOf } from './articles'
import { EXAMS, startLevelOf } from './exams'
import { packInflection } from './inflectionField'
import { learnKanjiCuts } from './kanjiCuts'
import { place, type Placement } from './placement'
import {
  readBands,
  readCells,
  readConcepts,
  readCoverage,
  readRivals,
  synonymsOf,
  type Cell,
  type Concept,
} from './source'

function rowOf(
  lang: LangCode,
  concept: Concept,
  cell: Cell,
  placement: Placement,
  kanjiCuts: string[],
): BundleRow {
  const { level, source, categoryIds } = placement
  const { alt = [], read = [] } = cell.fields
  const synonyms = synonymsOf(cell).map(({ term }) => term)
  const aids = source === '' ? {} : (AIDS[lang]?.(cell, concept.pos) ?? {})
  return [
    concept.id,
    cell.term,
    cell.example,
    concept.pos,
    level,
    source,
    categoryIds.join('|'),
    articlesOf(lang, cell, concept.pos).join('|'),
    alt.join('|'),
    synonyms.join('|'),
    read.join('|'),
    source === '' ? '' : packInflection(cell, kanjiCuts),
    aids.romanized ?? '',
    aids.marked === cell.term ? '' : (aids.marked ?? ''),
    packFields(aids.grammar ?? []),
    concept.owner ? 1 : 0,
  ]
}

/** One language's source, as the app loads it. A concept that lacks its cell is left out. */
export function compile(lang: LangCode, concepts: Concept[] = readConcepts()): Bundle {
  const cells = readCells(lang)
  const bandsById = readBands(lang)
  const kanjiCutsOf = lang === 'ja' ? learnKanjiCuts([...cells.values()]) : () => []
  const rows = concepts.flatMap((concept) => {
    const cell = cells.get(concept.id)
    if (!cell) return []
    const placement = place(lang, concept, cell, bandsById.get(cell.id) ?? [])
    return [rowOf(lang, concept, cell, placement, kanjiCutsOf(cell))]
  })
  const routes = EXAMS[lang].flatMap((exam) => exam.routes)
  const coverages = readCoverage(lang)
  return {
    lang,
    categories: [
      ...TOPICS.map((id) => ({ id, lang, name: id, premium: false })),
      ...routes.map(({ id, name }): Category => {
        const coverage = coverages.get(id)
        return { id, lang, name, premium: true, ...(coverage && { coverage }) }
      }),
    ],
    examNames: Object.fromEntries(EXAMS[lang].map(({ id, name }) => [`exam:${id}`, name])),
    startLevels: Object.fromEntries(routes.map((route) => [route.id, startLevelOf(lang, route)])),
    rivals: readRivals(lang),
    rows: rows.sort((a, b) => Number(a[4] > b[4]) - Number(a[4] < b[4])),
  }
}

/** As `compile`, but each language is compiled once. */
export function createCompiler(): (lang: LangCode) => Bundle {
  const concepts = readConcepts()
  const bundles = new Map<LangCode, Bundle>()
  return (lang) => {
    const bundle = bundles.get(lang) ?? compile(lang, concepts)
    bundles.set(lang, bundle)
    return bundle
  }
}
