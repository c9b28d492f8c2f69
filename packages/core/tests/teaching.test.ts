import { summarize } from '../src'
import { fadedLetters, hintedLetters, hintedRomaji, maxHintLetters } from '../src/practice/letters'
import { remember, type Outcome } from '../src/review'
import { Learner, start, teach } from './learner'
import { wordOf } from './support'

const helpOf = ({ turn }: Learner) => (turn.showsWord ? 'word' : (turn.letters ?? 'none'))

function helpThroughWord(learner: Learner) {
  const help = []
  for (const { index } = learner.session; learner.session.index === index; learner.answer('right'))
    help.push(helpOf(learner))
  return help
}

describe('help fades', () => {
  test.each([
    [1, ['word']],
    [2, ['word', 'none']],
    [3, ['word', 'S_____', 'none']],
    [5, ['word', 'Schu__', 'Sc____', 'S_____', 'none']],
  ])('over %i repetitions of a new word', (reps, help) => {
    expect(helpThroughWord(teach(1, reps))).toEqual(help)
  })
  test('after a Reveal or a miss, and never for a word that is recalled', () => {
    expect(helpThroughWord(start(1, 3).send('reveal'))).toEqual(['word', 'S_____', 'none'])
    expect(helpThroughWord(start(1, 4).answer('right', 'x'))).toEqual(['word', 'S_____', 'none'])
    expect(helpThroughWord(start(1, 3))).toEqual(['none', 'none', 'none'])
  })
  test('by the repetitions left, when they change in mid-word', () => {
    const learner = teach(1, 2).type('Sch').changeReps(1)
    expect([helpOf(learner), learner.state.fieldText]).toEqual(['word', 'Sch'])
    expect(helpOf(learner.answer('right').changeReps(2))).toBe('Schu__')
    expect(helpOf(learner.changeReps(-3))).toBe('none')
  })
  test('and a forgiven spelling shows only for a moment', () => {
    const learner = start(1, 2).answer('near')
    expect([helpOf(learner), learner.turn.timed?.event]).toEqual(['word', 'hideSpelling'])
    expect(helpOf(learner.send('hideSpelling'))).toBe('none')
  })
})

test.each([
  ['de', 'tut mir leid', [], 'tu_ ___ ____', 'tut mi_ ____'],
  ['ko', '물', [], 'ㅁ_', 'ㅁ_'],
  ['zh', '猫', ['māo'], '_', 'm__'],
  ['hi', 'किताब', [], 'क__', 'कि__'],
  ['hi', 'हाँ', [], 'ह_', 'ह_'],
] as const)(
  'letters in %s are whole, and never the word',
  (lang, term, readings, faded, hinted) => {
    const word = wordOf(term, { lang, readings })
    expect([fadedLetters(word, 2), hintedLetters(word, 99)]).toEqual([faded, hinted])
  },
)

test('a hint in Japanese gives the same share of the romaji', () => {
  const word = wordOf('学校', { lang: 'ja', readings: ['がっこう'], romanized: 'gakkō' })
  expect([1, 9].map((count) => hintedRomaji(word, count))).toEqual(['g____', 'ga___'])
})

test('a hint speaks first, then gives up to half of the letters, and leaves the result alone', () => {
  const learner = Object.assign(start(1, 1), { canHear: true })
  const given = [0, 1, 2, 3].map(() => helpOf(learner.send({ type: 'hint', canHear: true })))
  expect(given).toEqual(['none', 'S_____', 'Sc____', 'Sch___'])
  expect([learner.turn.offer, maxHintLetters(learner.turn.word)]).toEqual([null, 3])
  expect(summarize(learner.answer('right').session).counts.correct).toBe(1)
  expect(helpOf(start(1, 1).send({ type: 'hint', canHear: false }))).toBe('S_____')
})

describe('a second look', () => {
  const order = (learner: Learner) => {
    const turns = []
    for (; learner.askedId; learner.answer('right')) {
      const place = learner.session.plannedIds.indexOf(learner.askedId)
      turns.push(learner.turn.kind === 'secondLook' ? `(${place})` : place)
    }
    return turns.join(' ')
  }
  test('comes five words later or at the end, for a new, missed or revealed word', () => {
    expect(order(teach(7, 1))).toBe('0 1 2 3 4 5 (0) 6 (1) (2) (3) (4) (5) (6)')
    expect(order(start(3, 1).answer('x', 'right').send('reveal'))).toBe('1 2 (0) (1)')
  })
  test('changes no result, count or memory, and a miss is corrected and retyped', () => {
    const learner = teach(1, 1).answer('right')
    const before = structuredClone([learner.session.results, learner.memories])
    expect(learner.turn).toMatchObject({
      actions: ['reveal', 'skip'],
      progress: { position: 1, total: 1 },
    })
    learner.send('markKnown', 'reveal').answer('typo').changeReps(-1)
    expect(learner.turn).toMatchObject({ kind: 'secondLook', showsWord: true, offer: null })
    expect(learner.answer('right').session.status).toBe('completed')
    expect([learner.session.results, learner.memories]).toEqual(before)
  })
  test('survives a kill, and Reset with Undo', () => {
    const learner = teach(1, 2).answer('right', 'right').type('Sch').restart().send('reset')
    expect(learner.turn.kind).toBe('copy')
    expect([learner.send('undoReset').turn.kind, learner.state.fieldText]).toEqual([
      'secondLook',
      'Sch',
    ])
  })
})

test.each<[string, Outcome | null, () => Learner]>([
  ['a copied word', 'taught', () => teach(1, 2).answer('right')],
  ['a word that is miscopied', 'taught', () => teach(1, 2).answer('x')],
  ['a miss, at once', 'missed', () => start(1, 2).answer('x')],
  ['a miss on a later repetition', 'missed', () => start(1, 2).answer('right', 'x')],
  ['a Reveal', 'missed', () => start(1, 2).send('reveal')],
  [
    '"Not yet"',
    'missed',
    () => start(1, 1, { modes: ['flashcard'] }).send({ type: 'judge', correct: false }),
  ],
  ['a hint', 'helped', () => start(1, 1).send({ type: 'hint', canHear: false }).answer('right')],
  [
    'a typo taken back',
    'helped',
    () => start(1, 1).answer('typo').send('takeBackMiss').answer('right'),
  ],
  ['a right quiz answer', 'helped', () => start(1, 1, { modes: ['quiz'] }).finish()],
  ['"Knew it"', 'recalled', () => start(1, 1, { modes: ['flashcard'] }).finish()],
  [
    '"I know this", then right',
    'recalled',
    () => teach(1, 1).send('claimKnowledge').answer('right'),
  ],
  ['"I know this", then wrong', 'missed', () => teach(1, 1).send('claimKnowledge').answer('x')],
  ['a skip', null, () => teach(1, 1).send('skip', 'skip')],
])('%s is remembered as %s', (_, outcome, play) => {
  const expected = outcome ? remember(undefined, outcome, '2027-01-06', 'de:Schule') : undefined
  expect(play().memories['de:Schule']).toEqual(expected)
})

test('in a mixed session, writing goes first to the words that need teaching', () => {
  const learner = start(2, 1)
    .finish()
    .start(4, 1, { modes: ['quiz', 'writing'], showsNewFirst: true })
  expect([...learner.session.taughtIds].sort()).toEqual(['de:Garten', 'de:Wasser'])
})

test('dictation asks the last repetition by sound, and by its prompt when nothing can be heard', () => {
  const learner = Object.assign(start(1, 2, { dictation: true }), { canHear: true })
  expect(learner.turn.showsPrompt).toBe(true)
  expect(learner.answer('right').turn).toMatchObject({ showsPrompt: false, isSpeechAskedFor: true })
  expect(Object.assign(learner, { canHear: false }).turn.showsPrompt).toBe(true)
})
