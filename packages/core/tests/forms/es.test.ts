import { inflectSpanish } from '../../src/grading/forms/es'
import { testForms } from './support'

// prettier-ignore
testForms(inflectSpanish, [
  ['pensar', 'verb', { class: ['ie'] }, 'pienso;pensamos;piénsalo;he pensado', 'penso;piensamos'],
  ['dormir', 'verb', { class: ['ue'] }, 'duermo;durmió;durmiendo;durmamos', 'dormió;dormo'],
  ['buscar', 'verb', {}, 'busqué;búscalo;búsquelo;buscándolo', 'buscé'],
  ['mantener', 'verb', { class: ['ie'] }, 'mantengo;mantuvo;mantén;mantendré;mantenlo', 'mantenió;manteneré'],
  ['leer', 'verb', {}, 'leyó;leído;leyéramos;léelo', 'leió'],
  ['construir', 'verb', {}, 'construyo;construyeron;construido', 'construo'],
  ['sentarse', 'verb', { class: ['ie'] }, 'me siento;siéntate;sentarme;sentémonos', 'te siento;sentate'],
  ['no estar de acuerdo', 'verb', {}, 'no estoy de acuerdo', 'no esto de acuerdo'],
  ['canción', 'noun', {}, 'canciones', 'cancións;canciónes'],
  ['luz', 'noun', {}, 'luces', 'luzes'],
  ['mes', 'noun', {}, 'meses', 'mess'],
  ['silla de ruedas', 'noun', {}, 'sillas de ruedas', 'sillas des ruedas'],
  ['rico', 'adjective', {}, 'ricas;riquísimo', 'ricísimo'],
])

test('an adjective is cited by its feminine, and a thing has none', () => {
  expect(inflectSpanish({ term: 'trabajador', pos: 'adjective', traits: {} }).cited).toEqual([
    'trabajadora',
  ])
  expect(inflectSpanish({ term: 'puerto', pos: 'noun', traits: { g: ['m'] } }).cited).toEqual([])
})
