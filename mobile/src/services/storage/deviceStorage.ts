import AsyncStorage from '@react-native-async-storage/async-storage'
import type { OpenStorage } from './keyValueStorage'

export const openDeviceStorage: OpenStorage = () => ({
  keys: async () => [...(await AsyncStorage.getAllKeys())],
  read: (key) => AsyncStorage.getItem(key),
  write: (key, value) => AsyncStorage.setItem(key, value),
  async writeIf(key, value, passes) {
    if (!passes(await AsyncStorage.getItem(key))) return false
    await AsyncStorage.setItem(key, value)
    return true
  },
  remove: (keys) => AsyncStorage.multiRemove(keys),
})
