const TONE_MARKS = ['\u0304', '\u0301', '\u030C', '\u0300']
const SYLLABLE = /[^aeiouü]*[aeiouü]+(?:(?:ng|n)(?![aeiouü]))?(?:r(?![aeiouü]))?/g
const SEPARATORS = /[ '\-,、]+/g

const toneless = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0304\u0301\u030C\u0300]/g, '')
    .normalize('NFC')

/** A reading may be stored by syllable or run together, as dictionaries print it. */
function syllablesOf(reading: string): string[] {
  return reading.split(SEPARATORS).flatMap((run) => {
    const found = [...toneless(run).matchAll(SYLLABLE)]
    if (found.length === 0) return [run]
    return found.map(({ index }, n) => run.slice(index, found[n + 1]?.index))
  })
}

function spellingsOf(syllable: string): string[] {
  const bare = toneless(syllable)
  const tone = TONE_MARKS.findIndex((mark) => syllable.normalize('NFD').includes(mark)) + 1
  const digits = tone === 0 ? ['', '5', '0'] : ['', String(tone)]
  const isErhua = bare.endsWith('r') && bare !== 'er'
  const unmarked = digits.flatMap((digit) =>
    isErhua ? [bare + digit, `${bare.slice(0, -1)}${digit}r`] : [bare + digit],
  )
  return [syllable, ...unmarked, ...unmarked.map((spelling) => spelling.replace('ü', 'v'))]
}

function spells([syllable, ...rest]: string[], typed: string): boolean {
  if (syllable === undefined) return typed === ''
  return [...new Set(spellingsOf(syllable))].some(
    (spelling) => typed.startsWith(spelling) && spells(rest, typed.slice(spelling.length)),
  )
}

/** The letters that no tone or other spelling changes. They rule most readings out cheaply. */
const plainConsonantsOf = (text: string): string => text.replace(/[^bcdfghjklpqrstwxyz]/g, '')

/** Each syllable has its right tone, as a mark or a digit, or none. Both texts are prepared. */
export const matchesPinyin = (reading: string, typed: string): boolean =>
  plainConsonantsOf(reading) === plainConsonantsOf(typed) &&
  spells(syllablesOf(reading), typed.replace(SEPARATORS, ''))

export const matchesPinyinButForTones = (reading: string, typed: string): boolean =>
  matchesPinyin(reading, toneless(typed).replace(/\d/g, ''))
