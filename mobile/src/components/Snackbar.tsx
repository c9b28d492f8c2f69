import { useEffect, type ReactElement } from 'react'
import { Label } from './Label'
import { Spoken } from './Spoken'
import { Touch } from './Touch'

interface SnackbarProps {
  message: string
  action: { label: string; testID: string; onPress: () => unknown }
  durationMs: number
  onTimeUp: () => unknown
}

export function Snackbar({ message, action, durationMs, onTimeUp }: SnackbarProps): ReactElement {
  useEffect(() => {
    const timer = setTimeout(onTimeUp, durationMs)
    return () => clearTimeout(timer)
  }, [durationMs, onTimeUp])

  return (
    <Spoken
      role="alert"
      says={message}
      className="flex-row items-center justify-between rounded-md bg-ink ps-4"
    >
      <Label kind="note" color="surface">
        {message}
      </Label>
      <Touch
        testID={action.testID}
        onPress={action.onPress}
        className="min-h-11 justify-center px-4 active:opacity-70"
      >
        <Label kind="strong" color="surface" className="underline">
          {action.label}
        </Label>
      </Touch>
    </Spoken>
  )
}
