import type { ReactElement } from 'react'
import { Button } from './Button'
import { Label } from './Label'
import { Box } from './primitives'

interface StepperProps {
  /** The buttons' test ids are this with `-less` and `-more`. */
  testID: string
  shownValue: string
  less: { label: string; disabled: boolean }
  more: { label: string; disabled: boolean }
  onStep: (by: number) => unknown
}

export function Stepper({ testID, shownValue, less, more, onStep }: StepperProps): ReactElement {
  return (
    <Box className="flex-row items-center">
      <Button
        square
        tone="plain"
        icon="minus"
        testID={`${testID}-less`}
        onPress={() => onStep(-1)}
        {...less}
      />
      <Label
        kind="heading"
        aria-live="polite"
        testID={`${testID}-value`}
        className="min-w-10 px-1 text-center"
      >
        {shownValue}
      </Label>
      <Button
        square
        tone="plain"
        icon="plus"
        testID={`${testID}-more`}
        onPress={() => onStep(1)}
        {...more}
      />
    </Box>
  )
}
