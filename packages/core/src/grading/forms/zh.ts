import { withEndings } from './endings'
import type { Inflectable, WordForms } from './inflection'

/*
 * Chinese words do not inflect, but learners meet them with particles attached.
 * The values of `class`:
 *   sep, sep:2  a verb and its object, which part after one or two characters: 睡了觉
 *   state       a verb that takes no aspect but 了, and is not doubled: 是, 属于
 *   manner      an adverb that takes 地
 *   person      takes 们
 */

const ASPECTS = ['了', '过', '過', '着', '著']
const DEGREES = ['很', '非常', '太', '更', '最', '真', '比较', '有点', '有点儿', '不', '不太']
/** Adjectives of two characters that double each: 漂漂亮亮. */
const DOUBLING =
  /^(?:漂亮|高兴|干净|清楚|认真|安静|舒服|简单|快乐|开心|明白|整齐|老实|仔细|平安|健康|热闹|结实|普通|轻松|奇怪|辛苦|客气)$/

const withOpenings = (openings: readonly string[], stem: string): string[] =>
  openings.map((opening) => opening + stem)

function negations(verb: string): string[] {
  if (verb.startsWith('有')) return withOpenings(['没', '沒'], verb)
  return withOpenings(verb === '是' ? ['不'] : ['不', '没', '沒', '没有'], verb)
}

function verbForms(verb: string, classes: readonly string[]): string[] {
  const always = [...withEndings(verb, ['了', '的', '吗', '吧']), ...negations(verb)]
  if (classes.includes('state')) return always
  const split = classes.find((name) => name.startsWith('sep'))
  const at = split === undefined ? verb.length : Number(split.slice(4) || 1)
  const [head, object] = [verb.slice(0, at), verb.slice(at)]
  const doubled = head.length === 1 ? [head, `一${head}`, `了${head}`] : [head]
  const afterHead = [...ASPECTS, '一下', '完', '完了', ...(head.length > 2 ? [] : doubled)]
  return [
    ...always,
    ...withOpenings(['在', '正在'], verb),
    ...(object === '' ? [] : ['个', '了个', '一个'].map((measure) => head + measure + object)),
    ...(/.[出起]$/.test(verb) ? [`${verb}来`] : []),
    ...withEndings(head, afterHead).map((start) => start + object),
  ]
}

function adjectiveForms(term: string): WordForms {
  const stem = term.replace(/的$/, '')
  if (stem !== term) return { cited: [stem], other: [] }
  if (term.endsWith('了')) return { cited: [`${term}的`, `${term.slice(0, -1)}的`], other: [] }
  const isColor = term.endsWith('色')
  const doubled = [...term].map((character) => character + character).join('')
  return {
    cited: withEndings(term, term.length === 1 || isColor ? ['的'] : ['的', '地']),
    other: [
      ...withEndings(term, ['了', '一点', '一点儿', '极了']),
      ...withOpenings(DEGREES, term),
      `太${term}了`,
      ...(term.length === 1 ? withEndings(doubled, ['的', '地']) : []),
      ...(DOUBLING.test(term) ? withEndings(doubled, ['', '的', '地']) : []),
    ],
  }
}

function adverbForms(term: string, classes: readonly string[]): string[] {
  if (classes.includes('manner')) return [`${term}地`]
  // In a shorter word 地 is "place", as in 各地.
  return term.length > 2 && term.endsWith('地') ? [term.slice(0, -1)] : []
}

export function inflectChinese({ term, pos, traits }: Inflectable): WordForms {
  const classes = traits.class ?? []
  if (pos === 'verb') return { cited: [], other: verbForms(term, classes) }
  if (pos === 'adjective') return adjectiveForms(term)
  if (pos === 'adverb') return { cited: adverbForms(term, classes), other: [] }
  if (pos !== 'noun') return { cited: [], other: [] }
  const plurals = classes.includes('person') ? ['们', '們'] : []
  return { cited: [], other: withEndings(term, ['的', ...plurals]) }
}
