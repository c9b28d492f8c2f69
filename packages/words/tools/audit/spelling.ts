import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import type { LangCode } from '@vocab/core'

// prettier-ignore
const HUNSPELL: Partial<Record<LangCode, string>> = {
  tr: 'tr_TR', en: 'en_US', de: 'de_DE_frami', es: 'es_ES', it: 'it_IT', fr: 'fr_FR', ar: 'ar',
  el: 'el_GR', ru: 'ru_RU', pt: 'pt_BR', id: 'id_ID', ko: 'ko_KR',
}

const run = (command: string, args: string[], input = ''): string[] =>
  execFileSync(command, args, {
    input,
    encoding: 'utf8',
    maxBuffer: 1 << 26,
    env: { ...process.env, LC_ALL: 'C.UTF-8' },
  }).split('\n')

const lines = (file: string, encoding = 'utf-8'): string[] =>
  new TextDecoder(encoding).decode(readFileSync(file)).split('\n')

/** Each Japanese spelling of EDICT with its readings. */
export function readEdict(): Map<string, string[]> {
  const readings = new Map<string, string[]>()
  for (const line of lines('/usr/share/edict/edict', 'euc-jp')) {
    const [, term = '', reading = term] = /^(\S+) (?:\[(\S+)\])?/.exec(line) ?? []
    for (const key of [term, reading]) readings.set(key, [...(readings.get(key) ?? []), reading])
  }
  return readings
}

export const foldHindi = (text: string): string =>
  text.normalize('NFC').replaceAll('\u093C', '').replaceAll('\u0901', '\u0902')

/** Tells whether a term is in the word list, for the languages that hunspell cannot check. */
function wordListOf(lang: LangCode): (term: string) => boolean {
  if (lang === 'ja') {
    const edict = readEdict()
    return (term) => edict.has(term) || edict.has(term.replace(/(する|な|に|の)$/, ''))
  }
  if (lang === 'zh') {
    const entries = lines('/usr/lib/python3/dist-packages/jieba/dict.txt')
    const words = new Set(entries.map((entry) => entry.split(' ')[0]))
    return (term) => words.has(term)
  }
  const entries = [...run('aspell', ['-d', 'hi', 'dump', 'master'])]
  const words = new Set([...entries, ...lines('/usr/share/hunspell/hi_IN.dic')].map(foldHindi))
  return (term) => term.split(/[ -]/).every((word) => words.has(foldHindi(word)))
}

export function findUnknownTerms(lang: LangCode, terms: string[]): Set<string> {
  const dictionary = HUNSPELL[lang]
  if (dictionary)
    return new Set(run('hunspell', ['-i', 'UTF-8', '-d', dictionary, '-L'], terms.join('\n')))
  const isKnown = wordListOf(lang)
  return new Set(terms.filter((term) => !isKnown(term)))
}
