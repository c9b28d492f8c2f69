import { useEffect, type ComponentType, type ReactElement } from 'react'
import { Waiting } from '@/components/Placeholder'
import { useTranslator } from '@/i18n'
import { keepOfflineCopy } from '@/services/offlineCopy'
import type { Stores } from '@/stores/createStores'
import { PROFILE } from '@/stores/tables'
import { createChunk } from '@/widgets/chunk'
import { DeadEnd } from '@/widgets/DeadEnd'

type Later = typeof import('./laterScreens')

const laterChunk = createChunk(() => import('./laterScreens'))

/** Fetches the pair's words and the other screens, and looks after the account, without holding up Home. */
export async function catchUpInBackground(stores: Stores): Promise<void> {
  const [later] = await Promise.all([laterChunk.load(), stores.words.ensureLoaded()])
  const profile = stores.saved.readEntry(PROFILE)
  await Promise.all([
    keepOfflineCopy(
      profile ? { nativeLang: profile.nativeLang, targetLang: profile.targetLang } : null,
    ),
    later?.findVoice(stores),
    later?.completeSignOuts(stores),
    later?.recheckQuietly(stores),
  ])
}

export function laterScreen(name: Extract<keyof Later, `${string}Screen`>): ComponentType {
  return function LaterScreen(): ReactElement {
    const { t } = useTranslator()
    const { loaded, failed } = laterChunk.use()
    useEffect(() => void (loaded || laterChunk.load()), [loaded])
    const Screen = loaded?.[name]
    if (Screen) return <Screen />
    if (failed) return <DeadEnd title={t('failure.unreachable')} onRetry={laterChunk.load} />
    return <Waiting label={t('common.loading')} />
  }
}
