import { isUnlocked } from '@vocab/core'
import { router } from 'expo-router'
import { memo, type ReactElement } from 'react'
import { Button } from '@/components/Button'
import { Box } from '@/components/primitives'
import { useTranslator } from '@/i18n'
import { usePremium } from '@/stores/account/premium'
import { LockBadge } from '@/widgets/LockBadge'

/** The tab bar names three of these, so their icons are enough here. */
export const Shortcuts = memo(function Shortcuts(): ReactElement {
  const { t } = useTranslator()
  const hasFavorites = isUnlocked('favorites', usePremium())
  const favorites = t('favorites.title')
  const small = { square: true, tone: 'plain' } as const
  return (
    <Box className="flex-row flex-wrap justify-between gap-2">
      <Button
        small
        tone="plain"
        icon="plus"
        className="grow"
        label={t('home.newSession')}
        testID="new-session"
        onPress={() => router.push('/setup')}
      />
      <Box className="grow flex-row justify-between gap-1">
        <Button
          {...small}
          icon="book-open"
          label={t('words.title')}
          testID="open-words"
          onPress={() => router.navigate('/words')}
        />
        <Button
          {...small}
          icon="chart-simple"
          label={t('tab.statistics')}
          testID="open-statistics"
          onPress={() => router.navigate('/statistics')}
        />
        <Box>
          <Button
            {...small}
            icon="star"
            label={hasFavorites ? favorites : t('common.locked', { name: favorites })}
            testID="open-favorites"
            onPress={() => router.push(hasFavorites ? '/favorites' : '/paywall')}
          />
          {!hasFavorites && <LockBadge />}
        </Box>
        <Button
          {...small}
          icon="gear"
          label={t('tab.settings')}
          testID="open-settings"
          onPress={() => router.navigate('/settings')}
        />
      </Box>
    </Box>
  )
})
