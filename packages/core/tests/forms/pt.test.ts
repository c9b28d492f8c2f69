import { inflectPortuguese } from '../../src/grading/forms/pt'
import type { Inflectable } from '../../src/grading/forms/inflection'

type Case = [string, Inflectable['pos'], Inflectable['traits'], real: string, invented: string]

// prettier-ignore
const CASES: Case[] = [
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
]

test.each(CASES)(
  '%s has its real forms and no invented one',
  (term, pos, traits, real, invented) => {
    const { other } = inflectPortuguese({ term, pos, traits })
    expect(real.split(';').filter((form) => !other.includes(form))).toEqual([])
    expect(invented.split(';').filter((form) => other.includes(form))).toEqual([])
  },
)

test('an adjective is cited by its feminine, and a thing has none', () => {
  expect(inflectPortuguese({ term: 'espanhol', pos: 'adjective', traits: {} }).cited).toEqual([
    'espanhola',
  ])
  expect(inflectPortuguese({ term: 'porto', pos: 'noun', traits: { g: ['m'] } }).cited).toEqual([])
})
