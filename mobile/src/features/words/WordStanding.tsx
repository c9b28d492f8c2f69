import { addDays, type Word } from '@vocab/core'
import { isDue, stageOf } from '@vocab/core/review'
import type { ReactElement } from 'react'
import { Card } from '@/components/Card'
import { Label } from '@/components/Label'
import { Box } from '@/components/primitives'
import { Tag } from '@/components/Tag'
import { useTranslator } from '@/i18n'
import { MEMORIES } from '@/stores/tables'
import { useDate, useEntry } from '@/stores/useStores'

const TONES = { new: 'muted', learning: 'select', learned: 'good' } as const

/** How well a word is learned, and when it comes back. */
export function WordStanding({ word, isKnown }: { word: Word; isKnown: boolean }): ReactElement {
  const { t, date } = useTranslator()
  const today = useDate()
  const memory = useEntry(MEMORIES[word.lang], word.id)
  const stage = stageOf(memory)

  function whenItReturns(): string {
    if (isKnown) return t('word.neverDue')
    if (!memory) return t('word.notMet')
    if (isDue(memory, today)) return t('word.dueToday')
    if (memory.dueOn === addDays(today, 1)) return t('word.dueTomorrow')
    return t('word.dueOn', {
      date: date(memory.dueOn, memory.dueOn.slice(0, 4) !== today.slice(0, 4)),
    })
  }

  return (
    <Card>
      <Box className="flex-row flex-wrap items-center gap-2">
        <Tag
          tone={isKnown ? 'good' : TONES[stage]}
          label={t(isKnown ? 'word.known' : `stage.${stage}`)}
          testID="word-stage"
        />
        <Label kind="note" testID="word-returns">
          {whenItReturns()}
        </Label>
      </Box>
    </Card>
  )
}
