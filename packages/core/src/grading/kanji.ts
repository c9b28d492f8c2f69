import { toHiragana } from '../text'

const KANJI_RUN = /([\p{Script=Han}ヶ]+)/u
const MORA = /.[ぁぃぅぇぉゃゅょ]?/g
const NEVER_FIRST = /^[んっー]/
const LONG_VOWEL_CUT =
  /[おこごそぞとどのほぼぽもよょろうくぐすずつふぶぷゆゅる] う|[えけげせぜてでねへべめれ] い/g
/** The second mora of a Chinese-derived reading is always one of these. */
const USUAL_SECOND = /^[ういんっつくちき]$/
/** Near-best cuts count too: in 子犬 the unusual こ|いぬ is the true one. */
const TOLERANCE = 0.5

export const hasKanji = (text: string): boolean => KANJI_RUN.test(text)

/** Each run of kanji in a spelling with the part of the reading that it stands for, if they fit. */
export function readKanjiRuns(spelling: string, reading: string): [string, string][] | null {
  const parts = spelling.split(KANJI_RUN)
  const literal = (text: string): string => toHiragana(text).replace(/[^ぁ-ゖー]+/g, '.*?')
  const pattern = parts.map((part, at) => (at % 2 === 1 ? '(.+?)' : literal(part))).join('')
  const found = new RegExp(`^${pattern}$`).exec(toHiragana(reading))
  const runs = parts.filter((_, at) => at % 2 === 1)
  return found && runs.map((run, at) => [run, found[at + 1] ?? ''])
}

function cutsOf(morae: string[], count: number): string[][][] {
  if (NEVER_FIRST.test(morae[0] ?? 'ん')) return []
  if (count === 1) return [[morae]]
  return [1, 2, 3, 4].flatMap((size) =>
    cutsOf(morae.slice(size), count - 1).map((rest) => [morae.slice(0, size), ...rest]),
  )
}

function oddnessOf(cut: string[][]): number {
  const ofPiece = ([, second, ...more]: string[]): number =>
    more.length > 0 ? more.length : second === undefined || USUAL_SECOND.test(second) ? 0 : 0.5
  const written = cut.map((piece) => piece.join('')).join(' ')
  const longVowelsCut = written.match(LONG_VOWEL_CUT)?.length ?? 0
  return cut.reduce((sum, piece) => sum + ofPiece(piece), longVowelsCut)
}

/**
 * The likely readings of each kanji of a run. The pool has readings of whole words only, so the
 * cuts come from the shape of Japanese syllables.
 */
function likelyCuts(run: string, reading: string): string[][] {
  const cuts = cutsOf(reading.match(MORA) ?? [], [...run].length)
  const oddness = cuts.map(oddnessOf)
  const least = Math.min(...oddness)
  return cuts
    .filter((_, at) => (oddness[at] ?? 0) <= least + TOLERANCE)
    .map((cut) => cut.map((piece) => piece.join('')))
}

/** Whether prepared text is the spelling with kana in place of any of its kanji: 月よう日. */
export function matchesWithKana(spelling: string, reading: string, prepared: string): boolean {
  const typed = toHiragana(prepared).replace(/ /g, '')
  if ([...typed].some((letter) => hasKanji(letter) && !spelling.includes(letter))) return false
  const runs = readKanjiRuns(spelling, reading)
  if (!runs) return false
  const pattern = spelling.split(KANJI_RUN).map((part, at) => {
    if (at % 2 === 0) return toHiragana(part).replace(/[^ぁ-ゖーa-z0-9]/g, '')
    const kana = runs[(at - 1) / 2]?.[1] ?? ''
    const kanji = [...toHiragana(part)]
    const mixes = likelyCuts(part, kana).map((cut) =>
      cut.map((piece, index) => `(?:${kanji[index]}|${piece})`).join(''),
    )
    return `(?:${[kanji.join(''), kana, ...mixes].join('|')})`
  })
  return new RegExp(`^${pattern.join('')}$`).test(typed)
}
