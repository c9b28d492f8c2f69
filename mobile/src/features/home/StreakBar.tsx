import { WORDS_FOR_AN_ACTIVITY } from '@vocab/core'
import type { ReactElement } from 'react'
import { Icon } from '@/components/Icon'
import { Label } from '@/components/Label'
import { Box } from '@/components/primitives'
import { useTranslator } from '@/i18n'
import { useActivityOn, useStreak, useToday } from '@/stores/progressStore'

export function StreakBar(): ReactElement {
  const { t } = useTranslator()
  const { current } = useStreak()
  const { activities, wordsAnswered } = useActivityOn(useToday())
  const isDone = activities > 0
  return (
    <Box className="flex-row flex-wrap items-center justify-between gap-2">
      <Box className="max-w-full flex-row items-center gap-1.5">
        <Icon name="fire" color={current > 0 ? 'flame' : 'outline'} size={20} />
        <Label kind="strong" testID="streak">
          {t('home.streak', { count: current })}
        </Label>
      </Box>
      <Box className="max-w-full flex-row items-center gap-1.5">
        <Icon
          name={isDone ? 'circle-check' : 'bullseye'}
          color={isDone ? 'primary-edge' : 'select-edge'}
          size={18}
        />
        <Label kind="strong" testID="today">
          {isDone
            ? t('home.todayDone')
            : t('home.today', { done: wordsAnswered, total: WORDS_FOR_AN_ACTIVITY })}
        </Label>
      </Box>
    </Box>
  )
}
