import type { Word } from '@vocab/core'
import { randomId } from '@/services/randomId'
import { put } from '@/services/storage/table'
import type { Stores } from './createStores'
import { readSetupChoices } from './preferences'
import { PROFILE, SETUP, type SetupChoices } from './tables'

interface SessionOptions {
  /** What differs from Setup's last choices. */
  choices?: Partial<SetupChoices>
  remembersChoices?: boolean
}

export async function beginSession(
  stores: Stores,
  words: readonly Pick<Word, 'id'>[],
  options: SessionOptions = {},
): Promise<void> {
  const profile = stores.saved.readEntry(PROFILE)
  if (!profile || words.length === 0) return
  const choices = { ...readSetupChoices(stores), includeKnown: false, ...options.choices }
  const request = {
    id: randomId(),
    nativeLang: profile.nativeLang,
    targetLang: profile.targetLang,
    wordIds: words.map(({ id }) => id),
    modes: choices.modes,
    reps: choices.reps ?? profile.defaultReps,
    showsNewFirst: choices.showsNewFirst,
    includesKnown: choices.includeKnown,
    dictation: choices.dictation,
  }
  await stores.practice.send(
    { type: 'start', request },
    options.remembersChoices ? [put(SETUP, choices)] : [],
  )
}
