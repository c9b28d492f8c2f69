import { LEVELS, type LangCode, type Level } from '@vocab/core'
import { ARTICLES_BY_GENDER, articlesOf } from './articles'
import {
  CELL_FIELDS,
  readConcepts,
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

function scriptProblems(lang: LangCode, { term, example, fields }: Cell): string[] {
  const script = OWN_SCRIPT[lang] ?? '\\p{sc=Latin}'
  const own = new RegExp(`[${script}]`, 'u')
  const foreign = new RegExp(`(?![${script}])\\p{L}`, 'u')
  // Words like Tシャツ and T恤 are really written with a Latin capital.
  const capitals = ['ja', 'zh', 'ko'].includes(lang) ? /[A-Z]/g : /$^/g
  return [term, example, ...(fields.alt ?? []), ...(fields.syn ?? [])]
    .filter((text) => !own.test(text) || foreign.test(text.replace(capitals, '')))
    .map((text) => `"${text}" is empty or not in the language's script`)
}

function readingProblems(lang: LangCode, { term, fields }: Cell): string[] {
  const readings = fields.read ?? []
  if (lang === 'ja') {
    if (readings.length === 0 && !KANA.test(term)) return ['needs a reading']
    return readings.every((reading) => KANA.test(reading)) ? [] : ['a reading is not kana']
  }
  if (lang !== 'zh') return readings.length > 0 ? ['only ja and zh have readings'] : []
  const characters = [...term.replace(/\P{L}/gu, '')].length
  const fits = (reading: string): boolean =>
    PINYIN_SYLLABLES.test(reading) &&
    [characters, characters - Number(term.includes('儿'))].includes(reading.split(' ').length)
  return readings.length > 0 && readings.every(fits) ? [] : ['needs pinyin, a syllable a character']
}

function shapeProblems(lang: LangCode, cell: Cell, concept: Concept): string[] {
  const { term, example, fields } = cell
  const forms = [term, ...(fields.alt ?? []), ...(fields.syn ?? [])]
  const text = JSON.stringify(cell)
  const needsGender = lang in ARTICLES_BY_GENDER && concept.pos === 'noun' && !fields.art
  const checks: [failed: boolean, problem: string][] = [
    [text !== text.normalize('NFC'), 'is not in NFC'],
    [/\p{Cf}/u.test(text), 'holds an invisible character'],
    [forms.some((form) => /[()[\]/（）~～〜…]|\.\.\./.test(form)), 'has brackets, slashes or gaps'],
    [new Set(forms).size < forms.length, 'lists a form twice'],
    [!/[.!?。！？।؟;]["”»」]?$/.test(example), 'the example does not end as a sentence'],
    [lang === 'ar' && /[\u064B-\u0652]/.test(forms.join()), 'has vowel marks'],
    [needsGender && articlesOf(lang, cell, 'noun').length === 0, 'needs a gender'],
    [fields.level?.some((level) => !LEVELS.includes(level as Level)) ?? false, 'unknown level'],
    [
      Object.keys(fields).some((name) => !(CELL_FIELDS as readonly string[]).includes(name)),
      'has an unknown field',
    ],
  ]
  return checks.filter(([failed]) => failed).map(([, problem]) => problem)
}

/** Everything that is wrong with the form of one language's file in one section. */
export function cellProblems(lang: LangCode, section: Section): string[] {
  const pending = new Map(
    readConcepts()
      .filter((concept) => concept.section === section)
      .map((concept) => [concept.id, concept]),
  )
  const problems = readSectionCells(lang, section).flatMap((cell) => {
    const concept = pending.get(cell.id)
    pending.delete(cell.id)
    const found = concept
      ? [
          ...shapeProblems(lang, cell, concept),
          ...scriptProblems(lang, cell),
          ...readingProblems(lang, cell),
        ]
      : ['is no concept of this section, or stands twice']
    return found.map((problem) => `${cell.id}: ${problem}`)
  })
  const missing = [...pending.keys()].map((id) => `${id}: is missing`)
  return [...problems, ...missing].map((problem) => `${section}/${lang}.txt ${problem}`)
}
