import { inflectItalian } from '../../src/grading/forms/it'
import { testForms } from './support'

// prettier-ignore
testForms(inflectItalian, [
  ['cercare', 'verb', {}, 'cerchi;cercherò;cercalo', 'cerci;cercerò'],
  ['mangiare', 'verb', {}, 'mangi;mangerei;mangiando', 'mangii;mangierò'],
  ['finire', 'verb', {}, 'finisco;finiamo;finisca', 'fino;finisciamo'],
  ['dormire', 'verb', {}, 'dormo;dormivano', 'dormisco'],
  ['prendere', 'verb', {}, 'preso;prese;ho preso', 'prenduto'],
  ['tradurre', 'verb', {}, 'traduco;tradotto;tradurrò', 'traduciuto;traduro'],
  ['incontrarsi', 'verb', {}, 'ci incontriamo;incontriamoci;si è incontrata', 'incontraendo'],
  ['andare', 'verb', {}, 'vado;andrò;vada', 'ando;anderò'],
  ['lago', 'noun', { g: ['m'] }, 'laghi', 'lagi'],
  ['spiaggia', 'noun', { g: ['f'] }, 'spiagge', 'spiaggie'],
  ['uovo', 'noun', { g: ['m'], pl: ['uova'] }, 'uova', 'uovi'],
  ['stanco', 'adjective', {}, 'stanchi;stanche;stanchissimo', 'stanci;stance'],
  ['vicino a', 'preposition', {}, 'vicino alla', 'vicino a la'],
])

test('an adjective is also cited by its feminine', () => {
  expect(inflectItalian({ term: 'stanco', pos: 'adjective', traits: {} }).cited).toEqual(['stanca'])
})
