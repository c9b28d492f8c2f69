import type { Pool } from '@vocab/words'
import { useEffect, type ComponentType, type ReactElement } from 'react'
import { Waiting } from '@/components/Placeholder'
import { useTranslator } from '@/i18n'
import type { Profile } from '@/stores/tables'
import { usePool, useProfile, useStores } from '@/stores/useStores'
import { DeadEnd } from './DeadEnd'

export interface PoolProps {
  pool: Pool
  profile: Profile
}

/** Holds a screen back until the words of the learner's pair are loaded. */
export function withPool(Screen: ComponentType<PoolProps>): ComponentType {
  return function PoolGate(): ReactElement {
    const { t } = useTranslator()
    const { words } = useStores()
    const profile = useProfile()
    const { pool, failed } = usePool()
    useEffect(() => void (pool || words.ensureLoaded()), [words, pool, profile])
    if (pool && profile) return <Screen pool={pool} profile={profile} />
    if (failed)
      return (
        <DeadEnd
          title={t('words.loadFailed')}
          message={t('words.loadFailedHint')}
          onRetry={words.ensureLoaded}
        />
      )
    return <Waiting label={t('common.loading')} />
  }
}
