import type { ReactElement } from 'react'
import { Button } from './Button'
import { Label } from './Label'
import { LiveRegion } from './LiveRegion'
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
        instant
        tone="plain"
        icon="minus"
        testID={`${testID}-less`}
        onPress={() => onStep(-1)}
        {...less}
      />
      <LiveRegion says={shownValue}>
        <Label kind="heading" testID={`${testID}-value`} className="min-w-10 px-1 text-center">
          {shownValue}
        </Label>
      </LiveRegion>
      <Button
        square
        instant
        tone="plain"
        icon="plus"
        testID={`${testID}-more`}
        onPress={() => onStep(1)}
        {...more}
      />
    </Box>
  )
}
