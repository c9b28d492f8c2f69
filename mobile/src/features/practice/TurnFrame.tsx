import type { ReactElement, ReactNode } from 'react'
import { View, type LayoutChangeEvent } from 'react-native'
import { LimitTextScale } from '@/components/LimitTextScale'
import { UndoBar } from '@/widgets/UndoBar'
import { PracticeHeader } from './PracticeHeader'
import { PracticeMenu } from './PracticeMenu'
import type { TurnPartProps } from './turnProps'

interface TurnFrameProps extends TurnPartProps {
  onLayout(event: LayoutChangeEvent): void
  card: ReactNode
  /** The controls that answer. */
  children: ReactNode
}

/** The menu and Undo take their room from the card, so that no control moves under a finger. */
export function TurnFrame({ onLayout, card, children, ...props }: TurnFrameProps): ReactElement {
  const { isCramped, isShort } = props.room
  const spacing = isCramped ? 'gap-1 px-2 py-1' : isShort ? 'gap-2 px-3 py-2' : 'gap-3 px-4 py-3'
  return (
    <View testID="turn" className={`flex-1 ${spacing}`} onLayout={onLayout}>
      <LimitTextScale>
        <PracticeHeader {...props} />
      </LimitTextScale>
      {card}
      {!isShort && <UndoBar />}
      <LimitTextScale when={isShort}>
        {props.menuOpen && <PracticeMenu {...props} />}
        {children}
      </LimitTextScale>
    </View>
  )
}
