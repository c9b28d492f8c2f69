import { inflectPortuguese } from '../../src/grading/forms/pt'
import { testForms } from './support'

// prettier-ignore
testForms(inflectPortuguese, [
  ['ficar', 'verb', {}, 'fiquei;ficávamos;vou ficar', 'ficei'],
  ['sentir', 'verb', {}, 'sinto;sente;sintamos;sinto-me', 'sento;sinte'],
  ['subir', 'verb', { class: ['o'] }, 'subo;sobe;suba', 'sube;sobo'],
  ['desfazer', 'verb', {}, 'desfaço;desfaz;desfez;desfizer;desfeito;desfazê-lo', 'desfazeu;desfazido'],
  ['propor', 'verb', {}, 'proponho;propôs;propuséssemos;proposto', 'proporo'],
  ['sair', 'verb', {}, 'saio;sai;saímos;saiu;saindo', 'sao;saíu'],
  ['passear', 'verb', {}, 'passeio;passeamos', 'passeo;passeiamos'],
  ['deitar-se', 'verb', {}, 'me deito;deitou-se;deitamo-nos', 'se deito'],
  ['homem', 'noun', {}, 'homens', 'homems'],
  ['papel', 'noun', {}, 'papéis', 'papels'],
  ['pão', 'noun', { pl: ['pães'] }, 'pães', 'pões;pãos'],
  ['fácil', 'adjective', {}, 'fáceis', 'fácis;fácila'],
])

test('an adjective is cited by its feminine, and a thing has none', () => {
  expect(inflectPortuguese({ term: 'espanhol', pos: 'adjective', traits: {} }).cited).toEqual([
    'espanhola',
  ])
  expect(inflectPortuguese({ term: 'porto', pos: 'noun', traits: { g: ['m'] } }).cited).toEqual([])
})
