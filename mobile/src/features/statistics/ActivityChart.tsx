import { addDays } from '@vocab/core'
import type { ReactElement } from 'react'
import { BarChart } from '@/components/BarChart'
import { Card, Section } from '@/components/Card'
import { Label } from '@/components/Label'
import { Box } from '@/components/primitives'
import { useTranslator } from '@/i18n'
import { useActivityLog } from '@/stores/progress'
import { useDate } from '@/stores/useStores'

const DAYS = 30

export function ActivityChart(): ReactElement {
  const { t, date, number } = useTranslator()
  const today = useDate()
  const log = useActivityLog()
  const days = Array.from({ length: DAYS }, (_, index) => {
    const day = addDays(today, index + 1 - DAYS)
    return { day, value: log[day]?.activities ?? 0, isToday: day === today }
  })
  const total = t('statistics.total', { total: days.reduce((sum, { value }) => sum + value, 0) })
  const activeDays = days.filter(({ value }) => value > 0)
  const inWords = [total, ...activeDays.map(({ day, value }) => `${date(day)}: ${number(value)}`)]

  return (
    <Card>
      <Section title={t('statistics.chart')} hint={t('statistics.chartHint')} />
      <BarChart bars={days} inWords={inWords.join('; ')} testID="activity-chart" />
      <Box className="flex-row flex-wrap justify-between gap-2">
        {[date(days[0]?.day ?? ''), total, t('statistics.today')].map((text) => (
          <Label key={text} kind="caption" color="ink-soft">
            {text}
          </Label>
        ))}
      </Box>
    </Card>
  )
}
