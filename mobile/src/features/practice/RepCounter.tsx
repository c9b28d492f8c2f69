import type { ReactElement } from 'react'
import { Label } from '@/components/Label'
import { Box } from '@/components/primitives'
import { Spoken } from '@/components/Spoken'
import { Touch } from '@/components/Touch'
import { useTranslator } from '@/i18n'
import type { TurnProps } from './turn'

/** Shows the repetitions done, and is the short way to the stepper that changes them. */
export function RepCounter(props: TurnProps & { onPress: () => void }): ReactElement {
  const { turn, compact, onPress } = props
  const { t } = useTranslator()
  const reps = turn.finished?.reps ?? turn.session.reps
  const done = turn.finished?.reps ?? turn.session.repDone
  const text = t('reps.counter', { done, reps })
  return (
    <Touch
      aria-label={`${t('reps.title')}: ${text}`}
      onPress={onPress}
      className={`min-h-11 min-w-11 justify-center active:opacity-60 ${props.cramped ? '-my-2' : ''}`}
    >
      <Spoken says={text} className={compact ? 'items-center' : 'flex-row items-center gap-2'}>
        <Box className="flex-row gap-1">
          {Array.from({ length: reps }, (_, pip) => (
            <Box
              key={pip}
              testID={pip < done ? 'pip-done' : 'pip'}
              className={`rounded-pill border-2 ${compact ? 'h-3 w-3' : 'h-4 w-4'} ${pip < done ? 'border-primary-edge bg-primary' : 'border-outline bg-surface'}`}
            />
          ))}
        </Box>
        <Label
          kind={compact ? 'caption' : 'strong'}
          color={done === reps ? 'primary-ink' : 'ink'}
          testID="rep-counter"
        >
          {text}
        </Label>
      </Spoken>
    </Touch>
  )
}
