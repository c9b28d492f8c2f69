import { LEVELS, type LangCode, type Level, type Topic } from '@vocab/core'

export const EXAM_GROUPS = ['instructions', 'forms', 'argument', 'charts', 'academic', 'office']

export interface Route {
  id: string
  name: string
  levels: Level[]
  /** Where the exam has a word list: the bands of it that the route holds. */
  bands?: string[]
}

export interface Exam {
  id: string
  name: string
  /** The groups of exam concepts that it is the source of. A group has one source in a language. */
  groups: string[]
  /** Groups of another exam of the language that its routes teach too. */
  sharedGroups?: string[]
  /** Where it has no word list: the topics that it tests. */
  topics?: Topic[]
  routes: Route[]
}

const EVERYDAY: Topic[] = ['people', 'health', 'food', 'home', 'money', 'city', 'travel', 'leisure']
const PUBLIC_LIFE: Topic[] = ['work', 'education', 'society', 'communication', 'nature']
const STUDY: Topic[] = ['education', 'technology', 'ideas', 'society', 'nature']
const WORKPLACE: Topic[] = ['work', 'money', 'communication', 'city', 'health', 'technology']
const GENERAL = [...EVERYDAY, ...PUBLIC_LIFE]

const span = (from: Level, to: Level): Level[] =>
  LEVELS.slice(LEVELS.indexOf(from), LEVELS.indexOf(to) + 1)

const route = (name: string, from: Level, to: Level = from, ...bands: string[]): Route => ({
  id: name.toLowerCase().replace(/[^a-z0-9]+/g, '-'),
  name,
  levels: span(from, to),
  bands: bands.length > 0 ? bands : undefined,
})

const exam = (name: string, groups: string[], topics: Topic[] | null, routes: Route[]): Exam => ({
  id: name.toLowerCase(),
  name,
  groups,
  topics: topics ?? undefined,
  routes,
})

const inThreeBands = (name: string): Route[] => [
  route(`${name} A1–A2`, 'A1', 'A2'),
  route(`${name} B1–B2`, 'B1', 'B2'),
  route(`${name} C1–C2`, 'C1', 'C2'),
]

const WRITTEN_TASKS = ['instructions', 'forms', 'argument']
const WORK_AND_STUDY = ['charts', 'academic', 'office']

export const EXAMS: Record<LangCode, Exam[]> = {
  en: [
    {
      ...exam('IELTS', ['charts'], null, [route('IELTS', 'B1', 'C2', 'IELTS')]),
      sharedGroups: ['argument'],
    },
    exam('TOEFL', ['academic', 'instructions'], null, [route('TOEFL', 'B1', 'C2', 'TOEFL')]),
    exam('TOEIC', ['office', 'forms'], null, [route('TOEIC', 'A2', 'C1', 'TSL')]),
    {
      ...exam('YDS', ['argument'], [...STUDY, 'health'], [route('YDS', 'B2', 'C2')]),
      sharedGroups: ['academic'],
    },
  ],
  de: [
    exam('Goethe', ['instructions', 'argument'], GENERAL, inThreeBands('Goethe')),
    exam('telc', ['forms', 'office'], WORKPLACE, [route('telc A2–B2', 'A2', 'B2')]),
    exam('TestDaF', ['charts', 'academic'], STUDY, [route('TestDaF', 'B2', 'C1')]),
  ],
  es: [
    exam('DELE', WRITTEN_TASKS, GENERAL, inThreeBands('DELE')),
    exam('SIELE', WORK_AND_STUDY, PUBLIC_LIFE, [route('SIELE', 'A2', 'C1')]),
  ],
  it: [
    exam('CILS', WRITTEN_TASKS, GENERAL, inThreeBands('CILS')),
    exam('CELI', WORK_AND_STUDY, PUBLIC_LIFE, [route('CELI 2–4', 'B1', 'C1')]),
  ],
  fr: [
    exam('DELF-DALF', WRITTEN_TASKS, GENERAL, [
      route('DELF A1–A2', 'A1', 'A2'),
      route('DELF B1–B2', 'B1', 'B2'),
      route('DALF C1–C2', 'C1', 'C2'),
    ]),
    exam('TCF', WORK_AND_STUDY, PUBLIC_LIFE, [route('TCF', 'A2', 'C1')]),
  ],
  tr: [
    exam('TYS', ['instructions', 'argument', 'charts', 'academic'], STUDY, [
      route('TYS', 'B2', 'C2'),
    ]),
  ],
  ar: [exam('CIMA', [...WRITTEN_TASKS, 'office'], GENERAL, inThreeBands('CIMA'))],
  el: [exam('Ellinomatheia', EXAM_GROUPS, GENERAL, inThreeBands('Ellinomatheia'))],
  ru: [exam('TORFL', EXAM_GROUPS, GENERAL, inThreeBands('TORFL'))],
  hi: [
    exam('ACTFL', [...WRITTEN_TASKS, 'office'], GENERAL, [
      route('ACTFL Intermediate', 'A2', 'B1'),
      route('ACTFL Advanced', 'B2', 'C1'),
    ]),
  ],
  pt: [
    exam('Celpe-Bras', ['argument', 'charts', 'office'], PUBLIC_LIFE, [
      route('Celpe-Bras', 'B1', 'C1'),
    ]),
    exam('CAPLE', ['instructions', 'forms', 'academic'], GENERAL, inThreeBands('CAPLE')),
  ],
  id: [
    exam('UKBI', ['instructions', 'argument', 'academic', 'office'], PUBLIC_LIFE, [
      route('UKBI', 'B1', 'C2'),
    ]),
  ],
  ko: [
    exam('TOPIK', EXAM_GROUPS, null, [
      route('TOPIK 1–2', 'A1', 'A2', 'A'),
      route('TOPIK 3–4', 'B1', 'B2', 'B'),
      route('TOPIK 5–6', 'C1', 'C2', 'C'),
    ]),
  ],
  ja: [
    exam('JLPT', EXAM_GROUPS, null, [
      route('JLPT N5', 'A1', 'A2', 'N5'),
      route('JLPT N4', 'A2', 'A2', 'N4'),
      route('JLPT N3', 'B1', 'B1', 'N3'),
      route('JLPT N2', 'B2', 'B2', 'N2'),
      route('JLPT N1', 'C1', 'C2', 'N1'),
    ]),
  ],
  zh: [
    exam('HSK', EXAM_GROUPS, null, [
      route('HSK 1–2', 'A1', 'A2', '1', '2'),
      route('HSK 3', 'B1', 'B1', '3'),
      route('HSK 4', 'B2', 'B2', '4'),
      route('HSK 5', 'C1', 'C1', '5'),
      route('HSK 6', 'C1', 'C2', '6'),
    ]),
  ],
}

/**
 * The levels that a word may have, by the band that its language's list gives it, easiest first.
 * JLPT's are the official ones. HSK's run from its owner's claim to one level lower, where
 * European teachers' bodies put it.
 */
// prettier-ignore
export const LEVELS_BY_BAND: Partial<Record<LangCode, Record<string, Level[]>>> = {
  zh: { 1: ['A1'], 2: ['A1', 'A2'], 3: ['A2', 'B1'], 4: ['B1', 'B2'], 5: ['B2', 'C1'], 6: ['C1', 'C2'] },
  ja: { N5: ['A1'], N4: ['A2'], N3: ['A2', 'B1'], N2: ['B1', 'B2'], N1: ['B2', 'C1', 'C2'] },
  ko: { A: ['A1', 'A2'], B: ['B1', 'B2'], C: ['C1', 'C2'] },
}

/** The level of an ascending list that is nearest to the given one. */
export const nearestLevel = (level: Level, among: Level[]): Level =>
  among.find((candidate) => candidate >= level) ?? among.at(-1) ?? level

/** The level that a route opens at. A graded list's band may reach below the route's own levels. */
export const startLevelOf = (lang: LangCode, { levels, bands = [] }: Route): Level =>
  [...levels, ...bands.flatMap((band) => LEVELS_BY_BAND[lang]?.[band] ?? [])].sort()[0] ?? 'A1'
