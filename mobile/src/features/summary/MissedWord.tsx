import { withMainArticle, type Session, type Word } from '@vocab/core'
import type { ReactElement } from 'react'
import { Label } from '@/components/Label'
import { Box } from '@/components/primitives'
import { Tag } from '@/components/Tag'
import { useTranslator, WRITINGS } from '@/i18n'

const RESULT_TONES = { wrong: 'danger', revealed: 'select', skipped: 'muted' } as const

export function MissedWord({ word, session }: { word: Word; session: Session }): ReactElement {
  const { t } = useTranslator()
  const result = session.results[word.id] as keyof typeof RESULT_TONES
  const attempts = [...new Set(session.notes[word.id]?.misses)]
  const writing = WRITINGS[word.lang]
  const reading = word.readings[0] === word.term ? undefined : word.readings[0]
  return (
    <Box
      testID="missed-word"
      className="mx-4 mb-2 gap-0.5 rounded-md border-2 border-line bg-surface px-3 py-2"
    >
      <Box className="flex-row flex-wrap items-center gap-x-2">
        <Label kind="heading" writing={writing}>
          {word.lang === 'ar' ? word.term : withMainArticle(word)}
        </Label>
        <Box className="grow items-start">
          <Label kind="note" color="ink-soft" writing={writing}>
            {reading}
          </Label>
        </Box>
        <Tag tone={RESULT_TONES[result]} label={t(`summary.${result}`)} />
      </Box>
      <Label kind="note" color="ink-soft">
        {word.prompt}
      </Label>
      {attempts.map((attempt) => (
        <Box key={attempt} className="flex-row flex-wrap gap-x-1">
          <Label kind="note" color="ink-soft">
            {t(session.wordModes[word.id] === 'quiz' ? 'summary.youChose' : 'summary.youTyped')}
          </Label>
          <Label kind="note" color="danger-ink" writing={writing} testID="missed-attempt">
            {attempt}
          </Label>
        </Box>
      ))}
    </Box>
  )
}
