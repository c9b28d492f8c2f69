import type { ReactElement, ReactNode } from 'react'
import { Modal, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Directed } from './Directed'
import { Label } from './Label'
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
          className="absolute inset-0 bg-ink opacity-50"
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          className="w-full max-w-column shrink rounded-t-xl bg-surface"
          style={{ marginTop: top + 24, paddingBottom: bottom }}
        >
          <ScrollView contentContainerClassName="gap-3 p-5">
            <Label kind="title" role="heading" aria-level={2}>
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
