/** What the endings do not give. Lists run eu, tu, ele, nós, eles. */
export interface PortugueseIrregularity {
  first?: string
  present?: string
  subjunctive?: string
  preterite?: string
  imperfect?: string
  futureStem?: string
  gerund?: string
  participle?: string
}

const WAS = 'fui foste foi fomos foram'
const strong = (first: string, stem: string, third = first): string =>
  `${first} ${stem}este ${third} ${stem}emos ${stem}eram`
const TER = {
  preterite: strong('tive', 'tiv', 'teve'),
  imperfect: 'tinha tinhas tinha tínhamos tinham',
}

/** The first group is the prefix that a compound such as propor puts before every form. */
// prettier-ignore
export const PORTUGUESE_IRREGULARS: [RegExp, PortugueseIrregularity][] = [
  [/^()ser$/, { present: 'sou és é somos são', subjunctive: 'seja sejas seja sejamos sejam', preterite: WAS, imperfect: 'era eras era éramos eram' }],
  [/^()ir$/, { present: 'vou vais vai vamos vão', subjunctive: 'vá vás vá vamos vão', preterite: WAS }],
  [/^()estar$/, { present: 'estou estás está estamos estão', subjunctive: 'esteja estejas esteja estejamos estejam', preterite: strong('estive', 'estiv', 'esteve') }],
  [/^()dar$/, { present: 'dou dás dá damos dão', subjunctive: 'dê dês dê demos deem', preterite: 'dei deste deu demos deram' }],
  [/^()ter$/, { present: 'tenho tens tem temos têm', ...TER }],
  [/^(man|con|de|abs|entre|ob|re)ter$/, { present: 'tenho téns tém temos têm', ...TER }],
  [/^()vir$/, { present: 'venho vens vem vimos vêm', preterite: strong('vim', 'vi', 'veio'), imperfect: 'vinha vinhas vinha vínhamos vinham', participle: 'vindo' }],
  [/^(pre|re|)ver$/, { present: 'vejo vês vê vemos veem', preterite: 'vi viste viu vimos viram', participle: 'visto' }],
  [/^(.*)p[oô]r$/, { present: 'ponho pões põe pomos põem', preterite: strong('pus', 'pus', 'pôs'), imperfect: 'punha punhas punha púnhamos punham', futureStem: 'por', gerund: 'pondo', participle: 'posto' }],
  [/^(.*)fazer$/, { first: 'faço', preterite: strong('fiz', 'fiz', 'fez'), futureStem: 'far', participle: 'feito' }],
  [/^(.*)dizer$/, { first: 'digo', preterite: strong('disse', 'diss'), futureStem: 'dir', participle: 'dito' }],
  [/^()trazer$/, { first: 'trago', preterite: strong('trouxe', 'troux'), futureStem: 'trar' }],
  [/^()saber$/, { first: 'sei', subjunctive: 'saiba saibas saiba saibamos saibam', preterite: strong('soube', 'soub') }],
  [/^()poder$/, { first: 'posso', preterite: strong('pude', 'pud', 'pôde') }],
  [/^()querer$/, { present: 'quero queres quer queremos querem', subjunctive: 'queira queiras queira queiramos queiram', preterite: strong('quis', 'quis') }],
  [/^(l|cr)er$/, { present: 'eio ês ê emos eem' }],
  [/^(sor|)rir$/, { present: 'rio ris ri rimos riem' }],
  [/^(con|de)struir$/, { present: 'struo stróis strói struímos stroem' }],
  [/^(.*p|m)edir$/, { first: 'eço' }],
  [/^()ouvir$/, { first: 'ouço' }],
  [/^()perder$/, { first: 'perco' }],
  [/^()valer$/, { first: 'valho' }],
  [/^(.*)screver$/, { participle: 'scrito' }],
  [/^(a|.*co)brir$/, { participle: 'berto' }],
]
