import type { LangCode, Level, Topic, WordSource } from '@vocab/core'
import { EXAMS, LEVELS_BY_BAND, nearestLevel, type Exam, type Route } from './exams'
import { isGloss, type Cell, type Concept } from './source'

/** Where a concept stands in one language. */
export interface Placement {
  level: Level
  /** Empty where the cell serves only as a prompt. */
  source: WordSource | ''
  categoryIds: string[]
}

/** An exam list may lower a word's level and never raises it, or everyday words would be locked. */
function levelOf(lang: LangCode, concept: Concept, cell: Cell, [band = '']: string[]): Level {
  const own = cell.fields.level?.[0] as Level | undefined
  const listed = nearestLevel(concept.level, LEVELS_BY_BAND[lang]?.[band] ?? [])
  return own ?? (listed < concept.level ? listed : concept.level)
}

/** A graded list's band is a level in itself. Any other list also holds words below its exam. */
const isListedIn = (lang: LangCode, route: Route, level: Level, bands: string[]): boolean =>
  (route.bands?.some((band) => bands.includes(band)) ?? false) &&
  (lang in LEVELS_BY_BAND || route.levels.some((own) => own <= level))

function routesOfCoreWord(exam: Exam, concept: Concept, level: Level): Route[] {
  const isTested = concept.topics.some((topic) => exam.topics?.includes(topic as Topic))
  return isTested ? exam.routes.filter(({ levels }) => levels.includes(level)) : []
}

function routesOfExamWord(exam: Exam, concept: Concept, listing: Route[]): Route[] {
  const [group = ''] = concept.topics
  const isUsed = exam.groups.includes(group) || exam.sharedGroups?.includes(group)
  if (!isUsed || exam.routes.some((route) => listing.includes(route))) return []
  const level = nearestLevel(concept.level, exam.routes.flatMap(({ levels }) => levels).sort())
  return exam.routes.filter(({ levels }) => levels.includes(level))
}

export function place(lang: LangCode, concept: Concept, cell: Cell, bands: string[]): Placement {
  const level = levelOf(lang, concept, cell, bands)
  const exams = EXAMS[lang]
  const idsOf = (routes: Route[]): string[] => routes.map(({ id }) => id)
  const listing = exams
    .flatMap(({ routes }) => routes)
    .filter((route) => isListedIn(lang, route, level, bands))
  if (isGloss(lang, concept)) return { level, source: '', categoryIds: [] }
  if (concept.section !== 'exam') {
    const routes = exams.flatMap((exam) => routesOfCoreWord(exam, concept, level))
    const categoryIds = [...concept.topics, ...idsOf([...routes, ...listing])]
    return { level, source: 'core', categoryIds }
  }
  const owner = exams.find(({ groups }) => groups.includes(concept.topics[0] ?? ''))
  if (!owner) return { level, source: '', categoryIds: [] }
  const routes = exams.flatMap((exam) => routesOfExamWord(exam, concept, listing))
  return { level, source: `exam:${owner.id}`, categoryIds: idsOf([...routes, ...listing]) }
}
