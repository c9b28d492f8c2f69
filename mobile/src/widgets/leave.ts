import { router } from 'expo-router'

export const goHome = (): void => router.dismissTo('/')

/** A screen opened by a link has nothing behind it. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'))

export const openPaywall = (): void => router.push('/paywall')
