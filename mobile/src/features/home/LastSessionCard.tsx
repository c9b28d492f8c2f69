import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Card } from '@/components/Card'
import { Row } from '@/components/Row'
import { useTranslator } from '@/i18n'
import { usePractice } from '@/stores/useStores'

export function LastSessionCard(): ReactElement | null {
  const { t } = useTranslator()
  const count = usePractice(({ session }) =>
    session?.status === 'completed' ? session.plannedIds.length : 0,
  )
  if (count === 0) return null
  return (
    <Card tight>
      <Row
        icon="flag-checkered"
        tone="good"
        title={t('home.lastSummary')}
        detail={t('common.words', { count })}
        testID="last-summary"
        onPress={() => router.push('/summary')}
      />
    </Card>
  )
}
