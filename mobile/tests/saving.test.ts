import type { Pool } from '@vocab/words'
import { ALL_TABLES, MARKS, PROFILE } from '@/services/storage/tables'
import { setMark } from '@/stores/marksStore'
import { ensurePool } from '@/stores/poolStore'
import { pause, reset, showNextWord, skip } from '@/stores/practiceActions'
import { eraseStorage, openStorage, readEntry, readTable, useSaved } from '@/stores/savedStore'
import { latestView, useSession } from '@/stores/sessionStore'
import { submitAnswer, typeAnswer } from '@/stores/writingActions'
import formatOne from './format-1.json'
import { disk } from './support/faultyStorage'
import { begin, currentWord, germanPool, onboard } from './support/learner'

jest.useFakeTimers()

let pool: Pool
const wait = (ms = 100) => jest.advanceTimersByTimeAsync(ms)
const session = () => latestView().session!
const tables = () =>
  Object.fromEntries(ALL_TABLES.map((table) => [table.name, { ...readTable(table) }]))

async function restart() {
  jest.clearAllTimers()
  await openStorage()
}

beforeEach(async () => {
  pool = await germanPool()
  disk.reset()
  await onboard()
  await begin(['dog', 'cat', 'house'])
  await wait()
})

describe('the draft', () => {
  test('is saved after 300 ms, also during unbroken typing', async () => {
    for (const text of ['h', 'ha', 'hau', 'haus']) {
      typeAnswer(text)
      await wait(90)
    }
    await restart()
    expect(session()).toMatchObject({ draft: 'haus', status: 'paused' })
  })
  test.each([skip, reset])('never lands on the word that follows %p', async (action) => {
    typeAnswer('hau')
    await action()
    await wait(1000)
    await restart()
    expect(session().draft).toBe('')
  })
  test('never lands in an erased store', async () => {
    typeAnswer('hau')
    await eraseStorage()
    await wait(1000)
    expect([...disk.records.keys()]).toEqual([])
  })
  test.each([201, 1e6])('of %i characters does not reach storage', async (length) => {
    typeAnswer('x'.repeat(length))
    await submitAnswer('x'.repeat(length), pool)
    await wait(1000)
    expect(latestView().remark).toMatchObject({ grade: { reason: 'too_long' } })
    expect([...disk.records.values()].join()).not.toContain('xxx')
  })
})

test('a verdict is not shown before it is saved', async () => {
  disk.fault = { atWrite: disk.writes, kind: 'cut before' }
  void submitAnswer('falsch', pool)
  await wait()
  expect(useSession.getState().session?.results).toEqual({})
})

test('an answer in a session of the whole pool is a small write', async () => {
  await begin(
    pool.words.map(({ id }) => id.slice(3)),
    1,
  )
  await wait()
  const before = disk.writes
  await submitAnswer(currentWord(pool).term, pool)
  await wait()
  expect(disk.writes - before).toBe(1)
  expect(disk.records.get('vocab:journal')!.length).toBeLessThan(1000)
})

describe('a typist who runs on past a finished word', () => {
  async function finishWord() {
    const { term } = currentWord(pool)
    void submitAnswer(term, pool)
    await submitAnswer(term, pool)
    return term
  }
  test('is credited for the next word', async () => {
    await finishWord()
    await submitAnswer(currentWord(pool).term, pool)
    expect(session()).toMatchObject({ index: 1, repDone: 1 })
  })
  test('is not faulted for one repetition too many, even if the next word appears meanwhile', async () => {
    const term = await finishWord()
    typeAnswer(term.charAt(0))
    await showNextWord()
    await submitAnswer(term, pool)
    expect(Object.values(session().results)).toEqual(['correct'])
  })
  test('keeps other text, unjudged', async () => {
    await finishWord()
    await submitAnswer('qqq', pool)
    await pause()
    expect(session()).toMatchObject({ draft: 'qqq', help: null })
  })
})

describe('a record that cannot be read', () => {
  const DAMAGE = [
    '{"version":1,"entr',
    'null',
    '{"version":1,"entries":{"value":7}}',
    '{"version":2,"entries":{}}',
  ]

  test.each(DAMAGE)('such as %s costs only itself, and is set aside', async (damage) => {
    await submitAnswer('falsch', pool)
    await setMark(currentWord(pool), { known: true })
    await wait()
    const whole = tables()
    const records = [...disk.records]
    for (const [key] of records) {
      disk.records = new Map([...records, [key, damage]])
      await restart()
      await wait()
      const name = key.replace('vocab:', '')
      expect(tables()).toEqual(name === 'journal' ? whole : { ...whole, [name]: {} })
      expect(useSaved.getState().problem).toBe('damaged')
      expect(
        [...disk.records].filter(([k]) => k.includes(':aside:')).map(([, raw]) => raw),
      ).toEqual([damage])
      await restart()
      expect(useSaved.getState().problem).toBeNull()
    }
  })
  test('loses only its bad entries', async () => {
    const good = { known: true, favorite: false, updatedAt: '2027-01-01' }
    disk.records.set(
      'vocab:marks.de',
      JSON.stringify({ version: 1, entries: { good, bad: { known: 1 } } }),
    )
    await restart()
    expect(readTable(MARKS.de)).toEqual({ good })
  })
  test('is never overwritten while the read itself fails', async () => {
    await setMark({ id: 'de:old', lang: 'de' }, { known: true })
    await wait()
    disk.unreadableKey = 'vocab:marks.de'
    await restart()
    await setMark({ id: 'de:new', lang: 'de' }, { known: true })
    await wait()
    disk.unreadableKey = ''
    await restart()
    expect(Object.keys(readTable(MARKS.de))).toEqual(['de:old', 'de:new'])
  })
  test('does not let a fresh start replace a profile that was only out of reach', async () => {
    const profile = readEntry(PROFILE)
    disk.unreadableKey = 'vocab:journal'
    await restart()
    disk.unreadableKey = ''
    await begin(['water'])
    expect(readEntry(PROFILE)).toEqual(profile)
    expect(session().wordIds).toHaveLength(3)
  })
})

test('a word that the pool no longer has leaves the session, and keeps its mark', async () => {
  await begin(['dog', 'no-such-word'])
  await setMark({ id: 'de:no-such-word', lang: 'de' }, { favorite: true })
  await restart()
  await ensurePool()
  expect(session().wordIds).toEqual(['de:dog'])
  expect(readEntry(MARKS.de, 'de:no-such-word')?.favorite).toBe(true)
})

test('data in format 1 opens whole', async () => {
  disk.records = new Map(
    Object.entries(formatOne).map(([key, record]) => [key, JSON.stringify(record)]),
  )
  await restart()
  expect(useSaved.getState().problem).toBeNull()
  expect(session()).toMatchObject({
    wordIds: ['de:dog', 'de:house', 'de:cat'],
    index: 1,
    repDone: 1,
    draft: 'hau',
  })
  const stored = Object.keys(formatOne).filter((key) => key !== 'vocab:journal')
  const opened = Object.entries(tables()).filter(([, entries]) => Object.keys(entries).length > 0)
  expect(opened.map(([name]) => `vocab:${name}`).sort()).toEqual(stored.sort())
})
