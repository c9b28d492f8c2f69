import { inflectHindi } from '../../src/grading/forms/hi'
import type { Inflectable } from '../../src/grading/forms/inflection'

const CASES: [
  term: string,
  pos: Inflectable['pos'],
  traits: Inflectable['traits'],
  real: string,
  unreal: string,
][] = [
  ['जाना', 'verb', {}, 'गया, गई, गयी, जाऊँगा, जाइए, जा रही है, जाते हैं', 'जाया, जाीं, जाूँगा'],
  ['देना', 'verb', {}, 'दिया, दूँगी, दो, दीजिए, देकर', 'देया, देओ, देइए'],
  ['पीना', 'verb', {}, 'पिया, पियो, पिओ, पिएगा, पीजिए, पीती हूँ', 'पीया, पीिए'],
  ['छूना', 'verb', {}, 'छुआ, छुई, छुओ, छूता', 'छूा, छूया'],
  ['पूरा करना', 'verb', {}, 'पूरी की, पूरे किए, पूरा करेंगे, पूरा करके', 'पूरा करा, पूरा करकर'],
  ['लड़की', 'noun', { g: ['f'] }, 'लड़कियाँ, लड़कियों', 'लड़कीयाँ, लड़कें'],
  ['भाषा', 'noun', { g: ['f'] }, 'भाषाएँ, भाषाओं', 'भाषे, भाषों'],
  ['कमरा', 'noun', { g: ['m'] }, 'कमरे, कमरों', 'कमराएँ, कमराओं'],
  ['राजा', 'noun', { g: ['m'], class: ['fixed'] }, 'राजाओं', 'राजे, राजों'],
  ['भाई', 'noun', { g: ['m'] }, 'भाइयों', 'भाइयाँ'],
  ['नया', 'adjective', {}, 'नई, नए, नयी, नये', 'नयो'],
  ['थका हुआ', 'adjective', {}, 'थकी हुई, थके हुए', 'थका हुई'],
  ['वह', 'pronoun', {}, 'उसे, उसने', 'वहे'],
]

describe('Hindi forms', () => {
  it.each(CASES)('inflects %s', (term, pos, traits, real, unreal) => {
    const { cited, other } = inflectHindi({ term, pos, traits })
    const forms = new Set([...cited, ...other])
    expect(real.split(', ').filter((form) => !forms.has(form))).toEqual([])
    expect(unreal.split(', ').filter((form) => forms.has(form))).toEqual([])
  })

  it('cites an adjective by its feminine', () => {
    expect(inflectHindi({ term: 'बड़ा', pos: 'adjective', traits: {} })).toEqual({
      cited: ['बड़ी'],
      other: ['बड़े'],
    })
  })
})
