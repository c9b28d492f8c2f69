// Needs Debian's edict, mecab and mecab-ipadic-utf8.
import { execFileSync } from 'node:child_process'
import { toKatakana } from '@vocab/core'
import { japaneseAids, politeFormOf } from '../../aids/ja'
import { joinSounds, spellOut } from '../../aids/jaRomaji'
import { readConcepts, synonymsOf, type Cell } from '../../source'
import type { AidAgreement } from '../aidAudits'
import { readEdict } from '../spelling'

interface Morpheme {
  /** The dictionary's kana, and how they are said: トウキョウ and トーキョー. */
  reading: string
  said: string
  conjugation: string
}

const HAN = /\p{sc=Han}/u

function analyze(texts: string[]): Morpheme[][] {
  const input = `${texts.join('\n')}\n`
  const output = execFileSync('mecab', { input, encoding: 'utf8', maxBuffer: 1 << 26 })
  return output.split('EOS\n').map((block) =>
    block
      .split('\n')
      .filter((line) => line !== '')
      .map((line) => {
        const [surface = '', features = ''] = line.split('\t')
        const [conjugation = '*', , , reading = surface, said = surface] = features
          .split(',')
          .slice(4)
        return { reading, said, conjugation }
      }),
  )
}

/** IPADIC writes a long vowel as ー, so two vowels in a row are two vowels. */
const romanizeSaid = (morphemes: Morpheme[]): string =>
  joinSounds(
    morphemes
      .flatMap(({ said }) => said.split(/(?=[アイウエオヲ])/))
      .map(spellOut)
      .join(''),
  )

const comparable = (romanized: string): string =>
  romanized.toLowerCase().replace(/[ '-]/g, '').replaceAll('ī', 'ii').replaceAll('ē', 'ei')

function agreement(name: string, results: [agrees: boolean, note: string][]): AidAgreement {
  const misses = results.filter(([agrees]) => !agrees).map(([, note]) => note)
  return { name, checked: results.length, misses }
}

export function auditJapaneseAids(cells: Cell[]): AidAgreement[] {
  const posOf = new Map(readConcepts().map(({ id, pos }) => [id, pos]))
  const analyses = analyze(cells.map(({ term }) => term))
  const words = cells.map((cell, at) => ({
    cell,
    pos: posOf.get(cell.id) ?? 'noun',
    morphemes: analyses[at] ?? [],
  }))
  const edict = readEdict()

  // Where MeCab chooses another reading of the kanji, it says nothing about ours.
  const romanized = words
    .filter(({ cell: { term, fields }, morphemes }) => {
      const theirs = morphemes.map(({ reading }) => reading).join('')
      return toKatakana(fields.read?.[0] ?? term) === theirs
    })
    .map(({ cell, pos, morphemes }): [boolean, string] => {
      const [ours, theirs] = [japaneseAids(cell, pos).romanized ?? '', romanizeSaid(morphemes)]
      return [comparable(ours) === comparable(theirs), `${cell.id}: ${ours}, not ${theirs}`]
    })

  const polite = words.flatMap(({ cell, pos, morphemes }): [boolean, string][] => {
    const ours = politeFormOf(cell, pos)
    const conjugation = morphemes.at(-1)?.conjugation ?? '*'
    if (ours === undefined || !/^(一段|五段|サ変|カ変)/.test(conjugation)) return []
    const dropsRu = ours === `${cell.term.slice(0, -1)}ます`
    const agrees = conjugation.startsWith('カ変') || dropsRu === conjugation.startsWith('一段')
    return [[agrees, `${cell.id}: ${ours}, but the verb is ${conjugation}`]]
  })

  const synonyms = cells.flatMap((cell) =>
    synonymsOf(cell)
      .filter(({ term }) => HAN.test(term) && edict.has(term))
      .map(({ term, readings }): [boolean, string] => [
        readings.every((ours) => edict.get(term)?.map(toKatakana).includes(toKatakana(ours))),
        `${cell.id}: ${term} as ${readings.join(', ')}`,
      ]),
  )

  return [
    agreement('romanisation', romanized),
    agreement('polite form', polite),
    agreement("synonyms' readings", synonyms),
  ]
}
