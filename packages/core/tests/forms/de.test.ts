import { inflectGerman } from '../../src/grading/forms/de'
import { testForms } from './support'

// prettier-ignore
testForms(inflectGerman, [
  ['gehen', 'verb', { parts: ['geht', 'ging', 'ist gegangen'] }, 'gehst;geh;gingen;bin gegangen', 'gehte;gegeht'],
  ['geben', 'verb', { parts: ['gibt', 'gab', 'hat gegeben'] }, 'gibst;gib;gebt;gäbe', 'gebst;gebte;gegebt'],
  ['halten', 'verb', { parts: ['hält', 'hielt', 'hat gehalten'] }, 'hältst;haltet;hieltest', 'haltest;haltete'],
  ['arbeiten', 'verb', {}, 'arbeitest;arbeitete;gearbeitet', 'arbeitst;gearbeit'],
  ['studieren', 'verb', {}, 'studiert;hat studiert', 'gestudiert'],
  ['aufstehen', 'verb', { parts: ['steht auf', 'stand auf', 'ist aufgestanden'] }, 'stehe auf;aufsteht;aufzustehen', 'geaufstanden;steht'],
  ['sich beeilen', 'verb', {}, 'beeile mich;beeil dich;uns beeilen', 'gebeeilt'],
  ['Kind', 'noun', { g: ['n'], pl: ['Kinder'] }, 'Kindern;Kindes', 'Kinden'],
  ['Student', 'noun', { g: ['m'], fem: ['Studentin'] }, 'Studenten;Studentinnen', 'Students;Studente'],
  ['Zeitung', 'noun', { g: ['f'] }, 'Zeitungen', 'Zeitungs;Zeitunge'],
  ['teuer', 'adjective', {}, 'teure;teurer;am teuersten', 'teuerr;teurste'],
  ['alt', 'adjective', { parts: ['älter', 'am ältesten'] }, 'alten;ältere;älteste', 'altesten'],
])

test('an adjective is also cited by its feminine', () => {
  expect(inflectGerman({ term: 'klein', pos: 'adjective', traits: {} }).cited).toEqual(['kleine'])
})
