import { createContext, type PropsWithChildren, type ReactElement } from 'react'
import { Platform, type TextStyle } from 'react-native'
import { useTextScale } from './useTextScale'

const LIMIT = 1.15

/** What to multiply a type size by. Null leaves it to the learner's setting. */
export const TextScaleContext = createContext<number | null>(null)

export const scaledType = (
  [size, lineHeight]: readonly [number, number],
  by: number,
): TextStyle => ({
  fontSize: size * by,
  // A browser reads a bare number as a multiple of the size.
  lineHeight: Platform.OS === 'web' ? lineHeight / size : lineHeight * by,
})

/** For controls that cannot scroll: at full scale they would leave no room for what they control. */
export function LimitTextScale({
  when = true,
  children,
}: PropsWithChildren<{ when?: boolean }>): ReactElement {
  const scale = useTextScale()
  // A phone applies the learner's scale on top of any size, and a browser does not for pixels.
  const by = Platform.OS === 'web' ? LIMIT : LIMIT / scale
  return <TextScaleContext value={when && scale > LIMIT ? by : null}>{children}</TextScaleContext>
}
