import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library'
import { put } from '@/services/storage/table'
import { ENTITLEMENT } from '@/services/storage/tables'
import { save } from '@/stores/savedStore'

export const wait = (ms = 100) => act(() => jest.advanceTimersByTimeAsync(ms))

/** Starts the whole app at a route, on whatever has been stored. */
export async function open(url: string) {
  await wait()
  renderRouter('./mobile/app', { initialUrl: url })
  await wait(200)
  await wait(200)
}

export async function tap(...testIds: string[]) {
  for (const testId of testIds) {
    fireEvent.press(await screen.findByTestId(testId))
    await wait()
  }
}

export async function type(testId: string, text: string) {
  fireEvent(screen.getByTestId(testId), 'keyPress')
  fireEvent.changeText(screen.getByTestId(testId), text)
  await wait()
}

export const grantPremium = () =>
  save([
    put(ENTITLEMENT, {
      premium: true,
      plan: 'yearly',
      expiresAt: null,
      verifiedAt: new Date().toISOString(),
    }),
  ])
