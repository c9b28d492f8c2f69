import { LEVELS, type LangCode, type Level } from '@vocab/core'
import { formInExample } from '@vocab/core/grading'
import { AIDS } from './aids'
import { ARTICLES_BY_GENDER, articlesOf } from './articles'
import { packInflection } from './inflectionField'
import {
  CELL_FIELDS,
  isGloss,
  synonymsOf,
  readSectionCells,
  type Cell,
  type Concept,
  type Section,
} from './source'

const OWN_SCRIPT: Partial<Record<LangCode, string>> = {
  ar: '\\p{sc=Arabic}',
  el: '\\p{sc=Greek}',
  ru: '\\p{sc=Cyrillic}',
  hi: '\\p{sc=Devanagari}',
  ko: '\\p{sc=Hangul}',
  ja: '\\p{scx=Hiragana}\\p{scx=Katakana}\\p{sc=Han}',
  zh: '\\p{sc=Han}',
}

const KANA = /^[ぁ-ゖァ-ヺー]+$/
const PINYIN_SYLLABLES = /^[a-zāáǎàēéěèīíǐìōóǒòūúǔùüǖǘǚǜ ]+$/

const HAN = /\p{sc=Han}/u
export const STRESS_AND_VOWELS = /[\u0301\u064B-\u0652\u0670]/g
const ROMANIZED: LangCode[] = ['ru', 'el', 'ar', 'hi', 'ko', 'ja']
const FORM_FIELDS = ['pl', 'fem', 'parts', 'pres', 'pair', 'mw', 'cite', 'forms', 'marked'] as const

type Check = [failed: boolean, problem: string]

const failures = (checks: Check[]): string[] =>
  checks.filter(([failed]) => failed).map(([, problem]) => problem)

const spellingsOf = (cell: Cell): string[] => [
  cell.term,
  ...(cell.fields.alt ?? []),
  ...synonymsOf(cell).map(({ term }) => term),
]

function createScriptTest(lang: LangCode): (text: string) => boolean {
  const script = OWN_SCRIPT[lang] ?? '\\p{sc=Latin}'
  const own = new RegExp(`[${script}]`, 'u')
  const foreign = new RegExp(`(?![${script}])\\p{L}`, 'u')
  // Words like Tシャツ and T恤 are really written with a Latin capital.
  const capitals = ['ja', 'zh', 'ko'].includes(lang) ? /[A-Z]/g : /$^/g
  return (text) => own.test(text) && !foreign.test(text.replace(capitals, ''))
}

function scriptProblems(cell: Cell, isInScript: (text: string) => boolean): string[] {
  const forms = FORM_FIELDS.flatMap((name) => cell.fields[name] ?? [])
  return [cell.example, ...spellingsOf(cell), ...forms.filter((form) => form !== 'none')]
    .filter((text) => !isInScript(text))
    .map((text) => `"${text}" is empty or not in the language's script`)
}

function readingProblem(lang: LangCode, term: string, readings: string[]): string[] {
  if (lang === 'ja') {
    if (readings.length === 0 && HAN.test(term)) return [`${term} needs a reading`]
    return readings.every((reading) => KANA.test(reading)) ? [] : [`${term} needs it in kana`]
  }
  if (lang !== 'zh') return readings.length > 0 ? ['only ja and zh have readings'] : []
  const characters = [...term.replace(/\P{L}/gu, '')].length
  const fits = (reading: string): boolean =>
    PINYIN_SYLLABLES.test(reading) &&
    [characters, characters - Number(/[儿兒]/.test(term))].includes(reading.split(' ').length)
  const isRead = readings.length > 0 && readings.every(fits)
  return isRead ? [] : [`${term} needs pinyin, a syllable a character`]
}

const readingProblems = (lang: LangCode, cell: Cell): string[] =>
  [{ term: cell.term, readings: cell.fields.read ?? [] }, ...synonymsOf(cell)].flatMap(
    ({ term, readings }) => readingProblem(lang, term, readings),
  )

function textProblems(cell: Cell): string[] {
  const text = JSON.stringify(cell)
  return failures([
    [text !== text.normalize('NFC'), 'is not in NFC'],
    [/\p{Cf}/u.test(text), 'holds an invisible character'],
    [!/[.!?。！？।؟;]["”»」]?$/.test(cell.example), 'the example does not end as a sentence'],
  ])
}

function shapeProblems(lang: LangCode, cell: Cell, { pos }: Concept): string[] {
  const { fields } = cell
  const forms = spellingsOf(cell)
  const lacksArticle =
    lang in ARTICLES_BY_GENDER && !fields.art && articlesOf(lang, cell, pos).length === 0
  return failures([
    [
      forms.some((form) => /[()[\]/（）~～〜…#]|\.\.\./.test(form)),
      'has brackets, slashes or gaps',
    ],
    [new Set(forms).size < forms.length, 'lists a form twice'],
    [
      forms.some((form) => form !== form.replace(STRESS_AND_VOWELS, '')),
      'has stress or vowel marks',
    ],
    [pos === 'noun' && (lacksArticle || (lang === 'hi' && !fields.g)), 'needs a gender'],
    [fields.level?.some((level) => !LEVELS.includes(level as Level)) ?? false, 'unknown level'],
    [
      fields.asp?.some((aspect) => !['pf', 'ipf', 'both'].includes(aspect)) ?? false,
      'unknown aspect',
    ],
    [Object.values(fields).some((list) => list.includes('')), 'has an empty field'],
    [
      Object.keys(fields).some((name) => !(CELL_FIELDS as readonly string[]).includes(name)),
      'has an unknown field',
    ],
  ])
}

function aidProblems(lang: LangCode, cell: Cell, { pos }: Concept): string[] {
  const { romanized = '', marked = '', grammar = [] } = AIDS[lang]?.(cell, pos) ?? {}
  const isTerm = (text: string): boolean => text.replace(STRESS_AND_VOWELS, '') === cell.term
  const isLatin = romanized !== '' && !/(?![\p{sc=Latin}ʿʾʻʼ])\p{L}/u.test(romanized)
  return failures([
    [![marked || cell.term, ...(cell.fields.marked ?? [])].every(isTerm), 'marked is not the term'],
    [ROMANIZED.includes(lang) && !isLatin, 'has no romanisation in Latin letters'],
    [grammar.some(([, value]) => value === '' || value.includes('|')), 'has a malformed note'],
  ])
}

function exampleProblems(lang: LangCode, cell: Cell, { pos }: Concept): string[] {
  const { term, example, fields } = cell
  const spelling = { lang, term, accepted: fields.alt ?? [], readings: fields.read ?? [] }
  const word = { ...spelling, articles: [], synonyms: [], pos, inflection: packInflection(cell) }
  const isKnown = formInExample({ ...word, example }) !== undefined
  return isKnown ? [] : [`no known form of ${term} in: ${example}`]
}

/** A gloss may name a letter or an ending of the other language, so its script is left free. */
const glossProblems = ({ term, fields }: Cell): string[] =>
  failures([
    [term === '', 'has no gloss'],
    [Object.keys(fields).length > 0, 'a gloss has no fields'],
  ])

/** Everything that is wrong with one language's file in one section. */
export function cellProblems(lang: LangCode, section: Section, concepts: Concept[]): string[] {
  const pending = new Map(
    concepts
      .filter((concept) => concept.section === section)
      .map((concept) => [concept.id, concept]),
  )
  const isInScript = createScriptTest(lang)

  function problemsOf(cell: Cell, concept: Concept | undefined): string[] {
    if (!concept) return ['is no concept of this section, or stands twice']
    if (isGloss(lang, concept)) return [...textProblems(cell), ...glossProblems(cell)]
    return [
      ...textProblems(cell),
      ...shapeProblems(lang, cell, concept),
      ...scriptProblems(cell, isInScript),
      ...readingProblems(lang, cell),
      ...aidProblems(lang, cell, concept),
      ...exampleProblems(lang, cell, concept),
    ]
  }

  const problems = readSectionCells(lang, section).flatMap((cell) => {
    const concept = pending.get(cell.id)
    pending.delete(cell.id)
    return problemsOf(cell, concept).map((problem) => `${cell.id}: ${problem}`)
  })
  const missing = [...pending.keys()].map((id) => `${id}: is missing`)
  return [...problems, ...missing].map((problem) => `${section}/${lang}.txt ${problem}`)
}
