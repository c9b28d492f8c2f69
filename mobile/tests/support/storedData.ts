import type { Stores } from '@/stores/createStores'
import { ALL_TABLES } from '@/stores/tables'
import { disk } from './faultyStorage'
import { startStores } from './learner'

export const FIXED_CLOCK = { now: () => new Date('2027-01-06T12:00:00Z') }

/** Long enough for every write that is under way, and the checkpoint after it. */
export const letWritesEnd = (ms = 100) => jest.advanceTimersByTimeAsync(ms)

export const tablesOf = ({ saved }: Stores) =>
  Object.fromEntries(ALL_TABLES.map((table) => [table.name, saved.readTable(table)]))

/** All data as one text, which is quick to compare. */
export const everythingIn = ({ saved }: Stores) =>
  JSON.stringify(ALL_TABLES.map((table) => Object.entries(saved.readTable(table)).sort()))

/** Kills the app with all that it meant to do, and starts it again. */
export function restart(clock = FIXED_CLOCK) {
  jest.clearAllTimers()
  Object.assign(disk, { isDead: false, fault: null })
  return startStores(clock)
}

export const problemOf = ({ saved }: Stores) => saved.state.getState().problem

export const asRecords = (fixture: object) =>
  new Map(Object.entries(fixture).map(([key, record]) => [key, JSON.stringify(record)]))
