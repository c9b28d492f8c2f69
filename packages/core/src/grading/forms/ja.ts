import { withEndings } from './endings'
import type { Inflectable, WordForms } from './inflection'
import { conjugate } from './jaVerbs'

/*
 * The values of `class`:
 *   godan     a verb that only looks like an ichidan, する or 来る verb: 帰る, こする, めくる
 *   from:う   the last kana of the verb behind a state, where it is not the usual one: 酔った
 *   na, no    how the word joins a noun, where its ending or its part of speech misleads
 *   fixed     takes no ending
 *   suru      a noun that is also a する verb
 *   o, go     takes this honorific
 *   bare      is also used without its honorific
 *   person    takes たち
 */

// prettier-ignore
const I_ENDINGS = [
  'く', 'くて', 'くない', 'くないです', 'くありません', 'かった', 'かったです', 'くなかった', 'くなかったです',
  'くありませんでした', 'ければ', 'かったら', 'くなる', 'さ', 'すぎる', 'すぎます',
]
// prettier-ignore
const COPULA = [
  'だ', 'です', 'ですか', 'だった', 'でした', 'で', 'じゃない', 'ではない', 'じゃありません', 'ではありません',
  'じゃなかった', 'なら', 'である',
]
const PARTICLES = ['は', 'が', 'を', 'に', 'の', 'と', 'も', 'へ']
const HONORIFICS: Record<string, string> = { o: 'お', go: 'ご' }

/** A state in た or ている: what stands before the ending, and the verb's usual last kana. */
const STATE = /^(.+?)(?:(っ|(?<=[^て])い|ん|し)?(?:た|[てで]いる)|(ん|い)だ)$/
const LAST_KANA: Record<string, string> = { っ: 'る', い: 'く', ん: 'む', し: 'する' }

function stateForms(term: string, classes: readonly string[]): string[] | undefined {
  const [, stem, plain, voiced] = STATE.exec(term) ?? []
  if (stem === undefined) return undefined
  const sound = plain ?? voiced ?? ''
  const last = classes.find((name) => name.startsWith('from:'))?.slice(-1) ?? LAST_KANA[sound]
  return conjugate(stem + (last ?? 'る'), last !== undefined && last !== 'する')
}

function iAdjectiveForms(term: string): string[] {
  // いい inflects as よい, also in 頭がいい. かわいい does not.
  const stem = term.replace(/(?<!わ)いい$/, 'よい').slice(0, -1)
  const beforeSou = /(?:^|が)[よ良な]$/.test(stem) ? 'さ' : ''
  return [`${term}です`, ...withEndings(stem, [...I_ENDINGS, `${beforeSou}そう`])]
}

function nominalAdjective(term: string, classes: readonly string[]): WordForms {
  const stem = classes.length === 0 ? term.replace(/の$/, '') : term
  if (stem !== term) return { cited: [stem], other: withEndings(stem, [...COPULA, 'に']) }
  const takesNo = classes.includes('no')
  const takesNa = classes.includes('na') || !takesNo
  return {
    cited: withEndings(term, [...(takesNa ? ['な', 'だ'] : []), ...(takesNo ? ['の'] : [])]),
    other: withEndings(term, [
      ...COPULA,
      'に',
      ...(takesNa ? ['さ', 'そう', 'すぎる', 'すぎます'] : []),
    ]),
  }
}

/** Verbs and adjectives go by their endings: 欲しい renders a verb, and 違う an adjective. */
function predicate(term: string, classes: readonly string[]): WordForms {
  if (classes.includes('na') || classes.includes('no')) return nominalAdjective(term, classes)
  if (term.endsWith('い')) return { cited: [], other: iAdjectiveForms(term) }
  const other = stateForms(term, classes) ?? conjugate(term, classes.includes('godan'))
  if (other.length === 0) return nominalAdjective(term, classes)
  const noun = classes.includes('godan') ? undefined : /^(.{2,}?)を?する$/.exec(term)?.[1]
  // Before する, a particle shows that no verbal noun stands there: 無駄にする, めまいがする.
  const isVerbalNoun = noun !== undefined && !/[にが]$/.test(noun)
  return { cited: isVerbalNoun ? withEndings(noun, ['', 'する', 'をする']) : [], other }
}

function nounForms(term: string, classes: readonly string[]): WordForms {
  const isVerbal = classes.includes('suru')
  return {
    cited: isVerbal ? withEndings(term, ['する', 'をする']) : [],
    other: [
      ...withEndings(term, [...PARTICLES, 'だ', 'です', 'でした', 'で']),
      ...(isVerbal ? conjugate(`${term}する`, false) : []),
      ...(classes.includes('person') ? withEndings(term, ['たち', '達']) : []),
    ],
  }
}

function endingsOf({ term, pos }: Inflectable, classes: readonly string[]): WordForms {
  if (classes.includes('fixed')) return { cited: [], other: [] }
  if (pos === 'verb' || pos === 'adjective') return predicate(term, classes)
  if (pos === 'noun' || pos === 'pronoun') return nounForms(term, classes)
  return { cited: [], other: [] }
}

export function inflectJapanese(word: Inflectable): WordForms {
  const classes = word.traits.class ?? []
  const { cited, other } = endingsOf(word, classes)
  const honorific = classes.flatMap((name) => HONORIFICS[name] ?? [])
  const isNew = (form: string): boolean => form !== word.term
  return {
    cited: [
      ...cited,
      ...honorific.map((prefix) => prefix + word.term),
      ...(classes.includes('bare') ? [word.term.replace(/^[おご御]/, '')] : []),
    ].filter(isNew),
    other: other.filter(isNew),
  }
}
