const VOWEL_MARKS = /[\u064B-\u0652\u0670]/g

export const unvowelled = (text: string): string => text.replace(VOWEL_MARKS, '')

export const POSSESSIVES = ['ي', 'ك', 'ه', 'ها', 'نا', 'كم', 'هم', 'هما', 'هن']

export const PREPOSITIONS = ['في', 'من', 'عن', 'على', 'إلى', 'مع', 'بين', 'ضد']

/** A word with an ending. A final hamza changes its seat, so there may be several spellings. */
export function withEnding(word: string, ending: string): string[] {
  const stem = word.slice(0, -1)
  if (word.endsWith('ة')) return [`${stem}ت${ending}`]
  if (word.endsWith('أ') && ending.startsWith('ا')) return [`${stem}آ${ending.slice(1)}`]
  if (word.endsWith('يء')) return [`${stem}ئ${ending}`]
  if (!/[ءأؤ]$/.test(word)) return [word + ending]
  if (ending.startsWith('ي')) return [`${stem}ئ${ending}`, word + ending]
  return ending.startsWith('و') ? [`${stem}ؤ${ending}`, word + ending] : [word + ending]
}

/** A noun with each possessive pronoun. The case vowel before it decides a hamza's seat. */
export function withPossessives(noun: string): string[] {
  const stem = noun.slice(0, -1)
  const seated = /[او]ء$/.test(noun) ? [noun, `${stem}ؤ`, `${stem}ئ`] : [noun.replace(/ى$/, 'ا')]
  // Father and brother spell their case with a long vowel.
  const cased = /^(أب|أخ)$/.test(noun) ? ['و', 'ا', 'ي'].map((vowel) => noun + vowel) : seated
  return [
    ...(noun.endsWith('ي') ? [] : withEnding(noun.replace(/ى$/, 'ا'), 'ي')),
    ...cased.flatMap((form) => POSSESSIVES.slice(1).flatMap((suffix) => withEnding(form, suffix))),
  ]
}

export function prepositionForms(preposition: string): string[] {
  const stem = preposition.replace(/ى$/, 'ي')
  // Shadda is not written, so a letter that meets its like stands once: منا, علي.
  return POSSESSIVES.map((suffix) =>
    /[ني]$/.test(stem) && stem.endsWith(suffix.charAt(0)) ? stem + suffix.slice(1) : stem + suffix,
  )
}
