import { askedWordId, isOpen, type PracticeEvent } from '@vocab/core'
import type { Pool } from '@vocab/words'
import fc from 'fast-check'
import type { Stores } from '@/stores/createStores'
import { ACTIVITY, MARKS, MEMORIES, STREAK } from '@/stores/tables'
import { disk, type Fault } from './support/faultyStorage'
import { answer, askedWord, begin, germanPool, onboard } from './support/learner'
import { everythingIn, FIXED_CLOCK, letWritesEnd, problemOf, restart } from './support/storedData'

// Sessions get one id, and so one order, in every run. Each start of the app is another writer.
let mockIds = 0
jest.mock('@/services/randomId', () => ({ randomId: () => `id${(mockIds += 1)}` }))
jest.useFakeTimers()

let pool: Pool
let concepts: string[]
beforeAll(async () => {
  pool = await germanPool()
  concepts = pool.words.slice(0, 8).map(({ id }) => id.slice(3))
})

const send = (event: PracticeEvent) => (stores: Stores) => stores.practice.send(event)

const MOVES = {
  right: (stores: Stores) => answer(stores, pool, askedWord(stores, pool).term),
  // Long enough that the journal fills up, and a checkpoint comes in mid-session.
  wrong: (stores: Stores) => answer(stores, pool, 'qzx'.repeat(60)),
  typo: (stores: Stores) => answer(stores, pool, `${askedWord(stores, pool).term}q`),
  draft: (stores: Stores) => (
    stores.practice.type('Entw'),
    stores.practice.send({ type: 'pause' })
  ),
  takeBack: send({ type: 'takeBackMiss' }),
  hint: send({ type: 'hint', canHear: false }),
  claim: send({ type: 'claimKnowledge' }),
  reveal: send({ type: 'reveal' }),
  skip: send({ type: 'skip' }),
  known: send({ type: 'markKnown' }),
  undoKnown: send({ type: 'undoKnown' }),
  fewerReps: send({ type: 'changeReps', by: -1 }),
  moreReps: send({ type: 'changeReps', by: 1 }),
  reset: send({ type: 'reset' }),
  undoReset: send({ type: 'undoReset' }),
}
type Move = keyof typeof MOVES

const SCRIPTS = fc.sample(
  fc.array(
    fc.oneof(
      { weight: 2, arbitrary: fc.constantFrom<Move>('right', 'right', 'right', 'wrong') },
      fc.constantFrom(...(Object.keys(MOVES) as Move[])),
    ),
    { minLength: 40, maxLength: 50 },
  ),
  { seed: 20270106, numRuns: 25 },
)

/** Plays until the device dies, and gives the data as it stood after each move that was shown. */
async function play(scriptIndex: number, fault: typeof disk.fault) {
  jest.clearAllTimers()
  disk.reset()
  mockIds = 0
  const stores = await onboard(FIXED_CLOCK)
  await letWritesEnd()
  Object.assign(disk, { writes: 0, fault })
  const shown = [everythingIn(stores)]
  const start = () =>
    begin(stores, concepts, 1, ['writing'], { showsNewFirst: scriptIndex % 2 === 0 })
  for (const move of [start, ...SCRIPTS[scriptIndex]!.map((name) => MOVES[name])]) {
    if ((move !== start && !isOpen(stores.practice.latest().session)) || disk.isDead) break
    void move(stores).then(() => shown.push(everythingIn(stores)))
    await letWritesEnd()
    if (!disk.isDead) await stores.practice.send({ type: 'showNext' })
  }
  return { shown, stores }
}

function expectRecordsToAgree({ saved, practice }: Stores) {
  const { counted = {}, finishCounted = false, results = {} } = practice.latest().session ?? {}
  const log = saved.readEntry(ACTIVITY, '2027-01-06')
  expect(log?.wordsAnswered ?? 0).toBe(Object.keys(counted).length)
  expect(log?.sessionsFinished ?? 0).toBe(Number(finishCounted))
  expect(saved.readEntry(STREAK)?.current ?? 0).toBe(log?.activities ?? 0)
  const withoutRecord = Object.entries(results).filter(([id, result]) =>
    result === 'known'
      ? !saved.readEntry(MARKS.de, id)?.known
      : result !== 'skipped' && !saved.readEntry(MEMORIES.de, id),
  )
  expect(withoutRecord).toEqual([])
}

test('a kill at any write loses no shown verdict or its memory, and counts nothing twice', async () => {
  let cuts = 0
  let cutsInSecondLooks = 0
  for (const script of SCRIPTS.keys()) {
    const { shown: states } = await play(script, null)
    const { writes } = disk
    for (let atWrite = 0; atWrite < writes; atWrite += 1) {
      for (const kind of ['cut before', 'cut after'] as Fault[]) {
        const { length } = (await play(script, { atWrite, kind })).shown
        const stores = await restart()
        // The move under way may have been saved, though it was never shown.
        expect(states.slice(length - 1, length + 1)).toContain(everythingIn(stores))
        expect(problemOf(stores)).toBeNull()
        expectRecordsToAgree(stores)
        const { session } = stores.practice.latest()
        cuts += 1
        if (isOpen(session) && askedWordId(session) !== session.wordIds[session.index])
          cutsInSecondLooks += 1
      }
    }
  }
  expect(cuts).toBeGreaterThanOrEqual(2000)
  expect(cutsInSecondLooks).toBeGreaterThanOrEqual(100)
}, 600_000)

test('after a failed write practice goes on, and the next write saves everything', async () => {
  for (const script of [0, 1]) {
    const final = (await play(script, null)).shown.at(-1)
    const { writes } = disk
    for (let atWrite = 0; atWrite < writes; atWrite += 1) {
      for (const kind of ['fails', 'fails but lands'] as Fault[]) {
        const { stores } = await play(script, { atWrite, kind })
        if (problemOf(stores) === 'failed') await stores.saved.save([])
        expect(everythingIn(await restart())).toBe(final)
      }
    }
  }
}, 300_000)

test('a kill during an erasure leaves everything or nothing', async () => {
  const before = (await play(0, null)).shown.at(-1)
  const records = disk.records.size
  for (let cut = 0; cut <= records; cut += 1) {
    const { stores } = await play(0, null)
    disk.fault = { atWrite: disk.writes + cut, kind: 'cut before' }
    void stores.saved.replaceAll({})
    await letWritesEnd()
    const restarted = await restart()
    if (cut === 0) expect(everythingIn(restarted)).toBe(before)
    else expect([...disk.records.keys()]).toEqual([])
  }
})
