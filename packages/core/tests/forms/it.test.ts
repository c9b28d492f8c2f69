import { inflectItalian } from '../../src/grading/forms/it'
import type { Inflectable } from '../../src/grading/forms/inflection'

type Case = [
  term: string,
  pos: Inflectable['pos'],
  traits: Inflectable['traits'],
  real: string[],
  unreal: string[],
]

const CASES: Case[] = [
  ['cercare', 'verb', {}, ['cerchi', 'cercherò', 'cercalo'], ['cerci', 'cercerò']],
  ['mangiare', 'verb', {}, ['mangi', 'mangerei', 'mangiando'], ['mangii', 'mangierò']],
  ['finire', 'verb', {}, ['finisco', 'finiamo', 'finisca'], ['fino', 'finisciamo']],
  ['dormire', 'verb', {}, ['dormo', 'dormivano'], ['dormisco']],
  ['prendere', 'verb', {}, ['preso', 'prese', 'ho preso'], ['prenduto']],
  ['tradurre', 'verb', {}, ['traduco', 'tradotto', 'tradurrò'], ['traduciuto', 'traduro']],
  [
    'incontrarsi',
    'verb',
    {},
    ['ci incontriamo', 'incontriamoci', 'si è incontrata'],
    ['incontraendo'],
  ],
  ['andare', 'verb', {}, ['vado', 'andrò', 'vada'], ['ando', 'anderò']],
  ['lago', 'noun', { g: ['m'] }, ['laghi'], ['lagi']],
  ['spiaggia', 'noun', { g: ['f'] }, ['spiagge'], ['spiaggie']],
  ['uovo', 'noun', { g: ['m'], pl: ['uova'] }, ['uova'], ['uovi']],
  ['stanco', 'adjective', {}, ['stanchi', 'stanche', 'stanchissimo'], ['stanci', 'stance']],
  ['vicino a', 'preposition', {}, ['vicino alla'], ['vicino a la']],
]

describe('Italian forms', () => {
  test.each(CASES)('%s has its real forms and no false ones', (term, pos, traits, real, unreal) => {
    const { cited, other } = inflectItalian({ term, pos, traits })
    const forms = [...cited, ...other]
    expect(real.filter((form) => !forms.includes(form))).toEqual([])
    expect(unreal.filter((form) => forms.includes(form))).toEqual([])
  })

  test('an adjective is also cited by its feminine', () => {
    expect(inflectItalian({ term: 'stanco', pos: 'adjective', traits: {} }).cited).toEqual([
      'stanca',
    ])
  })
})
