import { romanize } from 'koroman'
import type { PartOfSpeech } from '@vocab/core'
import { politeKorean } from '@vocab/core/grading'
import type { Cell } from '../source'
import type { ReadingAids } from './readingAids'

/** Closing consonants as loose jamo, and the opening consonants that they become. */
const CARRIED_OVER: Record<string, string> = { '\u11a8': '\u1100', '\u11af': '\u1105' }

/**
 * Respells what koroman gets wrong. It adds an n between ㄱ or ㄹ and a y, which only some
 * compounds do (목요일 is mogyoil), and it misses the aspirates of 밝히다 and 따뜻하다.
 */
const respell = (word: string): string =>
  word
    .normalize('NFD')
    .replace(
      /([\u11a8\u11af])\u110b(?=[\u1163\u1164\u1167\u1168\u116d\u1172])/g,
      (_, final: string) => CARRIED_OVER[final] ?? final,
    )
    .replaceAll('\u11b0\u1112', '\u11af\u110f')
    .replaceAll('\u11ba\u1112', '\u1110')
    // ㄴ before ㄹ is said as ㄹ, except at a few seams that `rom` lists.
    .replaceAll('\u11ab\u1105', '\u11af\u1105')
    .normalize('NFC')

/** The Revised Romanization keeps a noun's h after k, t or p: baekhwajeom. */
const splitBeforeH = (word: string): string[] =>
  word
    .normalize('NFD')
    .split(/(?<=[\u11a8\u11ae\u11b8\u11ba])(?=\u1112)/)
    .map((part) => part.normalize('NFC'))

/** Word by word, since no sound carries over a space. */
const romanizeKorean = (text: string, pos: PartOfSpeech): string =>
  text.replace(/[가-힣]+/g, (word) =>
    (pos === 'noun' ? splitBeforeH(word) : [word]).map((part) => romanize(respell(part))).join(''),
  )

/** Looks are told in the past tense: nobody says 잘생겨요. */
const inUsualTense = (polite: string): string => polite.replace(/(?<=[잘못]생)겨요$/, '겼어요')

export function koreanAids({ term, fields }: Cell, pos: PartOfSpeech): ReadingAids {
  const romanized = fields.rom?.[0] ?? romanizeKorean(term, pos)
  const polite = politeKorean({ term, pos, traits: fields })
  if (polite === undefined) return { romanized }
  return { romanized, grammar: [['polite', inUsualTense(polite)]] }
}
