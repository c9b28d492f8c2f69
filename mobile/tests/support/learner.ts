import { askedWordId, type Mode, type PracticeEvent } from '@vocab/core'
import { loadPool, type Pool } from '@vocab/words'
import { systemClock, type Clock } from '@/services/clock'
import { openDeviceStorage } from '@/services/storage/deviceStorage'
import { createStores, type Stores } from '@/stores/createStores'
import { graderFor } from '@/stores/grading'
import { chooseLanguages } from '@/stores/preferences'
import { beginSession } from '@/stores/sessions'
import type { SetupChoices } from '@/stores/tables'

export const PAIR = { nativeLang: 'en', targetLang: 'de' } as const

let loading: Promise<Pool> | undefined
export const germanPool = () => (loading ??= loadPool(PAIR))

/** The app's stores as a new start makes them, on whatever the device holds. */
export async function startStores(clock: Clock = systemClock) {
  const stores = createStores(openDeviceStorage(), clock)
  await stores.saved.load()
  return stores
}

export async function onboard(clock?: Clock) {
  const stores = await startStores(clock)
  await chooseLanguages(stores, PAIR)
  return stores
}

/** A session in which no word is shown first, unless the choices say so. */
export const begin = (
  stores: Stores,
  concepts: string[],
  reps = 2,
  modes: Mode[] = ['writing'],
  choices: Partial<SetupChoices> = {},
) =>
  beginSession(
    stores,
    concepts.map((concept) => ({ id: `de:${concept}` })),
    { choices: { modes, reps, showsNewFirst: false, ...choices } },
  )

export const askedWord = ({ practice }: Stores, pool: Pool) =>
  pool.byId.get(askedWordId(practice.latest().session!)!)!

export function answer(stores: Stores, pool: Pool, text: string) {
  stores.practice.type(text)
  const event: PracticeEvent = { type: 'submit', grade: graderFor(stores, pool), canHear: false }
  return stores.practice.send(event)
}
