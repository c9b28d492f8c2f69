import type { ReactElement } from 'react'
import { Card, Section } from '@/components/Card'
import { Label } from '@/components/Label'
import { Box } from '@/components/primitives'
import { useTranslator } from '@/i18n'
import { useRecentActivities } from '@/stores/progressStore'

const DAYS = 30

export function ActivityChart(): ReactElement {
  const { t, date, number } = useTranslator()
  const days = useRecentActivities(DAYS)
  const most = Math.max(1, ...days.map(({ activities }) => activities))
  const total = t('statistics.total', { total: days.reduce((sum, day) => sum + day.activities, 0) })
  const activeDays = days.filter(({ activities }) => activities > 0)
  const inWords = [
    total,
    ...activeDays.map((day) => `${date(day.date)}: ${number(day.activities)}`),
  ]

  return (
    <Card>
      <Section title={t('statistics.chart')} hint={t('statistics.chartHint')} />
      <Box
        accessible
        role="img"
        aria-label={inWords.join('; ')}
        testID="activity-chart"
        className="h-24 flex-row items-end gap-0.5"
      >
        {days.map((day, index) => (
          <Box
            key={day.date}
            className={`min-h-1 flex-1 rounded-pill ${day.activities === 0 ? 'bg-line' : index === DAYS - 1 ? 'bg-select-edge' : 'bg-primary-edge'}`}
            style={{ height: `${(100 * day.activities) / most}%` }}
          />
        ))}
      </Box>
      <Box className="flex-row justify-between gap-2">
        {[date(days[0]?.date ?? ''), total, t('statistics.today')].map((text) => (
          <Label key={text} kind="caption" color="ink-soft">
            {text}
          </Label>
        ))}
      </Box>
    </Card>
  )
}
