import type { Pool } from '@vocab/words'
import { useDeferredValue, type ReactElement } from 'react'
import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { Page } from '@/components/Page'
import { useTranslator } from '@/i18n'
import { useStanding, useToday } from '@/stores/review'
import type { Profile } from '@/stores/tables'
import { usePool, useProfile, useStores } from '@/stores/useStores'
import { LastSessionCard } from './LastSessionCard'
import { PoolProgress } from './PoolProgress'
import { Shortcuts } from './Shortcuts'
import { StreakBar } from './StreakBar'
import { TodayCard } from './TodayCard'

/** Home paints before the words are loaded, and its counts follow. */
function Home({ profile, pool }: { profile: Profile; pool: Pool | null }): ReactElement {
  const { t } = useTranslator()
  const { words } = useStores()
  const { failed } = usePool()
  const standing = useStanding(pool)
  const today = useToday(standing)
  // Today's counts paint before the cards below them are drawn.
  const laterStanding = useDeferredValue(standing)
  return (
    <Page inTabs testID="home">
      <StreakBar today={today} />
      <TodayCard profile={profile} standing={standing} today={today} />
      {failed && !pool && (
        <Notice message={t('words.loadFailed')}>
          <Button
            small
            tone="plain"
            label={t('common.retry')}
            testID="retry"
            onPress={words.ensureLoaded}
          />
        </Notice>
      )}
      <Shortcuts />
      <LastSessionCard />
      {laterStanding && <PoolProgress standing={laterStanding} />}
    </Page>
  )
}

export function HomeScreen(): ReactElement | undefined {
  const profile = useProfile()
  const { pool } = usePool()
  return profile && <Home profile={profile} pool={pool} />
}
