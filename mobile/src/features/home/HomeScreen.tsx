import { ENDONYMS, isUnlocked } from '@vocab/core'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Page } from '@/components/Page'
import { Row } from '@/components/Row'
import { useTranslator, WRITINGS } from '@/i18n'
import { usePremium } from '@/stores/premiumStore'
import { useProfile } from '@/stores/profileStore'
import { pairInWords } from '@/widgets/PairPicker'
import { PremiumTag } from '@/widgets/PremiumTag'
import { SessionCard } from './SessionCard'
import { StreakBar } from './StreakBar'

export function HomeScreen(): ReactElement | null {
  const translator = useTranslator()
  const { t } = translator
  const profile = useProfile()
  const hasFavorites = isUnlocked('favorites', usePremium())
  if (!profile) return null

  return (
    <Page inTabs testID="home">
      <StreakBar />
      <Banner
        icon="pen"
        title={ENDONYMS[profile.targetLang]}
        titleWriting={WRITINGS[profile.targetLang]}
        subtitle={pairInWords(translator, profile)}
      >
        <Button
          tone="plain"
          icon="plus"
          label={t('home.newSession')}
          testID="new-session"
          onPress={() => router.push('/setup')}
        />
      </Banner>
      <SessionCard />
      <Card>
        <Row
          icon="book-open"
          title={t('words.title')}
          testID="open-words"
          onPress={() => router.navigate('/words')}
        />
        <Row
          icon="chart-simple"
          tone="good"
          title={t('tab.statistics')}
          testID="open-statistics"
          onPress={() => router.navigate('/statistics')}
        />
        <Row
          icon="star"
          tone="amber"
          title={t('favorites.title')}
          badge={<PremiumTag locked={!hasFavorites} />}
          testID="open-favorites"
          onPress={() => router.push(hasFavorites ? '/favorites' : '/paywall')}
        />
        <Row
          icon="gear"
          tone="muted"
          title={t('tab.settings')}
          testID="open-settings"
          onPress={() => router.navigate('/settings')}
        />
      </Card>
    </Page>
  )
}
