import AsyncStorage from '@react-native-async-storage/async-storage'
import { createStores, type Stores } from '@/stores/createStores'
import { openDeviceStorage } from '@/services/storage/deviceStorage'
import { retiredTokensVault, tokenVault } from '@/services/tokenVault'
import { chooseLanguages } from '@/stores/preferences'

export const pass = (ms = 200) => jest.advanceTimersByTimeAsync(ms)

/** The app after a launch, with nothing in memory but what it reads from the device. */
export async function relaunch(): Promise<Stores> {
  await pass()
  // Clearing the timers also winds the clock back.
  const now = Date.now()
  jest.clearAllTimers()
  jest.setSystemTime(now)
  const stores = createStores(openDeviceStorage(), { now: () => new Date() })
  await stores.saved.load()
  return stores
}

export async function installAndOnboard(): Promise<Stores> {
  await pass()
  await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys())
  await Promise.all([tokenVault.remove(), retiredTokensVault.remove()])
  const stores = await relaunch()
  await chooseLanguages(stores, { nativeLang: 'en', targetLang: 'de' })
  return stores
}
