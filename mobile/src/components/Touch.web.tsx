import type { ReactElement, Ref } from 'react'
import type { TouchProps } from './Touch'

/** A real button takes Enter and Space in every role. A disabled one keeps the focus that it has. */
export function Touch(all: TouchProps): ReactElement {
  const { onPress, disabled, role = 'button', testID, className = '', ref, ...props } = all
  return (
    <button
      type="button"
      role={role}
      ref={ref as Ref<HTMLButtonElement>}
      data-testid={testID}
      aria-disabled={disabled}
      className={`box ${className}`}
      onClick={disabled ? undefined : () => void onPress()}
      {...props}
    />
  )
}
