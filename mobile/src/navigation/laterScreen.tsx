import { useEffect, type ComponentType, type ReactElement } from 'react'
import { create } from 'zustand'
import { Waiting } from '@/components/Placeholder'
import { useTranslator } from '@/i18n'
import { DeadEnd } from '@/widgets/DeadEnd'

type Later = typeof import('./laterScreens')

const useLater = create<{ later?: Later; failed?: boolean }>(() => ({}))

async function loadLater(): Promise<Later | undefined> {
  const later = await import('./laterScreens').catch(() => undefined)
  useLater.setState({ later, failed: !later })
  return later
}

/** Fetches the other screens and the pair's words, and confirms Premium, without holding up Home. */
export async function catchUpInBackground(): Promise<void> {
  const later = await loadLater()
  await Promise.all([later?.ensurePool(), later?.recheckQuietly()])
}

/** Not React.lazy, which suspends even for a prefetched chunk and then waits 300 ms to show it. */
export function laterScreen(name: Extract<keyof Later, `${string}Screen`>): ComponentType {
  return function LaterScreen(): ReactElement {
    const { t } = useTranslator()
    const { later, failed } = useLater()
    useEffect(() => void (later || loadLater()), [later])
    const Screen = later?.[name]
    if (Screen) return <Screen />
    if (failed) return <DeadEnd title={t('failure.unreachable')} onRetry={loadLater} />
    return <Waiting label={t('common.loading')} />
  }
}
