import { DEFAULT_REPS, isSamePair, type LanguagePair } from '@vocab/core'
import { randomId } from '@/services/randomId'
import { put, type Changes, type Table } from '@/services/storage/table'
import type { Stores } from './createStores'
import { PROFILE, SETUP, type Profile, type SetupChoices } from './tables'
import { useEntry, useStores } from './useStores'

const FIRST_SETUP: SetupChoices = {
  levels: [],
  categoryIds: [],
  count: 20,
  modes: ['writing'],
  reps: null,
  includeKnown: false,
  showsNewFirst: true,
  dictation: false,
}

export function profileChange({ saved }: Stores, change: Partial<Profile>): Changes {
  const profile = saved.readEntry(PROFILE)
  return profile ? put(PROFILE, { ...profile, ...change }) : {}
}

/** Creates the profile or changes its pair. Marks stay, but a session of another pair cannot. */
export function chooseLanguages(stores: Stores, pair: LanguagePair): Promise<void> {
  const { saved, practice, clock } = stores
  const change = put(PROFILE, {
    id: randomId(),
    userId: null,
    defaultReps: DEFAULT_REPS,
    createdAt: clock.now().toISOString(),
    ...saved.readEntry(PROFILE),
    nativeLang: pair.nativeLang,
    targetLang: pair.targetLang,
  })
  const { session } = practice.latest()
  return session && !isSamePair(session, pair)
    ? practice.send({ type: 'discard' }, [change])
    : saved.save([change])
}

export const readSetupChoices = ({ saved }: Stores): SetupChoices =>
  saved.readEntry(SETUP) ?? FIRST_SETUP

export const setDefaultReps = (stores: Stores, defaultReps: number): Promise<void> =>
  stores.saved.save([
    profileChange(stores, { defaultReps }),
    put(SETUP, { ...readSetupChoices(stores), reps: null }),
  ])

/** A stored choice and the way to change it. */
export function usePreference<T>(
  table: Table<T>,
  initial: NoInfer<T>,
  key?: string,
): [T, (value: T) => Promise<void>] {
  const { saved } = useStores()
  return [useEntry(table, key) ?? initial, (value) => saved.save([put(table, value, key)])]
}
