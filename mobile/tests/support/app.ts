import { act, renderRouter, screen } from 'expo-router/testing-library'
import type { ReactTestInstance } from 'react-test-renderer'
import { HOLD_MS } from '@/components/pressGuard'
import { put } from '@/services/storage/table'
import { ENTITLEMENT } from '@/stores/account/accountTables'
import type { Stores } from '@/stores/createStores'
import { fingerDown } from './phone/finger'
import type { NativeField } from './phone/NativeField'

export const wait = (ms = 100) => act(() => jest.advanceTimersByTimeAsync(ms))

/** Does something to the phone, and lets the app render and the next frame follow. */
export async function happen(event: () => unknown) {
  await act(async () => void event())
  await wait(1)
}

/** As long as a learner looks before pressing again. Each part lets one more render through. */
export async function look() {
  await wait(1)
  await wait(100)
  await wait(HOLD_MS)
}

/** Starts the whole app at a route, on whatever has been stored. */
export async function open(url: string) {
  await wait()
  renderRouter('./mobile/app', { initialUrl: url })
  await wait(1)
  await look()
  await look()
}

export const view = (testId: string) => screen.getByTestId(testId)

/** A tap with no pause after it. */
export async function tapQuickly(target: string | ReactTestInstance) {
  const lift = await fingerDown(typeof target === 'string' ? view(target) : target)
  await lift()
  await wait(1)
}

export async function tap(...targets: (string | ReactTestInstance)[]) {
  for (const target of targets) {
    await tapQuickly(target)
    await look()
  }
}

/** What the phone itself holds and shows for a text field. */
export const nativeField = (testId = 'answer-input'): NativeField => view(testId).parent!.instance

/** Types at the caret, key by key. */
export async function type(testId: string, text: string) {
  for (const key of text) await happen(() => nativeField(testId).pressKey(key))
}

export async function answer(text: string) {
  await type('answer-input', text)
  await happen(() => nativeField().pressEnter())
  await look()
}

export const grantPremium = ({ saved }: Stores) =>
  saved.save([
    put(ENTITLEMENT, {
      premium: true,
      plan: 'yearly',
      expiresAt: null,
      verifiedAt: new Date().toISOString(),
    }),
  ])
