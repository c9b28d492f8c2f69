import { quizOptions } from '@vocab/core'
import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { Page } from '@/components/Page'
import { showNextWord } from '@/stores/practiceActions'
import { UndoBar } from '@/widgets/UndoBar'
import { FlashcardTurn } from './FlashcardTurn'
import { PracticeHeader } from './PracticeHeader'
import { PracticeMenu } from './PracticeMenu'
import { QuizTurn } from './QuizTurn'
import type { Turn } from './turn'
import { useRoom } from './useRoom'
import { WritingTurn } from './WritingTurn'

const GLANCE_MS = 1500
/** There is a marked spelling to read as well. */
const READ_MS = 2800

/** A pointer on anything but the field must not take the focus, or the keyboard would close. */
function keepFocus(event: MouseEvent): void {
  if ((event.target as Element).tagName !== 'INPUT') event.preventDefault()
}

function useAutomaticNextWord({ finished, remark }: Turn): void {
  const waitsForLearner = finished?.chosenId !== undefined && finished.chosenId !== finished.wordId
  const delay = remark?.kind === 'grade' && remark.grade.verdict === 'lenient' ? READ_MS : GLANCE_MS
  useEffect(() => {
    if (!finished || waitsForLearner) return
    const timer = setTimeout(showNextWord, delay)
    return () => clearTimeout(timer)
  }, [finished, waitsForLearner, delay])
}

export function PracticeLayout({ turn }: { turn: Turn }): ReactElement {
  const { pool, session, word } = turn
  const [menuOpen, setMenuOpen] = useState(false)
  const [room, onLayout] = useRoom(menuOpen)
  useAutomaticNextWord(turn)

  const mode = session.wordModes[word.id]
  const options = useMemo(
    () => (mode === 'quiz' ? quizOptions(word, pool.words, session.id) : null),
    [mode, word, pool, session.id],
  )
  const toggleMenu = useCallback(() => setMenuOpen((open) => !open), [])
  const props = { turn, ...room }

  return (
    <Page fixed testID="practice">
      <View
        className={`flex-1 ${room.cramped ? 'gap-1 px-2 py-1' : room.snug ? 'gap-2 px-4 py-2' : 'gap-3 px-4 py-3'}`}
        onLayout={onLayout}
        onMouseDown={keepFocus}
      >
        <PracticeHeader turn={turn} menuOpen={menuOpen} onToggleMenu={toggleMenu} />
        {menuOpen && <PracticeMenu {...props} onClose={toggleMenu} />}
        {mode === 'writing' ? (
          <WritingTurn {...props} menuOpen={menuOpen} onToggleMenu={toggleMenu} />
        ) : options ? (
          <QuizTurn key={word.id} {...props} options={options} />
        ) : (
          <FlashcardTurn key={word.id} {...props} />
        )}
        <UndoBar />
      </View>
    </Page>
  )
}
