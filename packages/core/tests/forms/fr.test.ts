import { inflectFrench } from '../../src/grading/forms/fr'
import { testForms } from './support'

// prettier-ignore
testForms(inflectFrench, [
  ['manger', 'verb', {}, "mangeons;mangeait;mangions;j'ai mangé", 'mangons;mangait'],
  ['appeler', 'verb', {}, 'appelle;appelons;appellera', 'appele;appellons'],
  ['acheter', 'verb', {}, 'achète;achètera', 'achette;achete'],
  ['finir', 'verb', {}, 'finissons;finit;finie', 'finons;finu'],
  ['venir', 'verb', {}, 'viennent;viendrai;est venue', 'venit;venirai;a venu'],
  ['faire', 'verb', {}, 'faites;font;fasse', 'faisez;faisent'],
  ["s'habiller", 'verb', {}, "m'habille;habille-toi;s'est habillée", 'me habille'],
  ['avoir besoin de', 'verb', {}, "j'ai besoin;avait besoin de", 'avu besoin'],
  ['cheval', 'noun', { g: ['m'] }, 'chevaux', 'chevals'],
  ['pomme de terre', 'noun', { g: ['f'] }, 'pommes de terre', 'pommes de terres'],
  ['heureux', 'adjective', {}, 'heureuse;heureuses', 'heureuxe'],
  ['près de', 'preposition', {}, 'près du;près des', 'près de le'],
])

test('an adjective is also cited by its feminine', () => {
  expect(inflectFrench({ term: 'léger', pos: 'adjective', traits: {} }).cited).toEqual(['légère'])
})
