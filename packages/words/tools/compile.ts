import {
  packFields,
  TOPICS,
  type LangCode,
  type Level,
  type Topic,
  type WordSource,
} from '@vocab/core'
import type { Bundle, BundleRow } from '../src/bundle'
import { AIDS } from './aids'
import { packInflection } from './inflectionField'
import { isGloss, synonymsOf } from './source'
import { articlesOf } from './articles'
import { EXAMS, LEVELS_BY_BAND, nearestLevel } from './exams'
import { readBands, readCells, readConcepts, readRivals, type Cell, type Concept } from './source'

interface Placement {
  source: WordSource | ''
  categoryIds: string[]
}

function levelOf(lang: LangCode, concept: Concept, cell: Cell, [band = '']: string[]): Level {
  const own = cell.fields.level?.[0] as Level | undefined
  return own ?? nearestLevel(concept.level, LEVELS_BY_BAND[lang]?.[band] ?? [])
}

function placeCoreWord(lang: LangCode, concept: Concept, level: Level, bands: string[]): Placement {
  const routes = EXAMS[lang].flatMap(({ topics, routes }) =>
    routes.filter((route) =>
      route.bands
        ? route.bands.some((band) => bands.includes(band))
        : route.levels.includes(level) &&
          concept.topics.some((id) => topics?.includes(id as Topic)),
    ),
  )
  return { source: 'core', categoryIds: [...concept.topics, ...routes.map(({ id }) => id)] }
}

function placeExamWord(lang: LangCode, concept: Concept, bands: string[]): Placement {
  const owner = EXAMS[lang].find(({ groups }) => groups.includes(concept.topics[0] ?? ''))
  if (!owner) return { source: '', categoryIds: [] }
  const level = nearestLevel(concept.level, owner.routes.flatMap(({ levels }) => levels).sort())
  const listing = EXAMS[lang]
    .flatMap(({ routes }) => routes)
    .filter((route) => route.bands?.some((band) => bands.includes(band)))
  const own = owner.routes.some((route) => listing.includes(route))
    ? []
    : owner.routes.filter(({ levels }) => levels.includes(level))
  return { source: `exam:${owner.id}`, categoryIds: [...own, ...listing].map(({ id }) => id) }
}

/** One language's source, as the app loads it. */
export function compile(lang: LangCode): Bundle {
  const cells = readCells(lang)
  const bandsById = readBands(lang)
  const rows = readConcepts().flatMap((concept): BundleRow[] => {
    const cell = cells.get(concept.id)
    if (!cell) return []
    const bands = bandsById.get(concept.id) ?? []
    const level = levelOf(lang, concept, cell, bands)
    const { source, categoryIds } = isGloss(lang, concept)
      ? { source: '' as const, categoryIds: [] }
      : concept.section === 'exam'
        ? placeExamWord(lang, concept, bands)
        : placeCoreWord(lang, concept, level, bands)
    const { alt = [], read = [] } = cell.fields
    const aids = source === '' ? {} : (AIDS[lang]?.(cell, concept.pos) ?? {})
    return [
      [
        concept.id,
        cell.term,
        cell.example,
        concept.pos,
        level,
        source,
        categoryIds.join('|'),
        articlesOf(lang, cell, concept.pos).join('|'),
        alt.join('|'),
        synonymsOf(cell)
          .map(({ term }) => term)
          .join('|'),
        read.join('|'),
        packInflection(cell),
        aids.romanized ?? '',
        aids.marked ?? '',
        packFields(aids.grammar ?? []),
        concept.owner ? 1 : 0,
      ],
    ]
  })
  const routes = EXAMS[lang].flatMap((exam) => exam.routes)
  return {
    lang,
    categories: [
      ...TOPICS.map((id) => ({ id, lang, name: id, premium: false })),
      ...routes.map(({ id, name }) => ({ id, lang, name, premium: true })),
    ],
    examNames: Object.fromEntries(EXAMS[lang].map(({ id, name }) => [`exam:${id}`, name])),
    rivals: readRivals(lang),
    rows: rows.sort((a, b) => a[4].localeCompare(b[4])),
  }
}
