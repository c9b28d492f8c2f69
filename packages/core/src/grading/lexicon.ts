import type { LangCode } from '../languages'
import { promptKey, type Spelling } from '../word'
import { prepare } from './prepare'

export type LexiconWord = Spelling & { prompt?: string }

/** The other words of a language, which decide what is a rival, a synonym or a mix-up. */
export interface Lexicon {
  /** The pool word that has this prepared spelling. */
  find(prepared: string): LexiconWord | undefined
  isRival(prepared: string): boolean
  sharingPromptWith(word: LexiconWord): LexiconWord[]
}

export function createLexicon({
  lang,
  words,
  rivals,
}: {
  lang: LangCode
  words: readonly LexiconWord[]
  rivals: readonly string[]
}): Lexicon {
  const bySpelling = new Map<string, LexiconWord>()
  const byPrompt = new Map<string, LexiconWord[]>()
  // Backwards, so that of two words with one spelling the earlier taught is the one named.
  for (const word of [...words].reverse()) {
    for (const form of [word.term, ...word.accepted]) bySpelling.set(prepare(form, lang), word)
    if (word.prompt === undefined) continue
    const key = promptKey(word.prompt)
    byPrompt.set(key, [word, ...(byPrompt.get(key) ?? [])])
  }
  const listed = new Set(rivals.map((rival) => prepare(rival, lang)))

  return {
    find: (prepared) => bySpelling.get(prepared),
    isRival: (prepared) => listed.has(prepared) || bySpelling.has(prepared),
    sharingPromptWith: (word) =>
      (byPrompt.get(promptKey(word.prompt ?? '')) ?? []).filter(({ term }) => term !== word.term),
  }
}
