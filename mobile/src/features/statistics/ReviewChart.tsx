import { forecastReviews } from '@vocab/core/review'
import { useMemo, type ReactElement } from 'react'
import { BarChart, type Bar } from '@/components/BarChart'
import { Card, Section } from '@/components/Card'
import { useTranslator } from '@/i18n'
import type { Standing } from '@/stores/review'

const DAYS = 7

export function ReviewChart({ standing }: { standing: Standing }): ReactElement {
  const { t, date, weekday, number } = useTranslator()
  const days = useMemo(
    () => forecastReviews(standing.openWords, standing.memories, { ...standing, days: DAYS }),
    [standing],
  )
  const bars = days.map(({ date: day, reviews }, ahead): Bar => ({
    value: reviews,
    isToday: ahead === 0,
    captions: [number(reviews), weekday(day)],
  }))
  const inWords = days.map((day) => `${date(day.date)}: ${number(day.reviews)}`).join('; ')
  const isEmpty = days.every(({ reviews }) => reviews === 0)
  return (
    <Card>
      <Section
        title={t('statistics.reviews')}
        hint={isEmpty ? t('statistics.noReviews') : undefined}
      />
      {!isEmpty && <BarChart bars={bars} inWords={inWords} testID="review-chart" />}
    </Card>
  )
}
