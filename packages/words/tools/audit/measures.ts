import { existsSync } from 'node:fs'
import { toHiragana, withoutMarks, type LangCode } from '@vocab/core'
import { knownFormsOf } from '@vocab/core/grading'
import { shuffle } from '../../../core/src/random'
import { joinPair } from '../../src/bundle'
import { STRESS_AND_VOWELS } from '../cellProblems'
import { ARTICLES_BY_GENDER } from '../articles'
import { compile } from '../compile'
import { LEVELS_BY_BAND } from '../exams'
import { createListLookup, groupBy, readExamLists, readTable, withoutSuru } from '../reference'
import { readCells, readConcepts, readWordCells, type Cell } from '../source'
import { findUnknownTerms, foldHindi, readEdict } from './spelling'

/** One entry for everything that could be checked: null where it agrees, or else the miss. */
export type Findings = (string | null)[]
type Measure = (lang: LangCode, dir: string) => Findings

const finding = (cell: Cell, agrees: boolean, detail = ''): string | null =>
  agrees ? null : `${cell.id} | ${cell.term} | ${detail}`

const spelling: Measure = (lang) => {
  const cells = readWordCells(lang)
  const unknown = findUnknownTerms(
    lang,
    cells.map(({ term }) => term),
  )
  return cells.map((cell) => finding(cell, !unknown.has(cell.term)))
}

/** Removes what the dictionaries write in more than one way. */
const DICTIONARY_FOLDS: Partial<Record<LangCode, (text: string) => string>> = {
  ru: (text) => text.replaceAll('ё', 'е'),
  ar: (text) => withoutMarks(text).replace(/^ال/, ''),
  hi: foldHindi,
  zh: (text) => text.replace(/(?<=.)[的地]$/, ''),
  ja: withoutSuru,
}

const translation: Measure = (lang, dir) => {
  if (lang === 'en') return []
  const fold = (text: string): string =>
    (DICTIONARY_FOLDS[lang]?.(text) ?? text).toLocaleLowerCase(lang)
  const rows = groupBy(readTable(dir, `translations/${lang}.tsv`), ([en = '']) => [
    en.toLowerCase(),
  ])
  const english = readCells('en')
  const cells = readCells(lang)
  return readConcepts()
    .filter(({ section }) => ['A1', 'A2', 'B1'].includes(section))
    .flatMap(({ id }) => {
      const cell = cells.get(id)
      const given = rows.get(english.get(id)?.term.toLowerCase() ?? '')?.map((row) => row[2] ?? '')
      if (!cell || !given) return []
      const own = [cell.term, ...(cell.fields.alt ?? [])].map(fold)
      const agrees = given.some((term) => own.includes(fold(term)))
      return [finding(cell, agrees, given.slice(0, 5).join('; '))]
    })
}

const gender: Measure = (lang, dir) => {
  if (!(lang in ARTICLES_BY_GENDER) || !existsSync(`${dir}/gender/${lang}.tsv`)) return []
  const listed = new Map(readTable(dir, `gender/${lang}.tsv`).map(([noun, g]) => [noun, g]))
  return readWordCells(lang).flatMap((cell) => {
    const given = listed.get(cell.term)
    const own = cell.fields.g?.filter((g) => !g.endsWith('pl')) ?? []
    if (given === undefined || own.length === 0) return []
    const agrees = own.some((g) => given.includes(g))
    return [finding(cell, agrees, `${own.join()}, listed as ${given}`)]
  })
}

function readingsByTerm(lang: LangCode, dir: string): Map<string, string[]> {
  if (lang === 'ja') return readEdict()
  const rows = ['zh-hsk2', 'zh-hsk3'].flatMap((name) => readTable(dir, `exams/${name}.tsv`))
  const byTerm = [...groupBy(rows, ([term = '']) => [term])]
  return new Map(byTerm.map(([term, same]) => [term, same.flatMap((r) => r[1]?.split(';') ?? [])]))
}

const reading: Measure = (lang, dir) => {
  if (lang !== 'ja' && lang !== 'zh') return []
  const listed = readingsByTerm(lang, dir)
  const fold = (text: string): string =>
    withoutSuru(toHiragana(text.toLowerCase())).replace(/[ ']/g, '')
  return readWordCells(lang).flatMap((cell) => {
    const given = listed.get(withoutSuru(cell.term))
    const own = cell.fields.read?.map(fold)
    if (!given || !own) return []
    const agrees = given.some((other) => own.includes(fold(other)))
    return [finding(cell, agrees, `${own.join()}, listed as ${given.join()}`)]
  })
}

/** A list only lowers a level, so a word agrees unless it is harder than its band allows. */
const level: Measure = (lang, dir) => {
  const levelsByBand = LEVELS_BY_BAND[lang]
  if (!levelsByBand) return []
  const lookUp = createListLookup(readExamLists(dir, lang), lang)
  const levels = new Map(compile(lang).rows.map((row) => [row[0], row[4]]))
  return readWordCells(lang).flatMap((cell) => {
    const given = lookUp(cell).flatMap(({ band }) => levelsByBand[band] ?? [])
    const own = levels.get(cell.id)
    const agrees = given.some((listed) => own !== undefined && own <= listed)
    return given.length === 0 ? [] : [finding(cell, agrees, `${own}, listed as ${given.join()}`)]
  })
}

const FORMS_SAMPLED_PER_WORD = 3

/** A seeded sample of the forms that the grader spares. Japanese and Chinese have no checker for them. */
const forms: Measure = (lang) => {
  if (lang === 'ja' || lang === 'zh') return []
  const bundle = compile(lang)
  const sample = joinPair(bundle, bundle)
    .words.filter(({ level }) => level <= 'A2')
    .flatMap((word) => {
      const { cited, other } = knownFormsOf({ ...word, accepted: [] })
      const drawn = shuffle([...cited, ...other], word.id).slice(0, FORMS_SAMPLED_PER_WORD)
      return drawn.map((form) => ({ id: word.id, form: form.replace(STRESS_AND_VOWELS, '') }))
    })
  const unknown = findUnknownTerms(
    lang,
    sample.map(({ form }) => form),
  )
  return sample.map(({ id, form }) => (unknown.has(form) ? `${id} | ${form}` : null))
}

export const MEASURES = { spelling, translation, gender, reading, level, forms }
