import { withEndings } from './endings'
import { conjugateItalian } from './itConjugation'

const REFLEXIVES = 'mi ti si ci vi'
/** The pronouns that can join a command to any person. */
const OBJECTS = 'ci lo la li le gli ne'
const NO_COMMANDS = /^(essere|avere|potere|dovere|volere|sapere|piovere|succedere)$/

/** Splits rendersi conto into its infinitive and what follows. Some are cut short: far cadere. */
export function splitItalianVerb(term: string): {
  isReflexive: boolean
  verb: string
  rest: string
} {
  const [, stem = '', ending = '', rest = ''] =
    /^(\S*?r)(e|si|sene|sela|cela|ci)?( .*)?$/.exec(term) ?? []
  const verb =
    ending !== 'e' && /(por|dur|^(con|dis|sot|at|ri)trar)$/.test(stem)
      ? `${stem}re`
      : stem && `${stem}e`
  return { isReflexive: ending.startsWith('s'), verb, rest }
}

/** Every common form of a verb or a verb phrase, bare and with its pronouns. */
export function italianVerbForms(term: string): string[] {
  const { isReflexive, verb, rest } = splitItalianVerb(term)
  if (!verb) return []
  const { present, participle, gerund, otherTenses } = conjugateItalian(verb)
  const finite = [...present, ...otherTenses]
  const participles = participle ? withEndings(participle.slice(0, -1), 'o a i e') : []
  const [, second = '', third = '', we = '', you = ''] = present
  const shortInfinitive = verb.replace(/r?re$/, 'r')
  const imperative = verb.endsWith('are') ? third : second
  const forms = [verb, gerund, ...finite, ...participles]
  forms.push(
    ...[shortInfinitive, gerund].flatMap((host) => withEndings(host, `${OBJECTS} mi ti si vi`)),
  )
  if (!NO_COMMANDS.test(verb)) {
    forms.push(...withEndings(we, OBJECTS), ...withEndings(you, `${OBJECTS} mi vi`))
    if (imperative.length > 3) forms.push(...withEndings(imperative, `${OBJECTS} mi ti`))
  }
  if (isReflexive) {
    forms.push(
      ...REFLEXIVES.split(' ').flatMap((pronoun) => finite.map((form) => `${pronoun} ${form}`)),
    )
    forms.push(...participles.flatMap((form) => [`si è ${form}`, `mi sono ${form}`]))
  } else if (participle) {
    // The auxiliary depends on the sense, so either one shows that the verb is known.
    forms.push(
      ...['ho', 'hai', 'ha', 'abbiamo', 'avete', 'hanno'].map((has) => `${has} ${participle}`),
    )
    forms.push(...participles.flatMap((form) => [`è ${form}`, `sono ${form}`]))
  }
  if (rest) forms.push(shortInfinitive)
  const rests = new Set([rest, rest.replace(/ (di|a|da|per|su|con)$/, '')])
  return [...new Set([...rests].flatMap((tail) => forms.map((form) => form + tail)))]
}
