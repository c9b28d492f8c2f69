import type { Today } from '@vocab/core/review'
import type { ReactElement } from 'react'
import { Icon } from '@/components/Icon'
import { Label } from '@/components/Label'
import { Box } from '@/components/primitives'
import { useTranslator } from '@/i18n'
import { useStreak } from '@/stores/progress'
import { dayProgress } from './dayProgress'

export function StreakBar({ today }: { today: Today | null }): ReactElement {
  const { t } = useTranslator()
  const { current } = useStreak()
  const isDone = today?.isExtra && today.done > 0
  return (
    <Box className="flex-row flex-wrap items-center justify-between gap-2">
      <Box className="max-w-full flex-row items-center gap-1.5">
        <Icon name="fire" color={current > 0 ? 'flame' : 'outline'} size={20} />
        <Label kind="strong" testID="streak">
          {current > 0 ? t('home.streak', { count: current }) : t('home.noStreak')}
        </Label>
      </Box>
      {today && (
        <Box className="max-w-full flex-row items-center gap-1.5">
          <Icon
            name={isDone ? 'circle-check' : 'bullseye'}
            color={isDone ? 'primary-ink' : 'select-edge'}
            size={18}
          />
          <Label kind="strong" testID="today">
            {isDone ? t('home.todayDone') : t('home.today', dayProgress(today))}
          </Label>
        </Box>
      )}
    </Box>
  )
}
