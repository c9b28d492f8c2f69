import type { Pool } from '@vocab/words'
import fc from 'fast-check'
import { ALL_TABLES, ACTIVITY, MARKS, STREAK } from '@/services/storage/tables'
import * as practice from '@/stores/practiceActions'
import {
  eraseStorage,
  openStorage,
  readEntry,
  readTable,
  retrySaving,
  useSaved,
} from '@/stores/savedStore'
import { flushDraft, latestView } from '@/stores/sessionStore'
import { submitAnswer, typeAnswer } from '@/stores/writingActions'
import { disk, type Fault } from './support/faultyStorage'
import { begin, currentWord, germanPool, onboard } from './support/learner'

jest.mock('@/services/randomId', () => ({ randomId: () => 'fixed' }))
jest.mock('@/services/clock', () => ({ now: () => new Date('2027-01-06T12:00:00Z') }))
jest.useFakeTimers()

let pool: Pool
let concepts: string[]
beforeAll(async () => {
  pool = await germanPool()
  concepts = pool.words.slice(0, 12).map(({ id }) => id.slice(3))
})

const MOVES = {
  right: () => submitAnswer(currentWord(pool).term, pool),
  // Long enough that the journal fills up and is folded in mid-session.
  wrong: () => submitAnswer('qzx'.repeat(60), pool),
  draft: async () => (typeAnswer('Entw'), flushDraft(), practice.pause()),
  reveal: practice.reveal,
  skip: practice.skip,
  known: practice.markKnown,
  undoKnown: practice.undoMarkKnown,
  fewerReps: () => practice.changeReps(-1),
  moreReps: () => practice.changeReps(1),
  reset: practice.reset,
  undoReset: practice.undoReset,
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
  { seed: 20270106, numRuns: 18 },
)

const everything = () =>
  JSON.stringify(ALL_TABLES.map((table) => Object.entries(readTable(table)).sort()))
const settle = () => jest.advanceTimersByTimeAsync(100)
const isOver = () => latestView().session?.status === 'completed'

/** Plays until the device dies, and gives the data as it stood after each move that was shown. */
async function play(script: Move[], fault: typeof disk.fault) {
  disk.reset()
  await onboard()
  await settle()
  Object.assign(disk, { writes: 0, fault })
  const shown = [everything()]
  for (const move of [() => begin(concepts, 1), ...script.map((name) => MOVES[name])]) {
    if (isOver() || disk.isDead) break
    void move().then(() => shown.push(everything()))
    await settle()
    if (!disk.isDead) await practice.showNextWord()
  }
  return shown
}

async function restart() {
  jest.clearAllTimers()
  Object.assign(disk, { isDead: false, fault: null })
  await openStorage()
  expect(useSaved.getState().problem).toBeNull()
}

function expectRecordsToAgree() {
  const { counted = {}, finishCounted = false, results = {} } = latestView().session ?? {}
  const log = readEntry(ACTIVITY, '2027-01-06')
  expect(log?.wordsAnswered ?? 0).toBe(Object.keys(counted).length)
  expect(log?.sessionsFinished ?? 0).toBe(Number(finishCounted))
  expect(readEntry(STREAK)?.current ?? 0).toBe(log?.activities ?? 0)
  for (const [id, result] of Object.entries(results)) {
    if (result === 'known') expect(readEntry(MARKS.de, id)?.known).toBe(true)
  }
}

test('a kill at any write loses no shown verdict and counts nothing twice', async () => {
  let cuts = 0
  for (const script of SCRIPTS) {
    const states = await play(script, null)
    const { writes } = disk
    for (let atWrite = 0; atWrite < writes; atWrite += 1) {
      for (const kind of ['cut before', 'cut after'] as Fault[]) {
        const { length } = await play(script, { atWrite, kind })
        await restart()
        // The move under way may have been saved, though it was never shown.
        expect(states.slice(length - 1, length + 1)).toContain(everything())
        expectRecordsToAgree()
        cuts += 1
      }
    }
  }
  expect(cuts).toBeGreaterThanOrEqual(2000)
}, 300_000)

test('after a failed write practice goes on, and the next write saves everything', async () => {
  for (const script of SCRIPTS.slice(0, 3)) {
    const final = (await play(script, null)).at(-1)
    const { writes } = disk
    for (let atWrite = 0; atWrite < writes; atWrite += 1) {
      for (const kind of ['fails', 'fails but lands'] as Fault[]) {
        await play(script, { atWrite, kind })
        if (useSaved.getState().problem === 'failed') await retrySaving()
        await restart()
        expect(everything()).toBe(final)
      }
    }
  }
}, 300_000)

test('a kill during an erasure leaves everything or nothing', async () => {
  const before = (await play(SCRIPTS[0]!, null)).at(-1)
  const records = disk.records.size
  for (let cut = 0; cut <= records; cut += 1) {
    await play(SCRIPTS[0]!, null)
    disk.fault = { atWrite: disk.writes + cut, kind: 'cut before' }
    void eraseStorage()
    await settle()
    await restart()
    if (cut === 0) expect(everything()).toBe(before)
    else expect([...disk.records.keys()]).toEqual([])
  }
})
