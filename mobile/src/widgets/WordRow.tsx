import { isUnlocked, type Level, type Word } from '@vocab/core'
import type { Pool } from '@vocab/words'
import { router } from 'expo-router'
import { memo, type ComponentProps, type ReactElement, type ReactNode } from 'react'
import { Icon } from '@/components/Icon'
import { Label } from '@/components/Label'
import { Box } from '@/components/primitives'
import { Tag } from '@/components/Tag'
import { TONES } from '@/components/tones'
import { Touch } from '@/components/Touch'
import { useTranslator, WRITINGS } from '@/i18n'
import { openPaywall } from './leave'
import { PremiumTag } from './PremiumTag'

export function WordTags({ level, examName }: { level: Level; examName?: string }): ReactElement {
  const { t } = useTranslator()
  return (
    <>
      <Tag tone="select" label={level} />
      <Tag label={examName ?? t('words.core')} />
    </>
  )
}

// A recycled row usually keeps its labels, and a search key redraws every row.
const TagColumn = memo(function TagColumn(props: ComponentProps<typeof WordTags>): ReactElement {
  return (
    <Box className="max-w-[45%] items-end gap-1">
      <WordTags {...props} />
    </Box>
  )
})

export interface Selection {
  has(wordId: string): boolean
  toggle(wordId: string): void
}

interface WordRowProps {
  word: Word
  pool: Pool
  premium: boolean
  action?: ReactNode
  selection?: Selection
}

/** A locked word shows its term and labels, but not what it means. */
export function WordRow({ word, pool, premium, action, selection }: WordRowProps): ReactElement {
  const unlocked = isUnlocked(word, premium)
  const open = (): void => router.push({ pathname: '/word/[id]', params: { id: word.id } })
  const isSelected = unlocked ? selection?.has(word.id) : undefined
  const row = (
    <Touch
      testID="word-row"
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={!unlocked ? openPaywall : selection ? () => selection.toggle(word.id) : open}
      className={`min-h-[72px] flex-row items-center gap-2 rounded-md border-2 px-3 py-2 active:opacity-60 ${TONES[isSelected ? 'select' : 'plain'].box} ${action ? 'flex-1' : 'mx-4 mb-2'}`}
    >
      {isSelected !== undefined && (
        <Box
          className={`h-6 w-6 items-center justify-center rounded-pill border-2 ${isSelected ? 'border-select bg-select' : 'border-outline bg-surface'}`}
        >
          {isSelected && <Icon name="check" color="on-fill" size={12} />}
        </Box>
      )}
      <Box className="flex-1 items-start">
        <Label
          kind="strong"
          writing={WRITINGS[word.lang]}
          testID="word-term"
          fits={word.term}
          margins={action ? 220 : 150}
        >
          {word.term}
        </Label>
        {unlocked ? (
          <Label kind="note" color="ink-soft">
            {word.prompt}
          </Label>
        ) : (
          <PremiumTag locked />
        )}
      </Box>
      <TagColumn level={word.level} examName={pool.examNames[word.source]} />
    </Touch>
  )
  if (!action) return row
  return (
    <Box className="mx-4 mb-2 flex-row items-center gap-2">
      {row}
      {action}
    </Box>
  )
}
