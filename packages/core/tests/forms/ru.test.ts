import { inflectRussian } from '../../src/grading/forms/ru'
import type { Inflectable } from '../../src/grading/forms/inflection'

type Case = [string, Inflectable['pos'], Inflectable['traits'], real: string, invented: string]

// prettier-ignore
const CASES: Case[] = [
  ['писать', 'verb', { asp: ['ipf'], pair: ['написа́ть'] }, 'пишу;пишите;напишут;написан', 'писаю;пишю'],
  ['любить', 'verb', { asp: ['ipf'] }, 'люблю;любят;любящий;любили', 'любю;люблят'],
  ['купить', 'verb', { asp: ['pf'] }, 'куплю;купи;купленный', 'купью;купей'],
  ['разбить', 'verb', { asp: ['pf'] }, 'разобью;разбей;разбита', 'разбью;разблю'],
  ['танцевать', 'verb', { asp: ['ipf'] }, 'танцую;танцуйте;танцевала', 'танцеваю'],
  ['вести себя', 'verb', { asp: ['ipf'] }, 'веду себя;вёл себя', 'вестил себя'],
  ['готовиться', 'verb', { asp: ['ipf'] }, 'готовлюсь;готовится;готовьтесь', 'готовлюся;готовилсь'],
  ['книга', 'noun', {}, 'книги;книгу;книг;книгами', 'книгы;книгов'],
  ['подарок', 'noun', {}, 'подарка;подарки;подарков', 'подароки'],
  ['сестра', 'noun', { pl: ['сёстры', 'сестёр'] }, 'сестрой;сёстрам;сестёр', 'сёстр'],
  ['день', 'noun', { g: ['m'], pl: ['дни'] }, 'дня;днём;дней', 'деня;денью'],
  ['кредитная карта', 'noun', {}, 'кредитной картой;кредитные карты', 'кредитная карту'],
  ['хороший', 'adjective', {}, 'хорошего;хорошую;хорошими', 'хорошого;хорошые'],
  ['трудный', 'adjective', {}, 'труден;трудна;труднее', 'трудн'],
]

test.each(CASES)(
  '%s has its real forms and no invented one',
  (term, pos, traits, real, invented) => {
    const { other } = inflectRussian({ term, pos, traits })
    expect(real.split(';').filter((form) => !other.includes(form))).toEqual([])
    expect(invented.split(';').filter((form) => other.includes(form))).toEqual([])
  },
)

test('a verb is cited by its partner, and an adjective by its feminine', () => {
  const traits = { asp: ['pf'], pair: ['дава́ть'] }
  expect(inflectRussian({ term: 'дать', pos: 'verb', traits }).cited).toEqual(['давать'])
  expect(inflectRussian({ term: 'синий', pos: 'adjective', traits: {} }).cited).toEqual(['синяя'])
})

test('a loan that never changes has no forms', () => {
  const traits = { class: ['fixed'] }
  expect(inflectRussian({ term: 'пальто', pos: 'noun', traits }).other).toEqual([])
})
