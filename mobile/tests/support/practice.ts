import type { LanguagePair, Mode } from '@vocab/core'
import type { Stores } from '@/stores/createStores'
import { chooseLanguages } from '@/stores/preferences'
import { beginSession } from '@/stores/sessions'
import type { SetupChoices } from '@/stores/tables'
import { open } from './app'
import { PAIR, startStores } from './learner'

interface Practice extends Partial<SetupChoices>, Partial<LanguagePair> {
  mode?: Mode
  /** Stores anything else before the app starts. */
  prepare?(stores: Stores): unknown
}

/** Opens the app in Practice. No word is shown first, unless the choices say so. */
export async function practise(concepts: string[], practice: Practice = {}) {
  const { nativeLang, targetLang, mode = 'writing', prepare, ...choices } = { ...PAIR, ...practice }
  const stores = await startStores()
  await chooseLanguages(stores, { nativeLang, targetLang })
  await beginSession(
    stores,
    concepts.map((concept) => ({ id: `${targetLang}:${concept}` })),
    { choices: { modes: [mode], reps: 3, showsNewFirst: false, ...choices } },
  )
  await prepare?.(stores)
  await open('/practice')
}
