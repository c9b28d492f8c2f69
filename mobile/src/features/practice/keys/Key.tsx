import { useEffect, useRef, useState, type ReactElement } from 'react'
import { Animated, StyleSheet, View } from 'react-native'
import { usePressGuard } from '@/components/pressGuard'
import { useFingers } from './useFingers'
import type { KeyProps } from './keyboard'

/** Touch events, not Pressable: only one view at a time can be the responder. */
export function Key(props: KeyProps): ReactElement {
  const { value, label, testID, className, marks, onDown, onUp, children } = props
  const guard = usePressGuard()
  const [markOpacity] = useState(() => new Animated.Value(0))
  const [depth] = useState(() => new Animated.Value(0))
  useEffect(
    () => marks.onMark(value, (isMarked) => markOpacity.setValue(Number(isMarked))),
    [marks, value, markOpacity],
  )

  function down(): void {
    if (guard?.allows(true) === false) return
    depth.setValue(2)
    onDown(value)
  }

  function up(): void {
    depth.setValue(0)
    onUp?.()
  }

  const view = useRef<View>(null)
  const { onTouchStart, onTouchEnd } = useFingers(view, { down, up })

  return (
    <View
      ref={view}
      accessible
      role="button"
      aria-label={label}
      testID={testID}
      className={className}
      onTouchStart={onTouchStart}
      onTouchEnd={onTouchEnd}
      onTouchCancel={onTouchEnd}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => (down(), up())}
    >
      <Animated.View style={{ flex: 1, transform: [{ translateY: depth }] }}>
        {children}
        <Animated.View
          testID="key-mark"
          style={[StyleSheet.absoluteFill, { opacity: markOpacity }]}
        >
          <View className="flex-1 rounded-sm border-[3px] border-select-edge" />
        </Animated.View>
      </Animated.View>
    </View>
  )
}
