import type { FlashListProps, FlashListRef } from '@shopify/flash-list'
import type { Word } from '@vocab/core'
import type { Pool } from '@vocab/words'
import { useCallback, useState, type ReactElement, type Ref } from 'react'
import { Button } from '@/components/Button'
import { List } from '@/components/List'
import { usePremium } from '@/stores/account/premium'
import { WordRow, type Selection } from './WordRow'

interface WordListProps extends Pick<
  FlashListProps<Word>,
  'ListHeaderComponent' | 'ListEmptyComponent'
> {
  words: readonly Word[]
  pool: Pool
  /** Adds a button to each row, which takes the word off the list. */
  removal?: { label: string; testID: string; remove: (word: Word) => unknown }
  /** Makes each row a checkbox. */
  selection?: Selection
  ref?: Ref<FlashListRef<Word>>
}

const SCROLLING_BUFFER = 400
const KEEP_TOP = { disabled: true }

export function WordList({
  words,
  pool,
  removal,
  selection,
  ...list
}: WordListProps): ReactElement {
  const premium = usePremium()
  // Each search key redraws every row, so rows out of view are drawn only once this list scrolls.
  const [scrolled, setScrolled] = useState<readonly Word[]>()
  const renderItem = useCallback(
    ({ item: word }: { item: Word }) => (
      <WordRow
        word={word}
        pool={pool}
        premium={premium}
        selection={selection}
        action={
          removal && (
            <Button
              square
              tone="plain"
              icon="xmark"
              label={`${removal.label}: ${word.term}`}
              testID={removal.testID}
              onPress={() => removal.remove(word)}
            />
          )
        }
      />
    ),
    [pool, premium, removal, selection],
  )
  return (
    <List
      data={words}
      tabIndex={0}
      drawDistance={scrolled === words ? SCROLLING_BUFFER : 0}
      onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && setScrolled(words)}
      renderItem={renderItem}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEP_TOP}
      {...list}
    />
  )
}
