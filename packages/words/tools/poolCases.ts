import { isLangCode, type LangCode } from '@vocab/core'
import { createLexicon, gradeAnswer, type Grade, type Lexicon } from '@vocab/core/grading'
import type { CaseRow } from '../../core/tools/caseTable'
import { joinPair, type Pool } from '../src/bundle'
import { createCompiler } from './compile'

function languageOf(text = ''): LangCode {
  const code = text.trim().toLowerCase()
  if (!isLangCode(code)) throw new Error(`"${text}" is not one of the 15 language codes`)
  return code
}

/** Grades rows of `native`, `word` and `typed` against the pool, as its source stands. */
export function createPoolGrader(bundleOf = createCompiler()): (row: CaseRow) => Grade {
  const pairs = new Map<string, { pool: Pool; lexicon: Lexicon }>()

  function pairOf(native: LangCode, target: LangCode): { pool: Pool; lexicon: Lexicon } {
    const known = pairs.get(native + target)
    if (known) return known
    const pool = joinPair(bundleOf(native), bundleOf(target))
    const pair = { pool, lexicon: createLexicon(pool) }
    pairs.set(native + target, pair)
    return pair
  }

  return ({ native, word: id = '', typed = '' }) => {
    const { pool, lexicon } = pairOf(languageOf(native), languageOf(id.split(':')[0]))
    const word = pool.byId.get(id.trim())
    if (!word) throw new Error(`The pool has no word "${id}"`)
    return gradeAnswer(typed, word, { lexicon, strict: false })
  }
}
