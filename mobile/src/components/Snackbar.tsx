import { useEffect, type ReactElement } from 'react'
import { Icon } from './Icon'
import { Label } from './Label'
import { LiveRegion } from './LiveRegion'
import { useHoldOnChange } from './pressGuard'
import { Touch } from './Touch'

interface SnackbarProps {
  message: string
  action: { label: string; testID: string; onPress: () => unknown }
  durationMs: number
  onTimeUp: () => unknown
  /** Where there is no room for a line of its own. The message is still read out. */
  actionOnly?: boolean
}

export function Snackbar(props: SnackbarProps): ReactElement {
  const { message, action, durationMs, onTimeUp, actionOnly } = props
  useHoldOnChange('buttons')
  useEffect(() => {
    const timer = setTimeout(onTimeUp, durationMs)
    return () => clearTimeout(timer)
  }, [durationMs, onTimeUp])

  return (
    <LiveRegion
      role="alert"
      says={message}
      className={`flex-row items-center justify-between rounded-md bg-ink ${actionOnly ? '' : 'ps-4'}`}
    >
      {!actionOnly && (
        <Label kind="note" color="surface">
          {message}
        </Label>
      )}
      <Touch
        testID={action.testID}
        aria-label={actionOnly ? `${action.label}: ${message}` : undefined}
        onPress={action.onPress}
        className="min-h-11 flex-row items-center gap-1.5 px-3 active:opacity-70"
      >
        <Icon name="rotate-left" color="surface" size={12} />
        <Label kind="note" color="surface" className="underline">
          {action.label}
        </Label>
      </Touch>
    </LiveRegion>
  )
}
