import { rulesOf, type Grader, type Press } from '@vocab/core'
import type { Turn } from '@vocab/core/turn'
import { useCallback, useEffect, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { Page } from '@/components/Page'
import { HOLD_AFTER_SURPRISE_MS, useHoldOnChange, usePressGuard } from '@/components/pressGuard'
import { speakWord } from '@/stores/speech'
import { useStores } from '@/stores/useStores'
import { FlashcardTurn } from './FlashcardTurn'
import { QuizTurn } from './QuizTurn'
import type { Sound, TurnProps } from './turnProps'
import { useTurnSpeech } from './useSound'
import { WritingTurn } from './WritingTurn'

const SCREENS = { typing: WritingTurn, flipping: FlashcardTurn, choosing: QuizTurn }

/** A pointer on anything but the field must not take the focus, or the keyboard would close. */
function keepFocus(event: MouseEvent): void {
  if ((event.target as Element).tagName !== 'INPUT') event.preventDefault()
}

function useTimedEvent({ place, counter, timed }: Turn): void {
  const { practice } = useStores()
  const guard = usePressGuard()
  const { event, afterMs } = timed ?? {}
  useEffect(() => {
    if (!event) return
    const timer = setTimeout(() => {
      if (event === 'showNext') guard?.hold('buttons', HOLD_AFTER_SURPRISE_MS)
      void practice.send({ type: event })
    }, afterMs)
    return () => clearTimeout(timer)
  }, [practice, guard, place, counter?.done, event, afterMs])
}

interface PracticeLayoutProps {
  turn: Turn
  grade: Grader
  hearing: Omit<Sound, 'sayWord'>
  premium: boolean
}

export function PracticeLayout({
  turn,
  grade,
  hearing,
  premium,
}: PracticeLayoutProps): ReactElement {
  const stores = useStores()
  const { place, word } = turn
  const [menuOpen, setMenuOpen] = useState(false)
  const toggleMenu = useCallback(() => setMenuOpen((open) => !open), [])
  useTimedEvent(turn)
  useTurnSpeech(turn, hearing.canHear)
  useHoldOnChange('buttons', `${place} ${turn.showsWord} ${turn.offer}`)

  const press = useCallback(
    (event: Press) => stores.practice.send({ ...event, on: place }),
    [stores, place],
  )
  const sayWord = useCallback(() => speakWord(stores, word), [stores, word])
  const sound = { ...hearing, sayWord }
  const props: TurnProps = { turn, sound, grade, press, premium, menuOpen, toggleMenu }
  const Screen = SCREENS[rulesOf(turn.kind).answeredBy]

  return (
    <Page fixed testID="practice">
      <View className="flex-1" onMouseDown={keepFocus}>
        <Screen {...props} />
      </View>
    </Page>
  )
}
