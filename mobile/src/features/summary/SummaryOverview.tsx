import type { Summary } from '@vocab/core'
import { forecastReviews } from '@vocab/core/review'
import type { ReactElement } from 'react'
import { Appear } from '@/components/Appear'
import { Banner } from '@/components/Banner'
import { Card, Wrap } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { Label } from '@/components/Label'
import { Notice } from '@/components/Notice'
import { Box } from '@/components/primitives'
import { Stat } from '@/components/Stat'
import { useTranslator } from '@/i18n'
import { useStreak } from '@/stores/progress'
import type { Standing } from '@/stores/review'

const COUNTS = [
  ['correct', 'primary-ink'],
  ['wrong', 'danger-ink'],
  ['revealed', 'select-ink'],
  ['skipped', 'ink'],
  ['known', 'primary-ink'],
  ['lenient', 'amber-ink'],
] as const

export function SummaryOverview({
  summary,
  standing,
}: {
  summary: Summary
  standing: Standing
}): ReactElement {
  const { t, number } = useTranslator()
  const streak = useStreak().current
  const [, tomorrow] = forecastReviews(standing.openWords, standing.memories, {
    ...standing,
    days: 2,
  })
  return (
    <Box className="gap-4 p-4 pb-2">
      <Appear motion="rise">
        <Banner
          icon="trophy"
          title={t('summary.title')}
          subtitle={streak > 0 ? t('home.streak', { count: streak }) : undefined}
        />
      </Appear>
      <Card>
        <Wrap>
          {COUNTS.map(([name, color]) => (
            <Stat
              key={name}
              testID={`summary-${name}`}
              value={number(summary.counts[name])}
              label={t(`summary.${name}`)}
              color={summary.counts[name] > 0 ? color : 'ink-soft'}
            />
          ))}
        </Wrap>
        <Box className="flex-row items-center justify-center gap-2">
          <Icon name="calendar-day" color="select-ink" />
          <Label kind="note" color="select-ink" testID="summary-tomorrow">
            {tomorrow?.reviews
              ? t('summary.tomorrow', { count: tomorrow.reviews })
              : t('summary.noneTomorrow')}
          </Label>
        </Box>
      </Card>
      {summary.missedIds.length === 0 && <Notice tone="good" message={t('summary.noneMissed')} />}
    </Box>
  )
}
