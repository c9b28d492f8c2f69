import { toHiragana } from '../text'

const KANJI_RUN = /([\p{Script=Han}ヶ]+)/u
const MORA = /.[ぁぃぅぇぉゃゅょ]?/g
const NEVER_FIRST = /^[んっー]/
const LONG_VOWEL_CUT =
  /[おこごそぞとどのほぼぽもよょろうくぐすずつふぶぷゆゅる] う|[えけげせぜてでねへべめれ] い/g
/** The second mora of a Chinese-derived reading is always one of these. */
const USUAL_SECOND = /^[ういんっつくちき]$/

export const hasKanji = (text: string): boolean => KANJI_RUN.test(text)

export const kanjiIn = (text: string): string[] => text.match(/\p{Script=Han}/gu) ?? []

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

export interface Cut {
  /** One for each kanji. */
  pieces: string[]
  /** How unlike the usual shape of kanji readings they are. */
  oddness: number
}

/** Every way to share a reading out among the kanji of a run. */
export const possibleCuts = (run: string, reading: string): Cut[] =>
  cutsOf(reading.match(MORA) ?? [], [...run].length).map((cut) => ({
    pieces: cut.map((piece) => piece.join('')),
    oddness: oddnessOf(cut),
  }))

/** The cut that the word lists, as `子犬=こ.いぬ`, or else those of the most usual shape. */
function likelyCuts(run: string, reading: string, listed: readonly string[]): string[][] {
  const own = listed.find((entry) => entry.replace(/\./g, '') === `${run}=${reading}`)
  if (own !== undefined) return [own.slice(run.length + 1).split('.')]
  const cuts = possibleCuts(run, reading)
  const least = Math.min(...cuts.map(({ oddness }) => oddness))
  return cuts.filter(({ oddness }) => oddness === least).map(({ pieces }) => pieces)
}

/** A quick test of whether a reading holds the kana of mixed text, in their order. */
export function createKanaTest(prepared: string): (reading: string) => boolean {
  const kanaIn = (text: string, gap: string): string =>
    toHiragana(text).replace(/[^ぁ-ゕー]+/g, gap)
  const pattern = new RegExp(`^${kanaIn(prepared, '.*')}$`)
  return (reading) => pattern.test(kanaIn(reading, ''))
}

/** Whether prepared text is the spelling with kana in place of any of its kanji: 月よう日. */
export function matchesWithKana(
  {
    spelling,
    reading,
    listedCuts,
  }: { spelling: string; reading: string; listedCuts: readonly string[] },
  prepared: string,
): boolean {
  const typed = toHiragana(prepared).replace(/ /g, '')
  if ([...typed].some((letter) => hasKanji(letter) && !spelling.includes(letter))) return false
  const runs = readKanjiRuns(spelling, reading)
  if (!runs) return false
  const pattern = spelling.split(KANJI_RUN).map((part, at) => {
    if (at % 2 === 0) return toHiragana(part).replace(/[^ぁ-ゖーa-z0-9]/g, '')
    const kana = runs[(at - 1) / 2]?.[1] ?? ''
    const kanji = [...toHiragana(part)]
    const mixes = likelyCuts(part, kana, listedCuts).map((cut) =>
      cut.map((piece, index) => `(?:${kanji[index]}|${piece})`).join(''),
    )
    return `(?:${[kanji.join(''), kana, ...mixes].join('|')})`
  })
  return new RegExp(`^${pattern.join('')}$`).test(typed)
}
