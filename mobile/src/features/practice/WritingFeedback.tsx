import { useMemo, type ReactElement } from 'react'
import { Button } from '@/components/Button'
import { Label } from '@/components/Label'
import { Box } from '@/components/primitives'
import { Spoken } from '@/components/Spoken'
import { useTranslator } from '@/i18n'
import { takeBackMiss } from '@/stores/practiceActions'
import { gradeInPool } from '@/stores/writingActions'
import { WordAnswer, WordExample } from '@/widgets/WordAnswer'
import { explain, nameLetters } from './explain'
import { MarkedSpelling } from './MarkedSpelling'
import type { TurnProps } from './turn'
import { Verdict, type VerdictProps } from './Verdict'

export function WritingFeedback({ turn, compact, cramped }: TurnProps): ReactElement {
  const { pool, session, word, finished, remark } = turn
  const translator = useTranslator()
  const { t } = translator
  const help = finished ? null : session.help
  // Only the attempt is stored. Grading it again gives the same correction after a restart.
  const correction = useMemo(
    () =>
      help?.kind === 'correction'
        ? { typed: help.typed, grade: gradeInPool(help.typed, word, pool) }
        : null,
    [help, word, pool],
  )
  const latest = remark?.kind === 'grade' ? remark : null

  function verdict(): VerdictProps | null {
    if (remark?.kind === 'lastWord') return { kind: 'info', message: t('practice.lastWord') }
    const graded = latest ?? correction
    if (graded?.grade.verdict === 'exact' && !finished)
      return { kind: 'exact', message: t('practice.fromMemory') }
    if (graded)
      return {
        kind: graded.grade.verdict,
        message: explain(translator, graded.grade, word),
      }
    if (finished) return { kind: 'exact', message: t('practice.done') }
    return help && { kind: 'info', message: t('practice.copyIt') }
  }

  const shown = verdict()
  const { grade, typed = '' } = correction ?? latest ?? {}
  const kind = cramped ? 'heading' : 'title'
  const hasSpelling = grade?.verdict === 'wrong' || grade?.verdict === 'lenient'
  const showsAnswer = hasSpelling || finished !== null || help !== null
  const letters = grade ? nameLetters(translator, grade, typed, word) : ''
  const says = [
    shown?.message,
    letters,
    showsAnswer && t('practice.rightAnswer', { answer: word.term }),
  ]

  return (
    <Box className={compact ? 'flex-row items-center gap-2' : 'items-center gap-1'}>
      <Spoken
        says={says.filter(Boolean).join(' ')}
        className={`max-w-full items-center ${compact ? 'flex-1' : 'gap-0.5'}`}
      >
        {hasSpelling ? (
          <MarkedSpelling
            word={word}
            typed={typed}
            expected={grade.expected}
            isMiss={grade.verdict === 'wrong'}
            kind={kind}
          />
        ) : (
          showsAnswer && (
            <WordAnswer word={word} color={finished ? 'primary-ink' : 'select-ink'} kind={kind} />
          )
        )}
        {shown && <Verdict {...shown} />}
        {letters !== '' && (
          <Label kind="heading" testID="named-letters" className="text-center">
            {letters}
          </Label>
        )}
        {finished && <WordExample word={word} />}
      </Spoken>
      {help?.kind === 'correction' && help.couldBeTypo && (
        <Button
          small
          tone="plain"
          label={t('practice.typo')}
          testID="typo"
          className={compact ? 'max-w-[36%]' : ''}
          onPress={takeBackMiss}
        />
      )}
    </Box>
  )
}
