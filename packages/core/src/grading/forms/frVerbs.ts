import { withEndings } from './endings'
import { conjugateFrench } from './frConjugation'

const WITH_ETRE =
  /^(aller|(re|de|par|sur|inter)?venir|arriver|(re)?partir|r?entrer|sortir|rester|tomber|naître|mourir|retourner)$/
const WITH_EITHER = /^(monter|descendre|passer|sortir|rentrer|retourner|apparaître)$/
/** Participles of verbs that take no object, and so never agree. */
const INVARIABLE =
  /^(été|pu|plu|fallu|ri|souri|dormi|menti|marché|voyagé|fonctionné|(res)?semblé|existé|appartenu|toussé|participé|insisté|résisté|réagi|hésité|éternué|triché|brillé|neigé|agi|bavardé|skié|cliqué|survécu)$/

/** Joins a pronoun that elides in front of a vowel: me lave, m'habille. */
export const withFrenchPronoun = (pronoun: string, form: string): string =>
  /^[jmts]e$/.test(pronoun) && /^(?!hai|haï|harc|hât|heurt|hiss|hurl)[aeiouhâéèêîy]/.test(form)
    ? `${pronoun.slice(0, 1)}'${form}`
    : `${pronoun} ${form}`

/** Splits s'attendre à into its pronoun, its infinitive and what follows. */
export function splitFrenchVerb(term: string): {
  isReflexive: boolean
  verb: string
  rest: string
} {
  const [, pronoun = '', verb = '', rest = ''] =
    /^(se |s'en |s'|en |l'|y )?(\S*)(.*)$/.exec(term) ?? []
  return { isReflexive: pronoun.startsWith('s'), verb, rest }
}

function participles(participle: string): string[] {
  if (INVARIABLE.test(participle)) return [participle]
  const stem = participle.replace(/û$/, 'u').replace(/sous$/, 'sout')
  return [participle, ...withEndings(stem, participle.endsWith('s') ? 'e es' : 'e s es')]
}

/** Every common form of a verb or a verb phrase, bare and behind its pronouns. */
export function frenchVerbForms(term: string): string[] {
  const { isReflexive, verb, rest } = splitFrenchVerb(term)
  if (!/(er|[iï]r|re)$/.test(verb)) return []
  const { present, participle, otherTenses } = conjugateFrench(verb)
  const finite = [...present, ...otherTenses]
  const agreeing = participles(participle)
  const forms = [verb, ...finite, ...agreeing]
  const [first = '', second = '', third = '', we = '', you = ''] = present
  if (isReflexive) {
    for (const pronoun of ['me', 'te', 'se', 'nous', 'vous'])
      forms.push(...[verb, ...finite].map((form) => withFrenchPronoun(pronoun, form)))
    forms.push(`${second.replace(/es$/, 'e')}-toi`, `${we}-nous`, `${you}-vous`)
    forms.push(`je ${withFrenchPronoun('me', first)}`, `il ${withFrenchPronoun('se', third)}`)
    forms.push(...agreeing.flatMap((form) => [`s'est ${form}`, `me suis ${form}`]))
  } else {
    const subjects = present.length > 1 ? ['je', 'tu', 'il', 'nous', 'vous', 'ils'] : ['il']
    forms.push(...present.map((form, person) => withFrenchPronoun(subjects[person] ?? '', form)))
    if (WITH_ETRE.test(verb) || WITH_EITHER.test(verb))
      forms.push(...agreeing.flatMap((form) => [`est ${form}`, `suis ${form}`]))
    if (!WITH_ETRE.test(verb) || WITH_EITHER.test(verb))
      forms.push(
        ...["j'ai", 'ai', 'as', 'a', 'avons', 'avez', 'ont'].map((has) => `${has} ${participle}`),
      )
  }
  // The preposition that introduces an object may be left off: a besoin, s'attend.
  const rests = new Set([rest, rest.replace(/ (de|à|sur|pour)$/, '')])
  // A possessive follows the subject: fais ta valise.
  for (const person of ['m', 't']) rests.add(rest.replace(/ s(on|a|es) /, ` ${person}$1 `))
  return [...new Set([...rests].flatMap((tail) => forms.map((form) => form + tail)))]
}
