import { withoutMarks } from '@vocab/core'
import { possibleCuts, readKanjiRuns, type Cut } from '@vocab/core/grading'
import { synonymsOf, type Cell } from './source'

const ROUNDS = 3
/** The weight of a reading that no other word shows for its kanji. */
const UNSEEN = 0.03

interface Run {
  kanji: string[]
  cuts: Cut[]
  /** For each cut, how likely it is. They add up to 1. */
  shares: number[]
}

const runsOf = (spellings: string[], readings: string[] = []): [string, string][] =>
  spellings.flatMap((spelling) =>
    readings.flatMap((reading) => readKanjiRuns(spelling, reading) ?? []),
  )

const ownRunsOf = ({ term, fields }: Cell): [string, string][] =>
  runsOf([term, ...(fields.alt ?? [])], fields.read)

/** Compounds voice a reading's first sound and clip its last: 花火 has び for ひ, 学校 がっ for がく. */
const keyOf = (kanji = '', piece: string): string =>
  kanji + withoutMarks(piece).replace(/(?<=.)[っつくちき]$/, 'っ')

function weigh(runs: Run[]): void {
  const seen = new Map<string, number>()
  const count = (run: Run, sign: number): void =>
    run.cuts.forEach(({ pieces }, at) =>
      pieces.forEach((piece, index) => {
        const key = keyOf(run.kanji[index], piece)
        seen.set(key, (seen.get(key) ?? 0) + sign * (run.shares[at] ?? 0))
      }),
    )
  for (const run of runs) count(run, 1)
  for (const run of runs) {
    // A word is no evidence for itself.
    count(run, -1)
    const weights = run.cuts.map(({ pieces, oddness }) =>
      pieces.reduce(
        (weight, piece, index) =>
          weight * (Math.sqrt(Math.max(0, seen.get(keyOf(run.kanji[index], piece)) ?? 0)) + UNSEEN),
        Math.exp(-2 * oddness),
      ),
    )
    const total = weights.reduce((sum, weight) => sum + weight, 0)
    run.shares = weights.map((weight) => weight / total)
    count(run, 1)
  }
}

/**
 * Learns from the whole pool where one kanji's reading ends and the next begins. The result gives
 * a cell's cuts, as `子犬=こ.いぬ`, where the grader would not find them from their shape alone.
 */
export function learnKanjiCuts(cells: Cell[]): (cell: Cell) => string[] {
  const runs = new Map<string, Run>()
  for (const cell of cells) {
    const ofSynonyms = synonymsOf(cell).flatMap(({ term, readings }) => runsOf([term], readings))
    for (const [kanji, kana] of [...ownRunsOf(cell), ...ofSynonyms]) {
      if (runs.has(kanji + kana)) continue
      const cuts = possibleCuts(kanji, kana)
      runs.set(kanji + kana, { kanji: [...kanji], cuts, shares: cuts.map(() => 1 / cuts.length) })
    }
  }
  for (let round = 0; round < ROUNDS; round++) weigh([...runs.values()])

  return (cell) => {
    const found = ownRunsOf(cell).flatMap(([kanji, kana]) => {
      const { cuts = [], shares = [] } = runs.get(kanji + kana) ?? {}
      const best = cuts[shares.indexOf(Math.max(...shares))]
      const isPlain = cuts.every((cut) => cut === best || cut.oddness > (best?.oddness ?? 0))
      return best && !isPlain ? [`${kanji}=${best.pieces.join('.')}`] : []
    })
    return [...new Set(found)]
  }
}
