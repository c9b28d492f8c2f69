import type { ReactElement, ReactNode } from 'react'
import { Modal, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Directed } from './Directed'
import { Label } from './Label'
import { useHoldOnChange } from './pressGuard'
import { usePress } from './usePress'
import { useReducedMotion } from './useReducedMotion'
import { useWriting } from './writing'

interface SheetProps {
  title: string
  onClose: () => void
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode
  children: ReactNode
}

export function Sheet({ title, onClose, footer, children }: SheetProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets()
  const backdrop = usePress({ onPress: onClose })
  useHoldOnChange('everything', title)
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <Directed dir={useWriting().dir} className="flex-1 items-center justify-end">
        <View
          className="absolute inset-0 bg-scrim opacity-50"
          onStartShouldSetResponder={backdrop.isAllowed}
          onResponderRelease={backdrop.press}
        />
        {/* A browser's focus starts here, and not on a button that discards something. */}
        <View
          tabIndex={-1}
          className="w-full max-w-column shrink rounded-t-xl bg-surface web:outline-none"
          style={{ marginTop: top + 24, paddingBottom: bottom }}
        >
          <ScrollView tabIndex={0} contentContainerClassName="gap-3 p-5">
            <Label kind="title" role="heading" aria-level={2} fits={title} margins={40}>
              {title}
            </Label>
            {children}
          </ScrollView>
          {footer && <View className="gap-2 border-t-2 border-line px-5 py-3">{footer}</View>}
        </View>
      </Directed>
    </Modal>
  )
}
