import { motionMs } from '@vocab/theme'
import { useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { Animated, Easing } from 'react-native'
import { useReducedMotion } from './useReducedMotion'

export interface AppearProps {
  motion: 'pop' | 'shake' | 'rise'
  children: ReactNode
}

function transformOf(motion: AppearProps['motion'], time: Animated.Value): object {
  const through = (...outputRange: number[]): Animated.AnimatedInterpolation<number> =>
    time.interpolate({
      inputRange: outputRange.map((_, n) => n / (outputRange.length - 1)),
      outputRange,
    })
  if (motion === 'pop') return { transform: [{ scale: through(0.8, 1.06, 1) }] }
  if (motion === 'rise') return { transform: [{ translateY: through(12, 0) }] }
  return { transform: [{ translateX: through(0, -5, 5, -3, 0) }] }
}

/** Moves its children once, as it mounts. They can be read from the first frame. */
export function Appear({ motion, children }: AppearProps): ReactElement {
  const isReduced = useReducedMotion()
  const [time] = useState(() => new Animated.Value(1))
  useEffect(() => {
    if (isReduced) return
    time.setValue(0)
    const duration = motion === 'rise' ? motionMs.slow : motionMs.usual
    const easing = Easing.out(Easing.quad)
    const animation = Animated.timing(time, { toValue: 1, duration, easing, useNativeDriver: true })
    animation.start()
    return () => animation.stop()
  }, [isReduced, motion, time])
  return (
    <Animated.View style={[{ maxWidth: '100%' }, transformOf(motion, time)]}>
      {children}
    </Animated.View>
  )
}
