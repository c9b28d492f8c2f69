import type { Pool } from '@vocab/words'
import type { Stores } from '@/stores/createStores'
import { setFavorite, setKnown } from '@/stores/marks'
import { chooseLanguages } from '@/stores/preferences'
import { MARKS, MEMORIES, PROFILE } from '@/stores/tables'
import { disk } from './support/faultyStorage'
import { answer, askedWord, begin, germanPool, onboard, PAIR } from './support/learner'
import { letWritesEnd, problemOf, restart, tablesOf } from './support/storedData'

jest.useFakeTimers()

let pool: Pool
let stores: Stores
const session = () => stores.practice.latest().session!
const reopen = async () => void (stores = await restart())
const asideRecords = () =>
  [...disk.records].filter(([key]) => key.includes(':aside:')).map(([, raw]) => raw)

beforeEach(async () => {
  pool = await germanPool()
  jest.clearAllTimers()
  disk.reset()
  stores = await onboard()
  await begin(stores, ['dog', 'cat', 'house'])
  await letWritesEnd()
})

describe('the draft', () => {
  test('is saved after 300 ms, also during unbroken typing', async () => {
    for (const text of ['h', 'ha', 'hau', 'haus']) {
      stores.practice.type(text)
      await letWritesEnd(90)
    }
    await reopen()
    expect(session()).toMatchObject({ draft: 'haus', status: 'paused' })
  })
  test.each(['skip', 'reset'] as const)(
    'never lands on the word that follows a %s',
    async (type) => {
      stores.practice.type('hau')
      await stores.practice.send({ type })
      await letWritesEnd(1000)
      await reopen()
      expect(session().draft).toBe('')
    },
  )
  test('never lands in an erased store', async () => {
    stores.practice.type('hau')
    await stores.saved.replaceAll({})
    await letWritesEnd(1000)
    expect([...disk.records.keys()]).toEqual([])
  })
  test.each([201, 1e6])('of %i characters does not reach storage', async (length) => {
    await answer(stores, pool, 'x'.repeat(length))
    await letWritesEnd(1000)
    expect(stores.practice.latest().feedback).toMatchObject({ grade: { reason: 'too_long' } })
    expect([...disk.records.values()].join()).not.toContain('xxx')
  })
})

test('a verdict is not shown before it is saved', async () => {
  disk.fault = { atWrite: disk.writes, kind: 'cut before' }
  void answer(stores, pool, 'qqqq')
  await letWritesEnd()
  expect(stores.practice.state.getState().session?.results).toEqual({})
})

test('an answer in a session of the whole pool is one small write, with its memory', async () => {
  await begin(
    stores,
    pool.words.map(({ id }) => id.slice(3)),
    1,
  )
  await letWritesEnd()
  const before = disk.writes
  const { id, term } = askedWord(stores, pool)
  await answer(stores, pool, term)
  await letWritesEnd()
  const journal = disk.records.get('vocab:journal')!
  expect([disk.writes - before, journal.length < 1000]).toEqual([1, true])
  expect(JSON.parse(journal).changes['history.de'][id]).toMatchObject({ reviews: 1 })
})

test('two sets of stores share nothing', async () => {
  const other = await restart()
  await other.practice.send({ type: 'discard' })
  expect(session().wordIds).toHaveLength(3)
})

describe('a record that cannot be read', () => {
  const DAMAGE = [
    '{"version":1,"entr',
    'null',
    '{"version":1,"entries":{"value":7}}',
    '{"version":0,"entries":{}}',
  ]

  async function makeHistory() {
    await answer(stores, pool, 'qqqq')
    await setKnown(stores, ['de:water'], true)
    await stores.practice.send({ type: 'pause' })
    await letWritesEnd()
  }

  test.each(DAMAGE)('such as %s costs only itself, and is set aside', async (damage) => {
    await makeHistory()
    const whole = tablesOf(stores)
    const records = [...disk.records]
    for (const [key] of records) {
      disk.records = new Map([...records, [key, damage]])
      await reopen()
      await letWritesEnd()
      const name = key.replace('vocab:', '')
      expect(tablesOf(stores)).toEqual(name === 'journal' ? whole : { ...whole, [name]: {} })
      expect([problemOf(stores), asideRecords()]).toEqual(['damaged', [damage]])
      await reopen()
      expect(problemOf(stores)).toBeNull()
    }
  })
  test.each([{ stability: 'x' }, { difficulty: 0 }, { dueOn: '2999-01-01' }])(
    'such as a memory with %j costs only that word',
    async (damage) => {
      await makeHistory()
      const [good] = Object.values(stores.saved.readTable(MEMORIES.de))
      const entries = { good, bad: { ...good, ...damage } }
      disk.records.set('vocab:history.de', JSON.stringify({ version: 2, entries }))
      await reopen()
      expect(stores.saved.readTable(MEMORIES.de)).toEqual({ good })
    },
  )
  test.each(['vocab:journal', 'vocab:notes'])(
    'on a full device (%s) leaves the rest loaded, and is set aside later',
    async (key) => {
      await makeHistory()
      const { notes, ...intact } = tablesOf(stores)
      const cutShort = disk.records.get(key)!.slice(0, 30)
      disk.records.set(key, cutShort)
      disk.isFull = true
      await reopen()
      await chooseLanguages(stores, PAIR)
      await letWritesEnd()
      expect([tablesOf(stores), Object.keys(notes!).length]).toMatchObject([intact, 1])
      disk.isFull = false
      await stores.saved.save([])
      await letWritesEnd()
      await reopen()
      expect([tablesOf(stores), asideRecords()]).toMatchObject([intact, [cutShort]])
    },
  )
  test('is never overwritten while the read itself fails', async () => {
    await setKnown(stores, ['de:old'], true)
    await letWritesEnd()
    disk.unreadableKey = 'vocab:marks.de'
    await reopen()
    await setKnown(stores, ['de:new'], true)
    await letWritesEnd()
    disk.unreadableKey = ''
    await reopen()
    expect(Object.keys(stores.saved.readTable(MARKS.de))).toEqual(['de:old', 'de:new'])
  })
  test('does not let a fresh start replace a profile that was only out of reach', async () => {
    const profile = stores.saved.readEntry(PROFILE)
    disk.unreadableKey = 'vocab:journal'
    await reopen()
    await chooseLanguages(stores, { nativeLang: 'tr', targetLang: 'ja' })
    expect(problemOf(stores)).toBe('unreadable')
    disk.unreadableKey = ''
    await stores.saved.save([])
    expect([stores.saved.readEntry(PROFILE), problemOf(stores)]).toEqual([profile, null])
    expect(session().wordIds).toHaveLength(3)
  })
})

test.each([
  ['vocab:marks.de', { version: 9, entries: { a: 'unknown' } }],
  ['vocab:journal', { version: 9 }],
  [
    'vocab:journal',
    { version: 2, revision: 'w:1', changes: { cursor: {} }, versions: { cursor: 9 } },
  ],
  [
    'vocab:journal',
    { version: 2, revision: 'w:1', changes: { later: {} }, versions: { later: 1 } },
  ],
])('with %s from a newer version, nothing is written', async (key, record) => {
  disk.records.set(key, JSON.stringify(record))
  const before = new Map(disk.records)
  await reopen()
  await chooseLanguages(stores, PAIR)
  await letWritesEnd()
  expect([problemOf(stores), disk.records]).toEqual(['newer', before])
})

test('a full device can still be erased', async () => {
  disk.isFull = true
  await stores.saved.replaceAll({})
  expect([disk.records.size, stores.saved.readEntry(PROFILE)]).toEqual([0, undefined])
})

test('a word that the pool no longer has leaves the session, and keeps its mark', async () => {
  await begin(stores, ['dog', 'no-such-word'])
  await setFavorite(stores, { id: 'de:no-such-word', lang: 'de' }, true)
  await reopen()
  await stores.words.ensureLoaded()
  expect(session().wordIds).toEqual(['de:dog'])
  expect(stores.saved.readEntry(MARKS.de, 'de:no-such-word')?.favorite).toBe(true)
})
