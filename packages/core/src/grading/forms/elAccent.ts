const VOWEL_SOUND = /[αεου][ιί]|[αεο][υύ]|[αεηιουωάέήίόύώϊϋΐΰ]/g

export const withoutAccent = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/\u0301/g, '')
    .normalize('NFC')

/** A vowel, or a pair of letters that makes one syllable, with its place in the word. */
export interface Vowel {
  index: number
  letters: string
}

export function vowelsOf(word: string): Vowel[] {
  const vowels: Vowel[] = []
  word.toLowerCase().replace(VOWEL_SOUND, (letters: string, index: number) => {
    vowels.push({ index, letters })
    return letters
  })
  return vowels
}

export const isAccented = (text: string): boolean => withoutAccent(text) !== text

/** Which syllable has the accent, counting the last as 1. */
export function accentFromEnd(word: string): number {
  const vowels = vowelsOf(word)
  const accented = vowels.findIndex(({ letters }) => isAccented(letters))
  return accented < 0 ? 1 : vowels.length - accented
}

/** Moves the accent to a syllable counted from the end, or to the first where there are too few. */
export function accentAt(word: string, fromEnd: number): string {
  // Once its accent has gone, the α of τσάι would pair with the ι.
  const plain = withoutAccent(word.replace(/([άέό])ι/, '$1ϊ'))
  const vowels = vowelsOf(plain)
  const vowel = vowels[Math.max(0, vowels.length - fromEnd)]
  if (!vowel || vowels.length < 2) return plain
  const end = vowel.index + vowel.letters.length
  return `${plain.slice(0, end)}\u0301${plain.slice(end)}`
    .normalize('NFC')
    .replace(/([άέό])ϊ/, '$1ι')
}

/**
 * The stem with each of the endings, which are split by spaces. An accented ending takes the accent
 * from the stem, and a hyphen is no ending.
 */
export const joinAll = (stem: string, endings: string): string[] =>
  endings.split(' ').map((ending) => {
    const word = isAccented(ending)
      ? withoutAccent(stem.replace(/([άέό])ι/, '$1ϊ')) + ending
      : stem + ending.replace('-', '')
    return vowelsOf(word).length < 2 ? withoutAccent(word) : word
  })

/** As `joinAll`, with the accent on the third syllable from the end. */
export const joinRecessive = (stem: string, endings: string): string[] =>
  endings.split(' ').map((ending) => accentAt(stem + ending, 3))
