import { isOpen, MAX_REPS, MIN_REPS } from '@vocab/core'
import type { ReactElement } from 'react'
import { Button } from '@/components/Button'
import { Card, Section } from '@/components/Card'
import { Box } from '@/components/primitives'
import { Stepper } from '@/components/Stepper'
import { useTranslator } from '@/i18n'
import { usePractice, useStores } from '@/stores/useStores'
import type { TurnPartProps } from './turnProps'

/** Opens in the page, not over it: a modal would close the keyboard and hide the counter. */
export function PracticeMenu({ turn: { reps }, room, toggleMenu }: TurnPartProps): ReactElement {
  const { t, number } = useTranslator()
  const { practice } = useStores()
  const isOver = usePractice(({ session }) => !isOpen(session))

  const stepper = (
    <Stepper
      testID="reps"
      shownValue={`${number(reps)}×`}
      less={{ label: t('reps.fewer'), disabled: isOver || reps <= MIN_REPS }}
      more={{ label: t('reps.more'), disabled: isOver || reps >= MAX_REPS }}
      onStep={(by) => practice.send({ type: 'changeReps', by })}
    />
  )
  const resetButton = (
    <Button
      small
      tone="plain"
      icon={room.dropsExample ? undefined : 'rotate-left'}
      label={t('practice.reset')}
      testID="reset-session"
      disabled={isOver}
      className={room.dropsExample ? 'flex-1' : ''}
      onPress={() => practice.send({ type: 'reset' }).then(toggleMenu)}
    />
  )

  if (room.dropsExample) {
    return (
      <Box className="flex-row items-center gap-3">
        {stepper}
        {resetButton}
      </Box>
    )
  }
  return (
    <Card selected tight>
      <Box className="gap-2 py-1">
        <Box className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Section title={t('reps.title')} />
          {stepper}
        </Box>
        {resetButton}
      </Box>
    </Card>
  )
}
