import { isUnlocked } from '@vocab/core'
import { Redirect, router } from 'expo-router'
import type { ReactElement } from 'react'
import { Button } from '@/components/Button'
import { Page } from '@/components/Page'
import { Placeholder } from '@/components/Placeholder'
import { Box } from '@/components/primitives'
import { useTranslator } from '@/i18n'
import { setMark, useMarkedWords } from '@/stores/marksStore'
import { usePremium } from '@/stores/premiumStore'
import { readSetupChoices } from '@/stores/profileStore'
import { beginSession } from '@/stores/sessionActions'
import { BackHeader } from '@/widgets/BackHeader'
import { useSessionGuard } from '@/widgets/useSessionGuard'
import { withPool, type PoolProps } from '@/widgets/withPool'
import { WordList } from '@/widgets/WordList'

function Favorites({ pool, profile }: PoolProps): ReactElement {
  const { t } = useTranslator()
  const premium = usePremium()
  const favorites = useMarkedWords(pool, 'favorite')
  const guard = useSessionGuard(async () => {
    const { modes, reps } = readSetupChoices()
    const wordIds = favorites.map(({ id }) => id)
    await beginSession(profile, { wordIds, modes, reps: reps ?? profile.defaultReps })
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
          remove: (word) => setMark(word, { favorite: false }),
        }}
        ListHeaderComponent={<Box className="h-4" />}
        ListEmptyComponent={
          <Placeholder
            icon="star"
            title={t('favorites.empty')}
            message={t('favorites.emptyHint')}
          />
        }
      />
      {guard.question}
    </Page>
  )
}

export const FavoritesScreen = withPool(Favorites)
