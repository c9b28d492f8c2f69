import { DEFAULT_REPS, type LangCode, type LanguagePair } from '@vocab/core'
import { now } from '@/services/clock'
import { randomId } from '@/services/randomId'
import { put, type Changes } from '@/services/storage/table'
import {
  PROFILE,
  SETUP,
  STRICT_SPELLING,
  type Profile,
  type SetupChoices,
} from '@/services/storage/tables'
import { readEntry, save, useEntry } from './savedStore'
import { discardSessionUnlessFor } from './sessionActions'

export type { Profile, SetupChoices }

const FIRST_SETUP: SetupChoices = {
  levels: [],
  categoryIds: [],
  count: 20,
  modes: ['writing'],
  reps: null,
  includeKnown: false,
}

export const readProfile = (): Profile | undefined => readEntry(PROFILE)
export const useProfile = (): Profile | undefined => useEntry(PROFILE)

export function profileChange(change: Partial<Profile>): Changes {
  const profile = readProfile()
  return profile ? put(PROFILE, { ...profile, ...change }) : {}
}

/** Creates the profile or changes its pair. Marks stay, but a session of another pair cannot. */
export function chooseLanguages({ nativeLang, targetLang }: LanguagePair): Promise<void> {
  const profile = {
    id: randomId(),
    userId: null,
    defaultReps: DEFAULT_REPS,
    createdAt: now().toISOString(),
    ...readProfile(),
    nativeLang,
    targetLang,
  }
  return discardSessionUnlessFor(profile, [put(PROFILE, profile)])
}

export const readSetupChoices = (): SetupChoices => readEntry(SETUP) ?? FIRST_SETUP

export const saveSetupChoices = (choices: SetupChoices): Promise<void> =>
  save([put(SETUP, choices)])

export const setDefaultReps = (defaultReps: number): Promise<void> =>
  save([profileChange({ defaultReps }), put(SETUP, { ...readSetupChoices(), reps: null })])

export const isStrict = (lang: LangCode): boolean => readEntry(STRICT_SPELLING, lang) ?? false

export const useStrict = (lang: LangCode): boolean => useEntry(STRICT_SPELLING, lang) ?? false

export const setStrict = (lang: LangCode, strict: boolean): Promise<void> =>
  save([put(STRICT_SPELLING, strict, lang)])
