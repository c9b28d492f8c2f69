import { inflectEnglish } from '../../src/grading/forms/en'
import type { Inflectable } from '../../src/grading/forms/inflection'

type Case = [string, Inflectable['pos'], Inflectable['traits'], real: string, invented: string]

// prettier-ignore
const CASES: Case[] = [
  ['stop', 'verb', {}, 'stops;stopped;is stopping', 'stoped;stopt'],
  ['carry', 'verb', {}, 'carries;carried;carrying', 'carrys;carryed'],
  ['die', 'verb', {}, 'died;dying', 'dieing'],
  ['admit', 'verb', { class: ['double'] }, 'admitted', 'admited'],
  ['give back', 'verb', { parts: ['gave back', 'given back'] }, 'gives back;gave back;has given back', 'gived back'],
  ['city', 'noun', {}, "cities;city's", 'citys'],
  ['child', 'noun', { pl: ['children'] }, "children;children's", 'childs'],
  ['advice', 'noun', { g: ['mass'] }, "advice's", 'advices'],
  ['point of view', 'noun', {}, 'points of view', 'point of views'],
  ['big', 'adjective', { class: ['er'] }, 'bigger;biggest', 'biger;more big'],
  ['careful', 'adjective', {}, 'more careful', 'carefuler'],
]

test.each(CASES)(
  '%s has its real forms and no invented one',
  (term, pos, traits, real, invented) => {
    const { other } = inflectEnglish({ term, pos, traits })
    expect(real.split(';').filter((form) => !other.includes(form))).toEqual([])
    expect(invented.split(';').filter((form) => other.includes(form))).toEqual([])
  },
)
