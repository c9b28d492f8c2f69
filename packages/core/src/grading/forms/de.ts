import { germanVerbForms } from './deVerbs'
import type { Inflectable, WordForms } from './inflection'

const ADJECTIVE_ENDINGS = ['e', 'er', 'es', 'en', 'em']
const UNDECLINED = /(^(super|genug|allein|egal|orange)|^aus|[ay]|[^e]i| [A-ZÄÖÜ]\S*)$/
const UNCOMPARED =
  /^(besser|schlechter|ganz|eigen|tot|kaputt|kostenlos|verheiratet|gesamt|doppelt|.* ein|ge.+(en|[^h]t))$/
const DETERMINER = /^(jed|welch|dies|jen|solch|manch|all|beid|ein|kein|ander)(er|es|e)$/
const POSSESSIVE = /^(mein|dein|sein|ihr|Ihr|unser|euer|kein|ein)$/

/** Ending, what replaces it in the plural, and the genders that the rule holds for. First fit wins. */
const PLURALS: [RegExp, string, string][] = [
  [/nis$/, 'nisse', 'fn'],
  [/([^e])in$/, '$1innen', 'f'],
  [/(e|el|er)$/, '$1n', 'f'],
  [/a$/, 'as', 'f'],
  [/$/, 'en', 'f'],
  [/ismus$/, 'ismen', 'm'],
  [/([ie])um$/, '$1en', 'n'],
  [/^(Ge.*e)$/, '$1', 'n'],
  [/e$/, 'en', 'mn'],
  [/([^ie]e[lr]|en|lein)$/, '$1', 'mn'],
  [/([^ae][iu]|[aoyé])$/, '$1s', 'mn'],
  [/(..(ist|ent|ant|tor|sor|graf|nom|krat|soph))$/, '$1en', 'm'],
  [/$/, 'e', 'mn'],
]

/** Masculines with a plural in -n that still take -s in the genitive. */
const MIXED = /(or|staat|see|schmerz|strahl|muskel|nerv|stachel|dorn|typ|zins|mast|vetter)$/i

export function germanPlurals({ term, traits }: Inflectable): string[] {
  if (traits.pl) return traits.pl.filter((plural) => plural !== 'none')
  const gender = traits.g?.[0]
  if (!gender || gender === 'pl' || term.includes(' ')) return []
  const rule = PLURALS.find(([ending, , genders]) => genders.includes(gender) && ending.test(term))
  return rule ? [term.replace(rule[0], rule[1])] : []
}

function genitives(noun: string, gender: string | undefined, plurals: string[]): string[] {
  if (gender !== 'm' && gender !== 'n') return []
  const isWeak = gender === 'm' && plurals.some((form) => [`${noun}n`, `${noun}en`].includes(form))
  if (/(name|danke|wille|glaube|buchstabe|funke)$/i.test(noun)) return [`${noun}n`, `${noun}ns`]
  if (isWeak && !MIXED.test(noun)) return []
  if (/(Herz|[tT]ennis)$/.test(noun)) return []
  if (noun.endsWith('nis') || /bus$/i.test(noun)) return [`${noun}ses`]
  if (/[^a]us$/.test(noun) && noun.length > 5) return []
  if (/[sßxz]$/.test(noun)) return [`${noun}es`]
  const takesOnlyS =
    /([^i]e[lmnr]|[aeioyé]|[^a]u|e[lr]n|isch|ik|ing|lein|[^a]um|..[^aeiou](al|il|ol|ar|är|eur|ier|[aio]n|om|or|ig|ich|et|amm))$/.test(
      noun,
    )
  return takesOnlyS || plurals.includes(`${noun}s`) ? [`${noun}s`] : [`${noun}s`, `${noun}es`]
}

function adjectiveStems(adjective: string): string[] {
  if (adjective === 'hoch') return ['hoh']
  if (DETERMINER.test(adjective)) return [adjective.replace(/e[rs]?$/, '')]
  if (/(eu|au)er$|[^ilu]el$/.test(adjective) && !adjective.endsWith('lel'))
    return [adjective.replace(/e(.)$/, '$1')]
  return [adjective.replace(/e$/, '')]
}

const decline = (stem: string): string[] => ADJECTIVE_ENDINGS.map((ending) => stem + ending)

function nounForms(word: Inflectable): WordForms {
  const { term, traits } = word
  const plurals = traits.g?.[0] === 'pl' ? [term] : germanPlurals(word)
  const feminines = [...(traits.fem ?? [])]
  const inflected = [
    ...plurals.flatMap((plural) => (/(e|el|er)$/.test(plural) ? [plural, `${plural}n`] : [plural])),
    ...genitives(term, traits.g?.[0], plurals),
    ...feminines.filter((form) => form.endsWith('in')).map((form) => `${form}nen`),
  ]
  // An adjective in front of the noun declines too: älterer Bruder, älteren Brüdern.
  const other = [term, ...inflected].flatMap((form) => {
    const [, stem, noun] = /^([a-zäöü]\S*)e[rsn]?( .+)$/.exec(form) ?? []
    return stem && noun ? decline(stem).map((adjective) => adjective + noun) : [form]
  })
  return { cited: feminines, other }
}

/** The comparative and the superlative's stem. Irregular ones are in `parts`: älter; am ältesten. */
function degrees({ term, traits }: Inflectable, stem: string): string[] {
  const regular = /([^n]d|[^g]t|[sßxze])$/.test(term) && !/[^ie]et$/.test(term) ? 'est' : 'st'
  const endings = /(sch|nd|gt|au|eu|ei|oh)$/.test(term) && !/(isch|end)$/.test(term)
  const [comparative = `${stem}er`, given] = traits.parts ?? []
  const superlatives = given
    ? [given.replace(/^am |en$/g, '')]
    : (endings ? ['st', 'est'] : [regular]).map((ending) => term.replace(/e$/, '') + ending)
  return [
    comparative,
    ...decline(comparative),
    ...superlatives.flatMap((superlative) => [...decline(superlative), `am ${superlative}en`]),
  ]
}

function adjectiveForms(word: Inflectable): WordForms {
  const { term } = word
  if (/ (haben|sein)$/.test(term)) return { cited: [], other: germanVerbForms(word) }
  if (UNDECLINED.test(term)) return { cited: [], other: [] }
  const stems = adjectiveStems(term)
  const declined = stems.flatMap(decline)
  // Words that never stand without an ending are cited by any of the three genders.
  const isAlwaysDeclined = DETERMINER.test(term) || /(te|ere|^viele|^wenige)$/.test(term)
  if (isAlwaysDeclined) return { cited: declined.slice(0, 3), other: declined }
  const compared = UNCOMPARED.test(term) ? [] : stems.flatMap((stem) => degrees(word, stem))
  return { cited: declined.slice(0, 1), other: [...declined, ...compared] }
}

function pronounForms(term: string): WordForms {
  if (DETERMINER.test(term)) return adjectiveForms({ term, pos: 'adjective', traits: {} })
  const declined = POSSESSIVE.test(term) ? decline(term === 'euer' ? 'eur' : term) : []
  return { cited: declined.slice(0, 1), other: declined }
}

export function inflectGerman(word: Inflectable): WordForms {
  if (word.pos === 'verb') return { cited: [], other: germanVerbForms(word) }
  if (word.pos === 'noun' || word.traits.pl) return nounForms(word)
  if (word.pos === 'adjective') return adjectiveForms(word)
  if (word.pos === 'pronoun') return pronounForms(word.term)
  return { cited: [], other: [...(word.traits.parts ?? [])] }
}
