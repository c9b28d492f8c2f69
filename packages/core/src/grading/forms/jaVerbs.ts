import { withEndings } from './endings'

/** The bases of a Japanese verb, to which every ending is added. */
export interface VerbBases {
  negative: string
  polite: string
  te: string
  /** Conditional, volitional and imperative, and whatever else takes no further ending. */
  final: string[]
  /** Potential, passive and causative without their る: all are ichidan verbs. */
  derived: string[]
}

/** A godan verb's last kana in the a, i, e and o rows, and its te ending. */
const GODAN: Record<string, [rows: string, te: string]> = {
  う: ['わいえお', 'って'],
  く: ['かきけこ', 'いて'],
  ぐ: ['がぎげご', 'いで'],
  す: ['さしせそ', 'して'],
  つ: ['たちてと', 'って'],
  ぬ: ['なにねの', 'んで'],
  ぶ: ['ばびべぼ', 'んで'],
  む: ['まみめも', 'んで'],
  る: ['らりれろ', 'って'],
}

/** Verbs in -iru and -eru count as ichidan. The others, such as 帰る, have `class: godan`. */
const ICHIDAN = /[いきぎしじちにひびみりえけげせぜてでねへべめれ見観診寝着出似居煮得経来]る$/
const KURU = /(?:(?<!出)来|^く|[てでにが]く)る$/
const IKU = /(?:行|^い|[てでに]い)く$/
const ARU = /(?:^あ|[がでにの]あ|[在有])る$/
const HONORIFIC = /(?:くださ|下さ|なさ|っしゃ)る$/

// prettier-ignore
const ENDINGS = {
  negative: ['ない', 'ないです', 'なかった', 'なかったです', 'なくて', 'ないで', 'ないでください', 'なければ', 'なきゃ'],
  polite: [
    'ます', 'ました', 'ません', 'ませんでした', 'ましょう', 'ますか', 'ましたか', 'ませんか', 'ましょうか',
    'たい', 'たいです', 'たくない', 'たかった', 'ながら', 'なさい', 'に', 'そう', 'やすい', 'にくい', 'すぎる',
    'すぎます', 'かける', 'かけました', '始める', '始めました', '始めて',
  ],
  te: ['', 'ください', 'いる', 'る', 'います', 'いた', 'いました', 'いない', 'いません', 'も'],
  past: ['', 'ら', 'り'],
  derived: ['る', 'ます', 'ました', 'ません', 'ない', 'た', 'て'],
}

function godanBases(verb: string): VerbBases | undefined {
  const stem = verb.slice(0, -1)
  const row = GODAN[verb.slice(-1)]
  if (!row) return undefined
  const [a = '', i = '', e = '', o = ''] = withEndings(stem, [...row[0]])
  const polite = HONORIFIC.test(verb) ? `${stem}い` : i
  const isAru = ARU.test(verb)
  return {
    negative: isAru ? verb.slice(0, -2).replace(/で$/, 'では') : a,
    polite,
    te: stem + (IKU.test(verb) ? 'って' : row[1]),
    final: [polite, e, `${e}ば`, `${o}う`, `${a}ず`],
    derived: isAru ? [] : [e, `${a}れ`, `${a}せ`, `${a}せられ`],
  }
}

/** The bare stem is left out: 食べ is more often a slip than a form. */
const ichidanBases = (stem: string): VerbBases => ({
  negative: stem,
  polite: stem,
  te: `${stem}て`,
  final: withEndings(stem, ['れば', 'よう', 'ろ', 'ず']),
  derived: withEndings(stem, ['られ', 'れ', 'させ', 'させられ']),
})

const suruBases = (noun: string): VerbBases => ({
  ...ichidanBases(`${noun}し`),
  final: withEndings(noun, ['し', 'すれば', 'しよう', 'しろ', 'せず']),
  derived: withEndings(noun, ['でき', 'され', 'させ', 'させられ']),
})

function kuruBases(verb: string): VerbBases {
  const vowels = verb.endsWith('来る') ? '来来来' : 'こきく'
  const [ko = '', ki = '', ku = ''] = withEndings(verb.slice(0, -2), [...vowels])
  return {
    ...ichidanBases(ko),
    polite: ki,
    te: `${ki}て`,
    final: [`${ku}れば`, `${ko}よう`, `${ko}い`],
  }
}

/** Nothing, where the text is no verb in its dictionary form. */
export function basesOf(verb: string, isGodan: boolean): VerbBases | undefined {
  if (isGodan) return godanBases(verb)
  if (verb.endsWith('する')) return suruBases(verb.slice(0, -2))
  if (KURU.test(verb)) return kuruBases(verb)
  return ICHIDAN.test(verb) ? ichidanBases(verb.slice(0, -1)) : godanBases(verb)
}

export function conjugate(verb: string, isGodan: boolean): string[] {
  const bases = basesOf(verb, isGodan)
  if (!bases) return []
  const past = bases.te.replace(/て$/, 'た').replace(/で$/, 'だ')
  return [
    verb,
    ...withEndings(bases.negative, ENDINGS.negative),
    ...withEndings(bases.polite, ENDINGS.polite),
    ...withEndings(bases.te, ENDINGS.te),
    ...withEndings(past, ENDINGS.past),
    ...bases.final,
    ...bases.derived.flatMap((stem) => withEndings(stem, ENDINGS.derived)),
  ]
}
