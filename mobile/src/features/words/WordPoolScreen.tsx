import type { FlashListRef } from '@shopify/flash-list'
import {
  isTooLong,
  matchesFilter,
  MAX_ANSWER_LENGTH,
  MAX_FIELD_LENGTH,
  NO_FILTER,
  type Word,
} from '@vocab/core'
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react'
import { Button } from '@/components/Button'
import { Label } from '@/components/Label'
import { LiveRegion } from '@/components/LiveRegion'
import { Notice } from '@/components/Notice'
import { Page } from '@/components/Page'
import { Placeholder } from '@/components/Placeholder'
import { Box } from '@/components/primitives'
import { Sheet } from '@/components/Sheet'
import { TextField } from '@/components/TextField'
import { useTranslator } from '@/i18n'
import { CategoryChips, LevelChips } from '@/widgets/FilterChips'
import { UndoBar } from '@/widgets/UndoBar'
import { withPool, type PoolProps } from '@/widgets/withPool'
import { WordList } from '@/widgets/WordList'
import { SelectionBar } from './SelectionBar'
import { useKnownSelection } from './useKnownSelection'
import { useSearch } from './useSearch'

function WordPool({ pool }: PoolProps): ReactElement {
  const { t } = useTranslator()
  const list = useRef<FlashListRef<Word>>(null)
  const [query, setQuery] = useState('')
  const [filter, setFilter] = useState(NO_FILTER)
  const [filtering, setFiltering] = useState(false)
  const isFiltered = filter.levels.length + filter.categoryIds.length > 0
  const found = useSearch(pool, query)
  const fitting = useMemo(
    () => (isFiltered ? found.filter((word) => matchesFilter(word, filter)) : found),
    [found, filter, isFiltered],
  )
  const choosing = useKnownSelection(pool, fitting)
  const { words, selection } = choosing
  const [wasRefused, setRefused] = useState(false)
  const limit = useMemo(() => ({ length: MAX_FIELD_LENGTH, onRefused: () => setRefused(true) }), [])
  const search = useCallback((text: string) => (setRefused(false), setQuery(text)), [])
  useEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset()) list.current.scrollToTop()
  }, [fitting])
  const openFilters = useCallback(() => setFiltering(true), [])

  const count = t('common.words', { count: words.length })
  // Anyone may filter by a Premium level or route: its words then show their locks.
  const filterProps = { filter, onChange: setFilter, allOpen: true, testPrefix: 'pool-' }
  const clearFilters = isFiltered && (
    <Button
      tone="plain"
      label={t('words.clearFilters')}
      testID="clear-filters"
      onPress={() => setFilter(NO_FILTER)}
    />
  )

  return (
    <Page fixed inTabs testID="word-pool">
      <Box className="gap-2 p-4 pb-3">
        <Box className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Label kind="title" role="heading" aria-level={1}>
            {t('words.title')}
          </Label>
          <LiveRegion says={query === '' && !isFiltered ? '' : count}>
            <Label kind="note" color="ink-soft" testID="word-count">
              {count}
            </Label>
          </LiveRegion>
        </Box>
        <Box className="flex-row items-center gap-2">
          <TextField
            label={t('words.search')}
            placeholder={t('words.search')}
            testID="search"
            inputMode="search"
            className="flex-1"
            limit={limit}
            onChangeText={search}
          />
          <Button
            square
            tone={isFiltered ? 'select' : 'plain'}
            icon="sliders"
            label={t('words.filters')}
            testID="open-filters"
            onPress={openFilters}
          />
          <Button
            square
            tone={selection ? 'select' : 'plain'}
            icon="check-double"
            label={t('words.select')}
            testID="select-known"
            onPress={choosing.toggleChoosing}
          />
        </Box>
        {wasRefused && (
          <Notice
            tone="amber"
            testID="too-long"
            message={t('words.tooLong', { limit: MAX_ANSWER_LENGTH })}
          />
        )}
      </Box>
      <WordList
        ref={list}
        words={words}
        pool={pool}
        selection={selection}
        ListEmptyComponent={
          <Placeholder
            icon="magnifying-glass"
            testID="no-words"
            title={t('words.noMatch')}
            message={
              isTooLong(query)
                ? t('words.tooLong', { limit: MAX_ANSWER_LENGTH })
                : t('words.noMatchHint')
            }
          >
            {clearFilters}
          </Placeholder>
        }
      />
      {selection ? (
        <SelectionBar {...choosing} />
      ) : (
        <Box className="px-4">
          <UndoBar knownOnly />
        </Box>
      )}
      {filtering && (
        <Sheet
          title={t('words.filters')}
          onClose={() => setFiltering(false)}
          footer={
            <>
              <Button
                label={t('words.show', { words: count })}
                testID="close-filters"
                onPress={() => setFiltering(false)}
              />
              {words.length > 0 && clearFilters}
            </>
          }
        >
          <LevelChips {...filterProps} />
          <CategoryChips {...filterProps} categories={pool.categories} />
        </Sheet>
      )}
    </Page>
  )
}

export const WordPoolScreen = withPool(WordPool)
