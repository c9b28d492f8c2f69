import { withEndings } from './agreement'
import { conjugateItalian } from './itConjugation'

const REFLEXIVES = 'mi ti si ci vi'
const OBJECTS = 'mi ti si ci vi lo la li le gli ne'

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
  const hosts = [shortInfinitive, gerund, we, you, ...(imperative.length > 3 ? [imperative] : [])]
  const forms = [verb, gerund, ...finite, ...participles]
  forms.push(...hosts.flatMap((host) => withEndings(host, OBJECTS)))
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
