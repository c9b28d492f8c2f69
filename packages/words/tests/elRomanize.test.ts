import { romanizeGreek } from '../tools/aids/elRomanize'

test.each<[string, string]>([
  ['ευχαριστώ', 'efcharistó'],
  ['ντουλάπι', 'dulápi'],
  ['πέντε', 'pénde'],
  ['ίντσα', 'íntsa'],
  ['κοντσέρτο', 'kontsérto'],
  ['φραντσάιζ', 'frantsáiz'],
  ['σκαντζόχοιρος', 'skandzóchiros'],
])('%s is romanised as it is said', (term, romanized) => {
  expect(romanizeGreek(term)).toBe(romanized)
})
