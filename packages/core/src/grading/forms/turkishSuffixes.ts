const HIGH_VOWELS: Record<string, string> = {
  a: 'ı',
  â: 'ı',
  ı: 'ı',
  e: 'i',
  i: 'i',
  î: 'i',
  o: 'u',
  u: 'u',
  û: 'u',
  ö: 'ü',
  ü: 'ü',
}
const FRONTED: Record<string, string> = { ı: 'i', u: 'ü' }

export const isVowel = (letter: string): boolean => letter in HIGH_VOWELS
export const endsInVowel = (text: string): boolean => isVowel(text.slice(-1))
export const countSyllables = (word: string): number => [...word].filter(isVowel).length

function highVowelAfter(text: string): string {
  for (let at = text.length - 1; at >= 0; at--) {
    const high = HIGH_VOWELS[text.charAt(at)]
    if (high !== undefined) return high
  }
  return 'i'
}

/**
 * Adds a suffix written as grammars do: A is a or e, I is ı, i, u or ü, D is d or t, and a letter
 * in brackets stands only where it keeps two vowels or two consonants apart. `front` is for loans
 * such as saat, whose suffixes have front vowels.
 */
export function addSuffix(stem: string, suffix: string, front = false): string {
  const linked = suffix.replace(/^\((.)\)/, (_, link: string) =>
    (link === 'I') !== endsInVowel(stem) ? link : '',
  )
  let high = highVowelAfter(stem)
  if (front) high = FRONTED[high] ?? high
  let word = stem
  for (const symbol of linked) {
    let letter = symbol
    if (symbol === 'I') letter = high
    else if (symbol === 'A') letter = high === 'ı' || high === 'u' ? 'a' : 'e'
    else if (symbol === 'D') letter = 'çfhkpsşt'.includes(word.slice(-1)) ? 't' : 'd'
    high = HIGH_VOWELS[letter] ?? high
    word += letter
  }
  return word
}

export const addSuffixes = (stem: string, suffixes: string): string[] =>
  suffixes.split(' ').map((suffix) => addSuffix(stem, suffix))
