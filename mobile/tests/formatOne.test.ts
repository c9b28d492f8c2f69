import { remember } from '@vocab/core/review'
import { moveFromLocalStorage } from '@/services/storage/moveFromLocalStorage'
import formatOne from './format-1.json'
import { disk, type Fault } from './support/faultyStorage'
import { answer, germanPool } from './support/learner'
import {
  asRecords,
  everythingIn,
  letWritesEnd,
  problemOf,
  restart,
  tablesOf,
} from './support/storedData'

// The fixture is what commit 47f1ac0 left in a browser, killed in mid-word soon after a Reset.
jest.useFakeTimers()

const JUST_AFTER = { now: () => new Date('2027-01-06T14:21:30Z') }
type Entries = Record<string, unknown>

/** The data as version 1.0 reads it: each table under the journal's changes. */
const written = Object.fromEntries(
  Object.entries(formatOne).flatMap(([key, record]) => {
    const name = key.replace('vocab:', '')
    const changes = (formatOne['vocab:journal'].changes as Record<string, Entries>)[name]
    const entries = Object.entries({ ...(record as { entries?: Entries }).entries, ...changes })
    return name === 'journal'
      ? []
      : [[name, Object.fromEntries(entries.filter(([, value]) => value !== null))]]
  }),
)

beforeEach(() => {
  disk.reset()
  disk.records = asRecords(formatOne)
})

test('every value opens, in the tables, the journal and the snapshot', async () => {
  const stores = await restart(JUST_AFTER)
  const { 'history.de': history, ...unchanged } = written
  const tables = tablesOf(stores)
  expect([problemOf(stores), tables]).toMatchObject([null, unchanged])
  for (const name of Object.keys(unchanged))
    expect(Object.keys(tables[name]!)).toEqual(
      expect.arrayContaining(Object.keys(unchanged[name]!)),
    )

  const memoryOf = (id: string, outcome: 'recalled' | 'missed') => [
    id,
    remember(undefined, outcome, '2027-01-06', id),
  ]
  expect(history).toMatchObject({ 'de:hello': { result: 'skipped' } })
  expect(tables['history.de']).toEqual(
    Object.fromEntries([
      ...['de:goodbye', 'de:thank-you', 'de:yes'].map((id) => memoryOf(id, 'recalled')),
      ...['de:no', 'de:good-night'].map((id) => memoryOf(id, 'missed')),
    ]),
  )
})

test('the paused session goes on at its word, repetition and draft, and its Reset can be undone', async () => {
  const stores = await restart(JUST_AFTER)
  const session = () => stores.practice.latest().session
  expect(session()).toMatchObject({ index: 1, repDone: 1, draft: 'hau', help: { typed: 'hallox' } })
  expect(
    session()
      ?.wordIds.map((id) => id.slice(3))
      .join(' '),
  ).toBe('good-night hello sorry no good-morning one thank-you')
  await answer(stores, await germanPool(), 'hallo')
  expect(session()).toMatchObject({ index: 2, results: { 'de:hello': 'wrong' } })
  await stores.practice.send({ type: 'undoReset' })
  expect(session()).toMatchObject({ index: 1, results: { 'de:thank-you': 'correct' } })
})

test('a kill at any write of the migration loses nothing', async () => {
  const whole = everythingIn(await restart())
  await letWritesEnd()
  const { writes } = disk
  expect([writes > 5, JSON.parse(disk.records.get('vocab:history.de')!).version]).toEqual([true, 2])
  for (let atWrite = 0; atWrite < writes; atWrite += 1) {
    for (const kind of ['cut before', 'cut after'] as Fault[]) {
      disk.reset()
      disk.records = asRecords(formatOne)
      await restart()
      disk.fault = { atWrite, kind }
      await letWritesEnd()
      expect(everythingIn(await restart())).toBe(whole)
    }
  }
})

describe('the move from localStorage', () => {
  /** Gives what the two stores hold after a move that is cut at this write, and a second start. */
  async function moveCutAt(cutAt: number, destination = new Map<string, string>()) {
    let writes = 0
    const write = (change: () => unknown) => {
      if (writes++ === cutAt) throw new Error('Killed')
      change()
    }
    const items = { ...Object.fromEntries(asRecords(formatOne)), 'vocab-token': 'kept' } as Record<
      string,
      string
    >
    const source = Object.setPrototypeOf(items, {
      getItem: (key: string) => items[key],
      removeItem: (key: string) => write(() => Reflect.deleteProperty(items, key)),
    })
    const move = () =>
      moveFromLocalStorage(source, {
        keys: async () => [...destination.keys()],
        writeAll: async (records) =>
          write(() => records.forEach((record) => destination.set(...record))),
      })
    await move().catch(move)
    return { left: Object.keys(items), destination }
  }

  test('ends whole, wherever it is cut', async () => {
    for (let cutAt = 0; cutAt <= disk.records.size + 1; cutAt += 1) {
      const { left, destination } = await moveCutAt(cutAt)
      expect(Object.fromEntries(destination)).toMatchObject(Object.fromEntries(disk.records))
      expect(left).toEqual(['vocab-token'])
    }
  })
  test('never comes again over newer or erased data', async () => {
    const { destination } = await moveCutAt(-1)
    for (const key of destination.keys()) if (key.startsWith('vocab:')) destination.delete(key)
    expect((await moveCutAt(-1, destination)).destination.size).toBe(1)
  })
})
