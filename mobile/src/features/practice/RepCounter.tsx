import type { ReactElement } from 'react'
import { Label } from '@/components/Label'
import { LiveRegion } from '@/components/LiveRegion'
import { Box } from '@/components/primitives'
import { Touch } from '@/components/Touch'
import { useTranslator } from '@/i18n'

interface RepCounterProps {
  done: number
  reps: number
  isCompact: boolean
  onPress(): void
}

/** Shows the repetitions done, and is the short way to the stepper that changes them. */
export function RepCounter({ done, reps, isCompact, onPress }: RepCounterProps): ReactElement {
  const { t } = useTranslator()
  const text = t('reps.counter', { done, reps })
  return (
    <Touch
      aria-label={`${t('reps.title')}: ${text}`}
      onPress={onPress}
      className={`min-h-11 min-w-11 justify-center active:opacity-60 ${isCompact ? '-my-2' : ''}`}
    >
      <LiveRegion
        says={text}
        className={isCompact ? 'items-center' : 'flex-row items-center gap-2'}
      >
        <Box className="flex-row gap-1">
          {Array.from({ length: reps }, (_, pip) => (
            <Box
              key={pip}
              testID={pip < done ? 'pip-done' : 'pip'}
              className={`rounded-pill border-2 ${isCompact ? 'h-2.5 w-2.5' : 'h-4 w-4'} ${pip < done ? 'border-primary bg-primary-bright' : 'border-outline bg-surface'}`}
            />
          ))}
        </Box>
        <Label
          kind={isCompact ? 'caption' : 'strong'}
          color={done === reps ? 'primary-ink' : 'ink'}
          testID="rep-counter"
        >
          {text}
        </Label>
      </LiveRegion>
    </Touch>
  )
}
