import type { PartOfSpeech } from '@vocab/core'
import { addSuffix, declineTurkish, turkishAorist } from '@vocab/core/grading'
import type { Cell } from '../source'
import type { ReadingAids } from './readingAids'

/** What a Turkish dictionary prints: a verb's aorist, and a noun's accusative if it is not plain. */
export function turkishAids({ term, fields }: Cell, pos: PartOfSpeech): ReadingAids {
  if (pos === 'verb' && /m[ae]k$/.test(term)) {
    return { grammar: [['present', turkishAorist(term, fields.class)]] }
  }
  if (pos !== 'noun' || /^\p{Lu}/u.test(term)) return {}
  // Only a compound such as yatak odası lists a plural, and it takes an n.
  if (fields.pl) return { grammar: [['parts', addSuffix(term, 'nI')]] }
  const accusative = declineTurkish(term, '(y)I', fields.class)
  return accusative === addSuffix(term, '(y)I') ? {} : { grammar: [['parts', accusative]] }
}
