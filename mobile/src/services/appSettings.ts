import type { Provider } from '@vocab/api'
import Constants from 'expo-constants'
import { Platform } from 'react-native'

interface BuildSettings {
  apiUrl?: string
  developmentApiPort?: string
  billing?: string
  providers?: Partial<Record<Provider, { issuer: string; clientIds: Record<string, string> }>>
}

export const buildSettings = (): BuildSettings => Constants.expoConfig?.extra ?? {}

/** The configured server; in development, the machine that serves the app; else the page's own. */
export function apiUrl(): string | null {
  const { apiUrl: configured, developmentApiPort } = buildSettings()
  if (configured) return configured
  const page = Platform.OS === 'web' ? window.location : null
  const host = page?.hostname ?? Constants.expoConfig?.hostUri?.replace(/:\d+$/, '')
  if (__DEV__ && developmentApiPort && host) return `http://${host}:${developmentApiPort}`
  return page?.origin ?? null
}
