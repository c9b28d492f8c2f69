import { currentWordId, type Mode } from '@vocab/core'
import { loadPool, type Pool } from '@vocab/words'
import { chooseLanguages } from '@/stores/profileStore'
import { openStorage } from '@/stores/savedStore'
import { beginSession } from '@/stores/sessionActions'
import { latestView } from '@/stores/sessionStore'

export const PAIR = { nativeLang: 'en', targetLang: 'de' } as const

let loading: Promise<Pool> | undefined
export const germanPool = () => (loading ??= loadPool(PAIR))

export async function onboard() {
  await openStorage()
  await chooseLanguages(PAIR)
}

export const begin = (concepts: string[], reps = 2, modes: Mode[] = ['writing']) =>
  beginSession(PAIR, { wordIds: concepts.map((concept) => `de:${concept}`), modes, reps })

export const currentWord = (pool: Pool) => pool.byId.get(currentWordId(latestView().session!)!)!
