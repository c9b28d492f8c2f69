import { askedWordId, isOpen, isUnlocked } from '@vocab/core'
import { describeTurn } from '@vocab/core/turn'
import { Redirect } from 'expo-router'
import { useEffect, useMemo, type ReactElement } from 'react'
import { Waiting } from '@/components/Placeholder'
import { useTranslator } from '@/i18n'
import { usePremium } from '@/stores/account/premium'
import { graderFor, warmUpGrader } from '@/stores/grading'
import { usePractice, useStores } from '@/stores/useStores'
import { withPool, type PoolProps } from '@/widgets/withPool'
import { LockedSession } from './LockedSession'
import { PracticeLayout } from './PracticeLayout'
import { useHearing } from './useSound'

const WARM_UP_DELAY_MS = 50

/** A word that the pool no longer has can come back with a Reset or from another tab. */
function DroppingLostWords(): ReactElement {
  const { words } = useStores()
  useEffect(() => void words.ensureLoaded(), [words])
  return <Waiting label={useTranslator().t('common.loading')} />
}

function Practice({ pool }: PoolProps): ReactElement {
  const stores = useStores()
  const state = usePractice((all) => all)
  const { session, finished } = state
  const premium = usePremium()
  const hearing = useHearing(
    pool.lang,
    finished?.wordId ?? (session ? askedWordId(session) : undefined),
  )
  const { canHear } = hearing
  const grade = useMemo(() => graderFor(stores, pool), [stores, pool])
  const turn = useMemo(
    () => describeTurn(state, { pool, grade, canHear }),
    [state, pool, grade, canHear],
  )
  useEffect(() => () => void stores.practice.send({ type: 'pause' }), [stores])
  useEffect(() => {
    const timer = setTimeout(() => warmUpGrader(grade, pool), WARM_UP_DELAY_MS)
    return () => clearTimeout(timer)
  }, [grade, pool])

  if (session?.targetLang !== pool.lang) return <Redirect href="/" />
  if (!turn) return isOpen(session) ? <DroppingLostWords /> : <Redirect href="/summary" />

  if (!premium) {
    const pending = [
      ...session.wordIds.slice(session.index),
      ...session.secondLooks.map(({ wordId }) => wordId),
    ]
    const locked = pending.filter((id) => !isUnlocked(pool.byId.get(id) ?? 'A1', premium))
    if (locked.length > 0) {
      return <LockedSession lockedIds={locked} hasFreeWords={locked.length < pending.length} />
    }
  }
  return <PracticeLayout turn={turn} grade={grade} hearing={hearing} premium={premium} />
}

export const PracticeScreen = withPool(Practice)
