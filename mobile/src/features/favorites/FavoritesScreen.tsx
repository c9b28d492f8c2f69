import { isUnlocked } from '@vocab/core'
import { Redirect, router } from 'expo-router'
import type { ReactElement } from 'react'
import { Button } from '@/components/Button'
import { Page } from '@/components/Page'
import { Placeholder } from '@/components/Placeholder'
import { Box } from '@/components/primitives'
import { useTranslator } from '@/i18n'
import { usePremium } from '@/stores/account/premium'
import { setFavorite, useMarkedWords } from '@/stores/marks'
import { beginSession } from '@/stores/sessions'
import { useStores } from '@/stores/useStores'
import { BackHeader } from '@/widgets/BackHeader'
import { useSessionGuard } from '@/widgets/useSessionGuard'
import { withPool, type PoolProps } from '@/widgets/withPool'
import { WordList } from '@/widgets/WordList'

function Favorites({ pool }: PoolProps): ReactElement {
  const { t } = useTranslator()
  const stores = useStores()
  const premium = usePremium()
  const favorites = useMarkedWords(pool, 'favorite')
  const guard = useSessionGuard(async () => {
    await beginSession(stores, favorites, { choices: { includeKnown: true } })
    router.replace('/practice')
  })
  if (!isUnlocked('favorites', premium)) return <Redirect href="/paywall" />

  return (
    <Page
      fixed
      testID="favorites"
      header={<BackHeader title={t('favorites.title')} />}
      footer={
        favorites.length > 0 && (
          <Button
            label={t('favorites.practise')}
            testID="practise-favorites"
            onPress={guard.attempt}
          />
        )
      }
    >
      <WordList
        words={favorites}
        pool={pool}
        removal={{
          label: t('favorites.remove'),
          testID: 'remove-favorite',
          remove: (word) => setFavorite(stores, word, false),
        }}
        ListHeaderComponent={<Box className="h-4" />}
        ListEmptyComponent={
          <Placeholder icon="star" title={t('favorites.empty')} message={t('favorites.emptyHint')}>
            <Button
              tone="plain"
              label={t('words.title')}
              testID="find-words"
              onPress={() => router.dismissTo('/words')}
            />
          </Placeholder>
        }
      />
      {guard.question}
    </Page>
  )
}

export const FavoritesScreen = withPool(Favorites)
