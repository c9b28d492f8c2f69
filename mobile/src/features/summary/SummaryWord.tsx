import type { Session, Word } from '@vocab/core'
import type { ReactElement } from 'react'
import { Label } from '@/components/Label'
import { Box } from '@/components/primitives'
import { Tag } from '@/components/Tag'
import { useTranslator, WRITINGS } from '@/i18n'
import { WordAnswer } from '@/widgets/WordAnswer'

const RESULT_TONES = { wrong: 'danger', revealed: 'select', skipped: 'muted' } as const

export type SummaryList = 'missed' | 'forgiven' | 'new'

interface SummaryWordProps {
  list: SummaryList
  word: Word
  session: Session
}

export function SummaryWord({ list, word, session }: SummaryWordProps): ReactElement {
  const { t } = useTranslator()
  const result = session.results[word.id] as keyof typeof RESULT_TONES
  const { misses = [], forgiven } = session.notes[word.id] ?? {}
  const attempts = { missed: [...new Set(misses)], forgiven: forgiven ? [forgiven] : [], new: [] }
  return (
    <Box
      testID={`${list}-word`}
      className="mx-4 mb-2 gap-0.5 rounded-md border-2 border-line bg-surface px-3 py-2"
    >
      <Box className="flex-row flex-wrap items-center justify-between gap-x-2">
        <WordAnswer word={word} kind="heading" color="ink" atStart />
        {list === 'missed' && <Tag tone={RESULT_TONES[result]} label={t(`summary.${result}`)} />}
      </Box>
      <Label kind="note" color="ink-soft">
        {word.prompt}
      </Label>
      {attempts[list].map((attempt) => (
        <Box key={attempt} className="flex-row flex-wrap gap-x-1">
          <Label kind="note" color="ink-soft">
            {t(session.wordModes[word.id] === 'quiz' ? 'summary.youChose' : 'summary.youTyped')}
          </Label>
          <Label
            kind="note"
            color={list === 'missed' ? 'danger-ink' : 'amber-ink'}
            writing={WRITINGS[word.lang]}
            testID={`${list}-attempt`}
          >
            {attempt}
          </Label>
        </Box>
      ))}
    </Box>
  )
}
