import type { Cell } from '../source'
import type { ReadingAids } from './readingAids'

/** Pinyin is the word's reading already, so only the measure word is left to add. */
export function chineseAids({ fields: { mw } }: Cell): ReadingAids {
  return mw ? { grammar: [['measure', mw.join(', ')]] } : {}
}
