import { withEndings } from './endings'

export interface FrenchConjugation {
  /** je, tu, il, nous, vous, ils. */
  present: string[]
  participle: string
  isIrregular: boolean
  otherTenses: string[]
}

/**
 * Families of irregular verbs by the end of the infinitive; the first that fits wins. Each row has
 * the stems of je, nous, ils and the future, the participle, and the stem of the simple past.
 */
const FAMILIES = [
  'prendre prend pren prenn prendr pris pri',
  'indre in ign ign indr int igni',
  'résoudre résou résolv résolv résoudr résolu résolu',
  'soudre sou solv solv soudr sous solu',
  'coudre coud cous cous coudr cousu cousi',
  'moudre moud moul moul moudr moulu moulu',
  'mettre met mett mett mettr mis mi',
  'battre bat batt batt battr battu batti',
  'vaincre vainc vainqu vainqu vaincr vaincu vainqui',
  'connaître connai connaiss connaiss connaîtr connu connu',
  'naître nai naiss naiss naîtr né naqui',
  'aître ai aiss aiss aîtr u u',
  'croître croi croiss croiss croîtr cru cru',
  'plaire plai plais plais plair plu plu',
  'taire tai tais tais tair tu tu',
  'faire fai fais fais fer fait fi',
  'traire trai tray trai trair trait -',
  'boire boi buv boiv boir bu bu',
  'croire croi croy croi croir cru cru',
  'crire cri criv criv crir crit crivi',
  'frire fri - - frir frit -',
  'rire ri ri ri rir ri ri',
  'lire li lis lis lir lu lu',
  'dire di dis dis dir dit di',
  'suffire suffi suffis suffis suffir suffi suffi',
  'nuire nui nuis nuis nuir nui nuisi',
  'bruire brui bruiss bruiss bruir bruit -',
  'uire ui uis uis uir uit uisi',
  'suivre sui suiv suiv suivr suivi suivi',
  'vivre vi viv viv vivr vécu vécu',
  'inclure inclu inclu inclu inclur inclus inclu',
  'clure clu clu clu clur clu clu',
  'enir ien en ienn iendr enu in',
  'mourir meur mour meur mourr mort mouru',
  'courir cour cour cour courr couru couru',
  'quérir quier quér quièr querr quis qui',
  'dormir dor dorm dorm dormir dormi dormi',
  'servir ser serv serv servir servi servi',
  'bouillir bou bouill bouill bouillir bouilli bouilli',
  'fuir fui fuy fui fuir fui fui',
  'vêtir vêt vêt vêt vêtir vêtu vêti',
  'asseoir assied assey assey assiér assis assi',
  'cevoir çoi cev çoiv cevr çu çu',
  'devoir doi dev doiv devr dû du',
  'pouvoir peu pouv peuv pourr pu pu',
  'mouvoir meu mouv meuv mouvr mu mu',
  'vouloir veu voul veul voudr voulu voulu',
  'valoir vau val val vaudr valu valu',
  'savoir sai sav sav saur su su',
  'avoir a av av aur eu eu',
  'être e ét ét ser été fu',
  'prévoir prévoi prévoy prévoi prévoir prévu prévi',
  'voir voi voy voi verr vu vi',
].map((row) => row.split(' '))

/** Presents that the stems do not give. */
const PRESENTS: Record<string, string> = {
  être: 'suis es est sommes êtes sont',
  avoir: 'ai as a avons avez ont',
  aller: 'vais vas va allons allez vont',
  faire: 'fais fais fait faisons faites font',
  dire: 'dis dis dit disons dites disent',
  pouvoir: 'peux peux peut pouvons pouvez peuvent',
  vouloir: 'veux veux veut voulons voulez veulent',
  valoir: 'vaux vaux vaut valons valez valent',
}

/** Subjunctives that the stems do not give, and second paradigms. */
const SUBJUNCTIVES: Record<string, string> = {
  être: 'sois soit soyons soyez soient',
  avoir: 'aie aies ait ayons ayez aient ayant',
  aller: 'aille ailles aillent',
  faire: 'fasse fasses fassions fassiez fassent',
  pouvoir: 'puisse puisses puissions puissiez puissent puis',
  vouloir: 'veuille veuilles veuillez veuillent',
  valoir: 'vaille vaillent',
  savoir: 'sache saches sachons sachez sachent sachant',
  asseoir: 'asseye asseyes assois assoit assoyons assoyez assoient',
}

/** Verbs of the third person alone: the present, the participle, the other tenses. */
const IMPERSONAL: Record<string, string> = {
  pleuvoir: 'pleut plu pleuvait pleuvra pleuvrait pleuve plut',
  falloir: 'faut fallu fallait faudra faudrait faille fallut',
}

const SHORT_IN_IR = /(^(re|dé)?partir|^(res)?sortir|sentir|^(dé)?mentir|repentir)$/
const KEEPS_ONE_CONSONANT = /(achet|gel|^pel|harcel|model|halet|martel)$/
const FUTURE_ENDINGS = 'ai as a ons ez ont ais ait ions iez aient'

/** mangeons, commençait: c and g stay soft. */
const soften = (stem: string): string => stem.replace(/c$/, 'ç').replace(/g$/, 'ge')

/** The stems in front of a silent e: achète, appelle, espère, nettoie, paie or paye. */
function stressedStems(stem: string): string[] {
  if (stem.endsWith('ay')) return [stem.replace(/y$/, 'i'), stem]
  if (/[ou]y$/.test(stem)) return [stem.replace(/y$/, 'i')]
  if (/e[lt]$/.test(stem) && !KEEPS_ONE_CONSONANT.test(stem)) return [stem + stem.slice(-1)]
  return [stem.replace(/é([^aeiouéêâîôûy]+|[gq]u)$/, 'è$1').replace(/e([^aeiouéèxy]|vr)$/, 'è$1')]
}

const imperfect = (stem: string, soft = stem): string[] => [
  ...withEndings(soft, 'ais ait aient ant'),
  ...withEndings(stem, 'ions iez'),
]

function conjugateWithSilentE(verb: string): FrenchConjugation {
  const stem = verb.slice(0, -2)
  const isInEr = verb.endsWith('er')
  const stressed = isInEr ? stressedStems(stem) : [stem]
  const [first = stem] = stressed
  const futures = stressed.map((form) => `${form}er`.replace(/^(r?en)voier$/, '$1verr'))
  if (/é[^aeiouéy]+u?er$/.test(verb)) futures.push(verb)
  const future = verb === 'aller' ? ['ir'] : /rir$/.test(verb) ? [verb] : futures
  return {
    present: [...withEndings(first, 'e es e'), `${soften(stem)}ons`, `${stem}ez`, `${first}ent`],
    participle: isInEr ? `${stem}é` : verb.replace(/rir$/, 'ert').replace(/ir$/, 'i'),
    isIrregular: !isInEr || first !== stem,
    otherTenses: [
      ...stressed.slice(1).flatMap((form) => withEndings(form, 'e es ent')),
      ...imperfect(stem, soften(stem)),
      ...future.flatMap((form) => withEndings(form, FUTURE_ENDINGS)),
      ...(isInEr ? [...withEndings(soften(stem), 'ai a'), `${stem}èrent`] : [`${stem}it`]),
    ],
  }
}

function stemsOf(verb: string): { stems: string[]; isIrregular: boolean } {
  const [ending, ...stems] = FAMILIES.find(([end = '']) => verb.endsWith(end)) ?? []
  if (ending) {
    const prefix = verb.slice(0, -ending.length)
    return { stems: stems.map((stem) => (stem === '-' ? '' : prefix + stem)), isIrregular: true }
  }
  const stem = verb.slice(0, -2)
  const inI = `${stem}i`
  if (SHORT_IN_IR.test(verb))
    return { stems: [stem.slice(0, -1), stem, stem, verb, inI, inI], isIrregular: true }
  if (verb.endsWith('re'))
    return { stems: [stem, stem, stem, `${stem}r`, `${stem}u`, inI], isIrregular: false }
  const long = verb.slice(0, -1)
  const singular = long.replace(/ï$/, 'i')
  return { stems: [singular, `${long}ss`, `${long}ss`, verb, long, long], isIrregular: false }
}

function conjugateByStems(verb: string): FrenchConjugation {
  const { stems, isIrregular } = stemsOf(verb)
  const [singular = '', plural = '', third = '', future = '', participle = '', past = ''] = stems
  const withT = /[dtc]$/.test(singular) ? singular : `${singular}t`
  const present = [`${singular}s`, `${singular}s`]
  present.push(/(aître|oître|plaire)$/.test(verb) ? withT.replace(/it$/, 'ît') : withT)
  if (plural) present.push(`${plural}ons`, `${plural}ez`, `${third}ent`)
  const otherTenses = [
    ...withEndings(future, FUTURE_ENDINGS),
    ...(plural ? imperfect(plural) : []),
    ...(past ? withEndings(past, 's t rent') : []),
    ...(third && !SUBJUNCTIVES[verb] && !verb.endsWith('faire') ? withEndings(third, 'e es') : []),
  ]
  return { present, participle, isIrregular, otherTenses }
}

export function conjugateFrench(verb: string): FrenchConjugation {
  const [impersonal, participle = '', ...otherTenses] = IMPERSONAL[verb]?.split(' ') ?? []
  if (impersonal) return { present: [impersonal], participle, isIrregular: true, otherTenses }
  const base = verb.endsWith('faire') ? 'faire' : verb
  const listed = (table: Record<string, string>): string[] | undefined =>
    table[base]?.split(' ').map((form) => verb.slice(0, -base.length) + form)
  const hasSilentE = /(er|[vf]rir|cueillir)$/.test(verb)
  const byRule = hasSilentE ? conjugateWithSilentE(verb) : conjugateByStems(verb)
  return {
    ...byRule,
    present: listed(PRESENTS) ?? byRule.present,
    isIrregular: byRule.isIrregular || verb === 'aller',
    otherTenses: [...byRule.otherTenses, ...(listed(SUBJUNCTIVES) ?? [])],
  }
}
