import type { TurnAction } from '@vocab/core'
import { memo, type ReactElement } from 'react'
import { useWindowDimensions } from 'react-native'
import { Button } from '@/components/Button'
import { Box } from '@/components/primitives'
import { useTranslator } from '@/i18n'
import type { TurnProps } from './turnProps'

const MIN_WIDTH_FOR_ICONS = 390

const BUTTONS = [
  { action: 'reveal', icon: 'eye', testID: 'reveal' },
  { action: 'skip', icon: 'forward-step', testID: 'skip' },
  { action: 'markKnown', icon: 'circle-check', testID: 'mark-known' },
] as const

interface WordActionsProps extends Pick<TurnProps, 'press'> {
  /** The others stay in their places, disabled. */
  actions: readonly TurnAction[]
  isCramped: boolean
}

export const WordActions = memo(function WordActions(props: WordActionsProps): ReactElement {
  const { actions, isCramped, press } = props
  const { t } = useTranslator()
  // Three labels fit in one row of a narrow phone only without their icons.
  const isWide = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS
  return (
    <Box className={`flex-row ${isCramped ? 'gap-1' : 'flex-wrap gap-2'}`}>
      {BUTTONS.map(({ action, icon, testID }) => {
        const square = isCramped && action !== 'reveal'
        return (
          <Button
            key={action}
            small
            square={square}
            tone="plain"
            icon={square || (isWide && !isCramped) ? icon : undefined}
            label={t(`practice.${action}`)}
            testID={testID}
            disabled={!actions.includes(action)}
            className={isCramped ? '' : 'grow'}
            onPress={() => press({ type: action })}
          />
        )
      })}
    </Box>
  )
})
