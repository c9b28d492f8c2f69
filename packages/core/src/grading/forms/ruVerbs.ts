import { adjectiveCases } from './ruNominals'
import { join, joinAll, syllableCount } from './ruSpelling'
import { verbStems, type VerbStems } from './ruVerbStems'

const ENDS_IN_VOWEL = /[аеёиоуыэюя]$/

/** The "he", "we", "you" and "they" forms of the verbs that mix their endings. */
const MIXED: [RegExp, string][] = [
  [/дашь$/, 'даст дадим дадите дадут'],
  [/хочешь$/, 'хочет хотим хотите хотят'],
  [/бежишь$/, 'бежит бежим бежите бегут'],
]

function otherPersons({ first, second }: VerbStems): string[] {
  if (first.endsWith('ем')) return joinAll(first.slice(0, -1), 'ст дим дите дят')
  const mixed = MIXED.find(([pattern]) => pattern.test(second))
  if (mixed) return mixed[1].split(' ').map((form) => second.replace(mixed[0], form))
  const they = second.endsWith('ишь') ? join(second.slice(0, -3), 'ят') : `${first}т`
  return [...joinAll(second.slice(0, -2), 'т м те'), they]
}

/** The stress decides between купи and брось, and a term is stored without it. */
const SOFT_IMPERATIVE =
  /(?:брос|став|готов|ответ|встрет|отмет|замет|вер|позвол|прав|знаком|трат|жар|бав|плач|пряч|реж|маж|^(?:за|при)?буд|сяд|стан|ден|лез|трон|вес|мер|спор|знач|наруш|уничтож|обнаруж|глад|крас|сып|множ|хмур|ссор|увол|велич|обид|нрав|здрав|охот|двин|шир|мел|низ|близ|цел|доточ|слаб|сигнал|веч|щур|граб|нуд|выс|реч|удар|беспеч)$/

function imperatives({ first, second, imperative }: VerbStems): string[] {
  if (/(?:виж|хоч|мог|слыш)у$/.test(first)) return []
  if (imperative) return joinAll(imperative, '- те')
  const isSecond = second.endsWith('ишь')
  const stem = isSecond ? second.slice(0, -3) : first.slice(0, -1)
  if (ENDS_IN_VOWEL.test(stem)) return joinAll(stem, 'й йте')
  // A stressed вы- hides the ending of the plain verb, so both are let through.
  if (stem.startsWith('вы') && SOFT_IMPERATIVE.test(stem)) return joinAll(stem, 'ь ьте и ите')
  return joinAll(stem, SOFT_IMPERATIVE.test(stem) ? 'ь ьте' : 'и ите')
}

/** The stem of the past passive participle, as in its short form: сделан, открыт, куплен. */
function passiveStems(infinitive: string, { first, second }: VerbStems): string[] {
  const base = infinitive.slice(0, -2)
  if (/(?:ну|ы|о|взя|нача|де)$/.test(base) || /(?:ью|му)$/.test(first)) return [`${base}т`]
  if (/[ая]$/.test(base)) return [`${base}н`]
  // Bookish roots keep their д: повреждён.
  if (/(?:вре|су|бе|бо|твер|упре|ну|ро)дить$/.test(infinitive))
    return joinAll(`${first.slice(0, -1)}д`, 'ен ён')
  if (second.endsWith('ишь')) return joinAll(first.slice(0, -1), 'ен ён')
  return /[^еи]..$|[^т]ь$|ти$|сть$/.test(infinitive) ? [`${second.slice(0, -2)}н`] : []
}

const NO_GERUND = /(?:чь|нуть|^петь|^хотеть|^бежать|^писать)$/

const declined = (participle: string): string[] => adjectiveCases(participle).flat(2)

/** Every form of an infinitive, which may end in -ся. */
export function conjugate(verb: string, aspect: string): string[] {
  const infinitive = verb.replace(/с[яь]$/, '')
  if (!/(?:ть|ти|чь)$/.test(infinitive)) return []
  const isReflexive = infinitive !== verb
  const stems = verbStems(infinitive)
  const persons = otherPersons(stems)
  const [masculine, feminine] = stems.past
  const finite = [stems.first, stems.second, ...persons, masculine, ...imperatives(stems)]
  finite.push(...joinAll(feminine.slice(0, -1), 'а о и'))
  const pastStem =
    /[аеиоуыя]л$/.test(masculine) && !/(?:ти|честь)$/.test(infinitive)
      ? `${masculine.slice(0, -1)}в`
      : masculine
  const participles = pastStem.endsWith('л') ? [] : declined(`${pastStem}ший`)
  const they = persons[3] ?? ''
  if (aspect !== 'pf') {
    participles.push(...declined(`${they.slice(0, -1)}щий`))
    const gerundStem = /авать$/.test(infinitive)
      ? infinitive.slice(0, -2)
      : stems.second.slice(0, -3)
    if (syllableCount(gerundStem) > 0 && !NO_GERUND.test(infinitive))
      finite.push(join(gerundStem, 'я'))
  }
  if (aspect !== 'ipf') {
    if (pastStem.endsWith('в')) finite.push(isReflexive ? `${pastStem}ши` : pastStem)
    else if (infinitive.endsWith('ти')) finite.push(`${stems.first.slice(0, -1)}я`)
  }
  if (isReflexive)
    return [
      ...finite.map((form) => form + (ENDS_IN_VOWEL.test(form) ? 'сь' : 'ся')),
      ...participles.map((form) => `${form}ся`),
    ]
  const passives = (aspect === 'ipf' ? [] : passiveStems(infinitive, stems)).flatMap((stem) => [
    ...joinAll(stem, '- а о ы'),
    ...declined(stem.endsWith('н') ? `${stem}ный` : `${stem}ый`),
  ])
  return [...finite, ...participles, ...passives]
}
