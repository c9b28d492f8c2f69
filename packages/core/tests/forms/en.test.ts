import { inflectEnglish } from '../../src/grading/forms/en'
import { testForms } from './support'

// prettier-ignore
testForms(inflectEnglish, [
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
  ['behavior', 'noun', { g: ['mass'] }, 'behaviors', 'behaviores'],
  ['advice', 'noun', { g: ['mass'] }, "advice's", 'advices'],
])
