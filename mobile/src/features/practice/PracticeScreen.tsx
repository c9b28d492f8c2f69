import { currentWordId, isUnlocked } from '@vocab/core'
import { Redirect } from 'expo-router'
import { useEffect, type ReactElement } from 'react'
import { pause } from '@/stores/practiceActions'
import { usePremium } from '@/stores/premiumStore'
import { useSession } from '@/stores/sessionStore'
import { withPool, type PoolProps } from '@/widgets/withPool'
import { LockedSession } from './LockedSession'
import { PracticeLayout } from './PracticeLayout'

function Practice({ pool }: PoolProps): ReactElement {
  const { session, finished, remark } = useSession()
  const premium = usePremium()
  useEffect(() => () => void pause(), [])
  if (!session) return <Redirect href="/" />

  const wordId = finished?.wordId ?? currentWordId(session)
  if (wordId === undefined) return <Redirect href="/summary" />
  const word = pool.byId.get(wordId)
  if (!word) return <Redirect href="/" />

  const isLocked = (id: string): boolean => !isUnlocked(pool.byId.get(id) ?? word, premium)
  const lockedIds = premium ? [] : session.wordIds.slice(session.index).filter(isLocked)
  if (lockedIds.length > 0) return <LockedSession lockedIds={lockedIds} />
  return <PracticeLayout turn={{ pool, session, word, finished, remark, premium }} />
}

export const PracticeScreen = withPool(Practice)
