import type { ReactElement } from 'react'
import type { AppearProps } from './Appear'

const CLASSES = { pop: 'appear-pop', shake: 'appear-shake', rise: 'appear-rise' }

export function Appear({ motion, children }: AppearProps): ReactElement {
  return <div className={`box max-w-full ${CLASSES[motion]}`}>{children}</div>
}
