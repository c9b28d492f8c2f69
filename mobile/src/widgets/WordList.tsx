import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import type { Word } from '@vocab/core'
import type { Pool } from '@vocab/words'
import { useCallback, type ReactElement, type Ref } from 'react'
import { Platform } from 'react-native'
import { Button } from '@/components/Button'
import { usePremium } from '@/stores/premiumStore'
import { WordRow } from './WordRow'

interface WordListProps extends Pick<
  FlashListProps<Word>,
  'ListHeaderComponent' | 'ListEmptyComponent'
> {
  words: readonly Word[]
  pool: Pool
  /** Adds a button to each row, which takes the word off the list. */
  removal?: { label: string; testID: string; remove: (word: Word) => unknown }
  ref?: Ref<FlashListRef<Word>>
}

/** Each search key redraws every row, and the web's default keeps a second screenful of them. */
const DRAW_DISTANCE = Platform.select({ web: 80 })
const KEEP_TOP = { disabled: true }

export function WordList({ words, pool, removal, ...list }: WordListProps): ReactElement {
  const premium = usePremium()
  const renderItem = useCallback(
    ({ item: word }: { item: Word }) => (
      <WordRow
        word={word}
        pool={pool}
        premium={premium}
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
    [pool, premium, removal],
  )
  return (
    <FlashList
      data={words}
      tabIndex={0}
      drawDistance={DRAW_DISTANCE}
      renderItem={renderItem}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEP_TOP}
      {...list}
    />
  )
}
