const FIRST_SYLLABLE = 0xac00
const VOWELS = 'ㅏㅐㅑㅒㅓㅔㅕㅖㅗㅘㅙㅚㅛㅜㅝㅞㅟㅠㅡㅢㅣ'
const FINALS = ['', ...'ㄱㄲㄳㄴㄵㄶㄷㄹㄺㄻㄼㄽㄾㄿㅀㅁㅂㅄㅅㅆㅇㅈㅊㅋㅌㅍㅎ']

export interface Rhyme {
  vowel: string
  /** The closing consonant, or '' in an open syllable. */
  final: string
}

const lastOffset = (text: string): number => text.charCodeAt(text.length - 1) - FIRST_SYLLABLE

export const endsInSyllable = (text: string): boolean => /[가-힣]$/.test(text)

/** The vowel and closing consonant of the last syllable. */
export function lastRhyme(text: string): Rhyme {
  const offset = lastOffset(text)
  return {
    vowel: VOWELS[Math.floor(offset / FINALS.length) % VOWELS.length] ?? '',
    final: FINALS[offset % FINALS.length] ?? '',
  }
}

export function withLastRhyme(text: string, change: Partial<Rhyme>): string {
  const { vowel, final } = { ...lastRhyme(text), ...change }
  const initial = Math.floor(lastOffset(text) / (VOWELS.length * FINALS.length))
  const offset =
    (initial * VOWELS.length + VOWELS.indexOf(vowel)) * FINALS.length + FINALS.indexOf(final)
  return text.slice(0, -1) + String.fromCharCode(FIRST_SYLLABLE + offset)
}
