import { withoutMarks } from '../text'

// prettier-ignore
const HEPBURN: Record<string, string> = {
  si: 'shi', ti: 'chi', tu: 'tsu', hu: 'fu', zi: 'ji', sy: 'sh', ty: 'ch', zy: 'j', jy: 'j',
}
const VOICELESS: Record<string, string> = {
  g: 'k',
  z: 's',
  d: 't',
  b: 'h',
  p: 'h',
  f: 'h',
  j: 'sh',
}

/** Keyboard spellings as Hepburn has them. Too rough to grade by, but fit to compare by. */
export const asHepburn = (romaji: string): string =>
  romaji
    .replace(/[ ']/g, '')
    .replace(/[sc]hu|[stz]i|[th]u|[stzj]y/g, (spelling) => HEPBURN[spelling] ?? spelling)

export const withShortVowels = (romaji: string): string =>
  withoutMarks(romaji)
    .replace(/-/g, '')
    .replace(/([aiueo])\1+/g, '$1')
    .replace(/ou/g, 'o')
    .replace(/ei/g, 'e')

export const withoutSmallKana = (romaji: string): string =>
  romaji
    .replace(/tch/g, 'ch')
    .replace(/([b-df-hj-mp-tv-z])\1/g, '$1')
    .replace(/i?y(?=[auo])/g, '')

export const withoutVoicing = (romaji: string): string =>
  romaji.replace(/[gzdbpfj]/g, (letter) => VOICELESS[letter] ?? letter)
