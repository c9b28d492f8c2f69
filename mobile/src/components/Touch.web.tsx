import type { ReactElement, Ref } from 'react'
import type { TouchProps } from './Touch'
import { usePress } from './usePress'

/** A real button takes Enter and Space in every role. A disabled one keeps the focus that it has. */
export function Touch(all: TouchProps): ReactElement {
  const { onPress, instant, disabled, role = 'button', testID, className = '', ref, ...props } = all
  const { press, isResting } = usePress({ onPress, instant, role })
  return (
    <button
      type="button"
      role={role}
      ref={ref as Ref<HTMLButtonElement>}
      data-testid={testID}
      aria-disabled={disabled}
      className={`box ${instant ? 'instant' : 'guarded'} ${isResting ? 'pointer-events-none' : ''} ${className}`}
      onClick={disabled ? undefined : press}
      {...props}
    />
  )
}
