import { accentAt, isAccented, vowelsOf, withoutAccent } from './elAccent'

/** Puts a past stem's accent on the third syllable from the end, on an added έ if need be. */
export function pastOf(stem: string, ending: string): string {
  const needsAugment = vowelsOf(stem + ending).length < 3 && !/^[αεηιουω]/.test(withoutAccent(stem))
  return accentAt((needsAugment ? 'ε' : '') + stem + ending, 3)
}

/** The end of a present, and what takes its place in the aorist. The first match counts. */
// prettier-ignore
const AORIST_ENDINGS: [RegExp, string][] = [
  [/(?:άω|ώ)$/, 'ησα'], [/εύω$/, 'εψα'], [/(?:[πβφ]|[πφ]τ)ω$/, 'ψα'],
  [/(?:[κγχ]|χν|σσ|σκ)ω$/, 'ξα'], [/αίνω$/, 'ανα'], [/(ρίν|λίν|τείν|..ύν|ρ|μ)ω$/, '$1α'], [/λλω$/, 'λα'],
  [/[ζνθ]?ω$/, 'σα'],
  [/(?:ιέμαι|ούμαι|άμαι|ώμαι)$/, 'ήθηκα'], [/εύομαι$/, 'εύτηκα'], [/ζομαι$/, 'στηκα'],
  [/(?:[πβφ]|[πφ]τ)ομαι$/, 'φτηκα'], [/(?:[κγχ]|χν|σσ)ομαι$/, 'χτηκα'], [/ν?ομαι$/, 'θηκα'],
]

/** The aorist that the endings give, in the person of the headword. */
export function regularAorist(verb: string): string | undefined {
  const present = verb.replace(/ει$/, 'ω')
  const rule = AORIST_ENDINGS.find(([pattern]) => pattern.test(present))
  if (!rule) return undefined
  const aorist = present.replace(rule[0], rule[1])
  return pastOf(aorist.slice(0, -1), present === verb ? 'α' : 'ε')
}

/** An aorist's stem without its augment, which may stand inside the word: απέδειξ-α, αποδείξ-ω. */
export function withoutAugment(aoristStem: string, verb: string): string {
  const augment = aoristStem.search(/[έή]/)
  const rest = aoristStem.slice(augment + 1)
  const present = withoutAccent(verb).replace(/(?:ομαι|ω)$/, '')
  const plain = withoutAccent(aoristStem)
  if (augment < 0 || present.startsWith(plain.slice(0, augment + 2))) return plain
  const onset = /^[^αεηιουω]*/.exec(rest)?.[0] ?? ''
  const starts = [
    present.lastIndexOf(rest.slice(0, onset.length + 1)),
    present.indexOf(onset, augment - 1),
  ]
  const start = starts.find((index) => index >= 0) ?? augment
  return present.slice(0, start) + rest
}

/** The imperfect shares the aorist's augment and accent wherever only the last syllable differs. */
export function imperfectStem(presentStem: string, aoristStem: string, perfective: string): string {
  const lastVowel = (stem: string): number => vowelsOf(stem).pop()?.index ?? 0
  const head = (stem: string): string => stem.slice(0, lastVowel(stem))
  const present = withoutAccent(presentStem)
  const sharesHead = head(present) === withoutAccent(head(perfective))
  return sharesHead && isAccented(head(aoristStem))
    ? head(aoristStem) + present.slice(lastVowel(present))
    : pastOf(present, 'α').slice(0, -1)
}

/** The stems of the passive aorist and of the participle, from the active perfective stem. */
export function passiveStems(perfective: string, verb: string): [string[], string[]] {
  const stem = withoutAccent(perfective).slice(0, -1)
  if (verb.endsWith('εύω'))
    return [
      [`${withoutAccent(verb).slice(0, -1)}τ`],
      [`${withoutAccent(verb).slice(0, -1)}μ`, `${stem}μ`],
    ]
  if (perfective.endsWith('ψ')) return [[`${stem}φτ`], [`${stem}μμ`]]
  if (perfective.endsWith('ξ')) return [[`${stem}χτ`, `${stem}χθ`], [`${stem}γμ`]]
  if (!perfective.endsWith('σ')) return [[], []]
  const keepsSigma = /(?:[ζθ]ω|[ίά]νω)$/.test(verb) || /[αε]$/.test(stem)
  return keepsSigma ? [[`${stem}στ`], [`${stem}σμ`]] : [[`${stem}θ`], [`${stem}μ`]]
}
