import type { Inflectable, WordForms } from './inflection'

const FULL_VOWELS: Record<string, string> = {
  'ा': 'आ',
  'ि': 'इ',
  'ी': 'ई',
  'ू': 'ऊ',
  'े': 'ए',
  'ो': 'ओ',
}
const FINAL_VOWEL = /(?:[आ-औ]|[ा-ौ])$/

/** Past participles: masculine, plural and feminine. */
const IRREGULAR_PASTS: Record<string, [string, string, string]> = {
  कर: ['किया', 'किए', 'की'],
  जा: ['गया', 'गए', 'गई'],
  दे: ['दिया', 'दिए', 'दी'],
  ले: ['लिया', 'लिए', 'ली'],
  पी: ['पिया', 'पिए', 'पी'],
  जी: ['जिया', 'जिए', 'जी'],
  सी: ['सिया', 'सिए', 'सी'],
  हो: ['हुआ', 'हुए', 'हुई'],
}
const POLITE_STEMS: Record<string, string> = { कर: 'कीज', दे: 'दीज', ले: 'लीज', पी: 'पीज' }
const COPULAS = {
  masculine: ['है', 'हूँ', 'था', 'होगा'],
  plural: ['हैं', 'हो', 'थे', 'होंगे'],
  feminine: ['है', 'हूँ', 'हैं', 'हो', 'थी', 'थीं', 'होगी'],
}
/** Helper verbs that follow a bare stem, as participles: the progressive, ability and completion. */
const CONJUGATED_HELPERS = [
  ['रहा', 'रहे', 'रही'],
  ['सकता', 'सकते', 'सकती'],
  ['चुका', 'चुके', 'चुकी'],
  ['गया', 'गए', 'गई'],
]
const HELPERS = 'सकना लेना देना जाना लो दो जाओ लिया दिया ली दी लिए दिए लीजिए दीजिए जाइए'.split(' ')
/** Words that agree in gender and number inside a longer term. */
const AGREEING =
  /^(का|वाला|हुआ|सा|बड़ा|छोटा|खड़ा|पूरा|अच्छा|बुरा|नया|पुराना|थका|पक्का|ठंडा|गीला|हल्का|सीधा|कड़ा|लंबा|भूखा|भरा|दुगुना|तिगुना|सौतेला|बिखरा|नशीला|पहला|दूसरा|तीसरा|पिछला|अगला|सस्ता|थोड़ा|कितना|मेरा|अपना)$/

const PRONOUNS = [
  'मैं मुझ मुझे मैंने मुझको मुझसे मुझमें',
  'तू तुझ तुझे तूने तुझको तुझसे',
  'तुम तुम्हें तुमने तुमको तुमसे',
  'आप आपने आपको आपसे',
  'हम हमें हमने हमको हमसे',
  'यह इस इसे इसने इसको इससे इसमें',
  'वह उस उसे उसने उसको उससे उसमें',
  'ये इन इन्हें इन्होंने इनको इनसे इनमें',
  'वे उन उन्हें उन्होंने उनको उनसे उनमें',
  'कौन किस किसे किसने किसको किससे किन',
  'जो जिस जिसे जिसने जिसको जिससे जिन जिन्हें',
  'कोई किसी',
  'सब सबको सबने सबसे सभी',
].map((row) => row.split(' '))

/** Adds an ending that begins with a vowel sign, which after a vowel is written in full. */
function attach(stem: string, ending: string): string {
  if (!FINAL_VOWEL.test(stem)) return stem + ending
  const shortened = stem.replace(/ू$/, 'ु').replace(/ी$/, 'ि')
  return shortened + ending.replace(/^./, (sign) => FULL_VOWELS[sign] ?? sign).replace('एं', 'एँ')
}

/** गए and गये, आई and आयी, भाषाएँ and भाषाएं are all in print. */
function withVariantSpellings(form: string): string[] {
  const glided = form
    .replace(/ए[ँं](?=\S{0,2}$)/, 'यें')
    .replace(/ए(?=$| |ग)/, 'ये')
    .replace(/ई(?=ं?$| )/, 'यी')
  return glided === form ? [form] : [form, glided]
}

/** The plural and the feminine of a word in -ā, which adjectives and participles share. */
function agreeingForms(word: string): [plural: string, feminine: string] | undefined {
  const [, stem, nasal = ''] = /^(.+?)(?:(?<=[ाोन])या|(?<=ा)याँ|ा|आ)([ँं]?)$/.exec(word) ?? []
  if (stem === undefined) return undefined
  const past = Object.values(IRREGULAR_PASTS).find(([masculine]) => masculine === word)
  if (past) return [past[1], past[2]]
  if (word.endsWith('याँ')) return [`${stem}एँ`, `${stem}ईं`]
  if (word === `${stem}या`) return [`${stem}ए`, `${stem}ई`]
  return [attach(stem, nasal ? 'ें' : 'े'), attach(stem, nasal ? 'ीं' : 'ी')]
}

function pastParticiples(stem: string): string[] {
  const glide = /[ाोे]$/.test(stem) ? `${stem}या` : attach(stem, 'ा')
  return IRREGULAR_PASTS[stem] ?? [glide, attach(stem, 'े'), attach(stem, 'ी')]
}

/** For मैं, वह, हम and तुम. */
function subjunctives(stem: string): string[] {
  if (stem === 'हो') return ['हूँ', 'हो', 'हों', 'हो']
  const base = stem === 'दे' || stem === 'ले' ? stem.slice(0, 1) : stem
  return ['ूँ', 'े', 'ें', 'ो'].map((ending) => attach(base, ending))
}

const withCopulas = ([masculine = '', plural = '', feminine = '']: string[]): string[] => [
  masculine,
  plural,
  feminine,
  ...COPULAS.masculine.map((copula) => `${masculine} ${copula}`),
  ...COPULAS.plural.map((copula) => `${plural} ${copula}`),
  ...COPULAS.feminine.map((copula) => `${feminine} ${copula}`),
]

function verbForms(infinitive: string): string[] {
  const stem = infinitive.slice(0, -2)
  const past = pastParticiples(stem)
  const [first = '', third = '', plural = '', familiar = ''] = subjunctives(stem)
  const politeStems = [POLITE_STEMS[stem] ?? stem, ...(stem === 'कर' ? [stem] : [])]
  const polite = politeStems.map((politeStem) => attach(politeStem, 'िए'))
  return [
    stem,
    ...['ना', 'ने', 'नी', 'तीं', 'ते हुए', 'ना है', 'ना चाहिए', 'ने वाला', 'ने के लिए'].map(
      (ending) => stem + ending,
    ),
    ...(stem === 'कर' ? ['करके', 'कर के'] : [`${stem}कर`, `${stem} कर`, `${stem} के`]),
    ...withCopulas([`${stem}ता`, `${stem}ते`, `${stem}ती`]),
    ...withCopulas(past),
    `${past[2]}ं`,
    `${past[0]} हुआ`,
    `${past[1]} हुए`,
    `${past[2]} हुई`,
    first,
    third,
    plural,
    familiar,
    ...[first, third].flatMap((form) => [`${form}गा`, `${form}गी`]),
    ...[plural, familiar].flatMap((form) => [`${form}गे`, `${form}गी`]),
    ...polite.flatMap((form) => [form, `${form}गा`]),
    ...CONJUGATED_HELPERS.flatMap(withCopulas).map((helper) => `${stem} ${helper}`),
    ...HELPERS.map((helper) => `${stem} ${helper}`),
    // पिओ is more often written पियो.
    ...(stem.endsWith('ी')
      ? ['ो', 'ोगे', 'ोगी'].map((ending) => `${stem.slice(0, -1)}िय${ending}`)
      : []),
    ...(stem === 'हो' ? Object.values(COPULAS).flat() : []),
  ]
}

/** The oblique, the plurals and the vocative. `class: fixed` marks a masculine in -ā that keeps it, as पिता does. */
function nounForms(noun: string, feminine: boolean, fixed: boolean): string[] {
  const [, stem] = (feminine ? /^(.+)(?:िया|[ीिई])$/ : /^(.+)[ीिई]$/).exec(noun) ?? []
  if (stem !== undefined) {
    const base = attach(stem, 'िय')
    return [`${base}ों`, ...(feminine ? [`${base}ाँ`] : [])]
  }
  if (!feminine && !fixed && /[ाआ]$/.test(noun)) {
    const base = noun.slice(0, -1)
    return [
      attach(base, 'े'),
      attach(base, 'ों'),
      ...(noun.endsWith('या') ? [`${noun.slice(0, -2)}ए`] : []),
    ]
  }
  if (noun.endsWith('ापन')) return [`${attach(noun.slice(0, -3), 'े')}पन`]
  // Some terms are plurals already: छुट्टियाँ, यादें, कपड़े.
  const [, pluralStem] = /^(.+?)(?:(?<=िय)ाँ|ें|एँ|े)$/.exec(noun) ?? []
  if (pluralStem !== undefined) return [attach(pluralStem, 'ों')]
  if (/[ँंो]$/.test(noun)) return []
  return [attach(noun, 'ों'), ...(feminine ? [attach(noun, 'ें')] : [])]
}

/** Every agreeing word of a term in the plural, then in the feminine. */
function agreeThroughout(text: string, agrees: (word: string, rest: string) => boolean): string[] {
  return [0, 1].map((index) =>
    text.replace(/[^ -]+/g, (word, at: number) =>
      agrees(word, text.slice(at + word.length)) ? (agreeingForms(word)?.[index] ?? word) : word,
    ),
  )
}

function inflectVerb(lead: string, last: string): string[] {
  if (!last.endsWith('ना')) return []
  const forms = verbForms(last)
  // Both halves of a pair such as घटना-बढ़ना take the ending.
  if (lead.endsWith('ना-')) {
    const firstHalves = verbForms(lead.slice(0, -1))
    return forms.flatMap((form, index) =>
      form.includes(' ') ? [] : [`${firstHalves[index]}-${form}`],
    )
  }
  const leads = new Set([lead, ...agreeThroughout(lead, (word) => AGREEING.test(word))])
  return [...leads].flatMap((each) => forms.map((form) => each + form))
}

export function inflectHindi({ term, pos, traits }: Inflectable): WordForms {
  const [, lead = '', last = term] = /^(.*[ -])([^ -]+)$/.exec(term) ?? []
  const fixed = traits.class?.includes('fixed') ?? false
  const cited = [...(traits.fem ?? [])]
  const other = (traits.pl ?? []).filter((plural) => plural !== 'none')
  const [obliqueLead = lead] = agreeThroughout(lead, (word) => AGREEING.test(word))

  if (pos === 'verb') other.push(...inflectVerb(lead, last))
  else if (pos === 'noun') {
    const forms = nounForms(last, traits.g?.[0] === 'f', fixed)
    other.push(obliqueLead + last, ...forms.map((form) => obliqueLead + form))
  } else if (['adjective', 'pronoun', 'number'].includes(pos)) {
    const [plural = term, feminine = term] = agreeThroughout(
      term,
      // The last word agrees, and so does a participle before हुआ or the first half of a pair.
      (word, rest) => AGREEING.test(word) || (!fixed && /^( हुआ|-[^ ]+)?$/.test(rest)),
    )
    cited.push(feminine)
    other.push(plural)
  }
  if (pos === 'pronoun') {
    const cases = (word: string): string[] =>
      PRONOUNS.find(([direct]) => direct === word)?.slice(1) ?? []
    const [first = '', ...rest] = term.split(' ')
    other.push(...cases(last).map((form) => lead + form))
    if (rest.length > 0) other.push(...cases(first).map((form) => [form, ...rest].join(' ')))
  }
  const finish = (forms: string[]): string[] => [
    ...new Set(forms.filter((form) => form !== term).flatMap(withVariantSpellings)),
  ]
  return { cited: finish(cited), other: finish(other) }
}
