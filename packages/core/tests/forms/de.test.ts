import { inflectGerman } from '../../src/grading/forms/de'
import type { Inflectable } from '../../src/grading/forms/inflection'

type Case = [
  term: string,
  pos: Inflectable['pos'],
  traits: Inflectable['traits'],
  real: string[],
  unreal: string[],
]

const CASES: Case[] = [
  [
    'gehen',
    'verb',
    { parts: ['geht', 'ging', 'ist gegangen'] },
    ['gehst', 'geh', 'gingen', 'bin gegangen'],
    ['gehte', 'gegeht'],
  ],
  [
    'geben',
    'verb',
    { parts: ['gibt', 'gab', 'hat gegeben'] },
    ['gibst', 'gib', 'gebt', 'gäbe'],
    ['gebst', 'gebte', 'gegebt'],
  ],
  [
    'halten',
    'verb',
    { parts: ['hält', 'hielt', 'hat gehalten'] },
    ['hältst', 'haltet', 'hieltest'],
    ['haltest', 'haltete'],
  ],
  ['arbeiten', 'verb', {}, ['arbeitest', 'arbeitete', 'gearbeitet'], ['arbeitst', 'gearbeit']],
  ['studieren', 'verb', {}, ['studiert', 'hat studiert'], ['gestudiert']],
  [
    'aufstehen',
    'verb',
    { parts: ['steht auf', 'stand auf', 'ist aufgestanden'] },
    ['stehe auf', 'aufsteht', 'aufzustehen'],
    ['geaufstanden', 'steht'],
  ],
  ['sich beeilen', 'verb', {}, ['beeile mich', 'beeil dich', 'uns beeilen'], ['gebeeilt']],
  ['Kind', 'noun', { g: ['n'], pl: ['Kinder'] }, ['Kindern', 'Kindes'], ['Kinden']],
  [
    'Student',
    'noun',
    { g: ['m'], fem: ['Studentin'] },
    ['Studenten', 'Studentinnen'],
    ['Students', 'Studente'],
  ],
  ['Zeitung', 'noun', { g: ['f'] }, ['Zeitungen'], ['Zeitungs', 'Zeitunge']],
  ['teuer', 'adjective', {}, ['teure', 'teurer', 'am teuersten'], ['teuerr', 'teurste']],
  [
    'alt',
    'adjective',
    { parts: ['älter', 'am ältesten'] },
    ['alten', 'ältere', 'älteste'],
    ['altesten'],
  ],
]

describe('German forms', () => {
  test.each(CASES)('%s has its real forms and no false ones', (term, pos, traits, real, unreal) => {
    const { cited, other } = inflectGerman({ term, pos, traits })
    const forms = [...cited, ...other]
    expect(real.filter((form) => !forms.includes(form))).toEqual([])
    expect(unreal.filter((form) => forms.includes(form))).toEqual([])
  })

  test('an adjective is also cited by its feminine', () => {
    expect(inflectGerman({ term: 'klein', pos: 'adjective', traits: {} }).cited).toEqual(['kleine'])
  })
})
