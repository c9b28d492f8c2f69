import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Card } from '@/components/Card'
import { ProgressBar } from '@/components/ProgressBar'
import { Row } from '@/components/Row'
import { useTranslator } from '@/i18n'
import { useSession } from '@/stores/sessionStore'

/** Leads back into a paused session, or to the last Summary. */
export function SessionCard(): ReactElement | null {
  const { t } = useTranslator()
  const total = useSession(({ session }) => session?.wordIds.length)
  const index = useSession(({ session }) => session?.index ?? 0)
  if (total === undefined) return null

  if (index >= total) {
    return (
      <Card>
        <Row
          icon="flag-checkered"
          tone="good"
          title={t('home.lastSummary')}
          detail={t('common.words', { count: total })}
          testID="last-summary"
          onPress={() => router.push('/summary')}
        />
      </Card>
    )
  }
  return (
    <Card selected>
      <Row
        icon="play"
        title={t('home.resume')}
        detail={t('home.resumeDetail', { position: index + 1, total })}
        testID="resume-session"
        onPress={() => router.push('/practice')}
      />
      <ProgressBar label={t('practice.progress')} value={index} max={total} />
    </Card>
  )
}
