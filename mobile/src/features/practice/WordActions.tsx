import { memo, type ReactElement } from 'react'
import { useWindowDimensions } from 'react-native'
import { Button } from '@/components/Button'
import { Box } from '@/components/primitives'
import { useTranslator } from '@/i18n'
import { markKnown, reveal, skip } from '@/stores/practiceActions'

const MIN_WIDTH_FOR_ICONS = 390

interface WordActionsProps {
  cramped: boolean
  /** While a finished word is shown, these would act on the next one, unseen. */
  disabled?: boolean
}

export const WordActions = memo(function WordActions(props: WordActionsProps): ReactElement {
  const { cramped, disabled } = props
  const { t } = useTranslator()
  // Three labels fit in one row of a narrow phone only without their icons.
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS || cramped
  const common = {
    small: true,
    square: cramped,
    tone: 'plain',
    disabled,
    className: cramped ? '' : 'grow',
  } as const
  return (
    <Box className={`flex-row ${cramped ? 'gap-1' : 'flex-wrap gap-2'}`}>
      <Button
        {...common}
        icon={hasIcons ? 'eye' : undefined}
        label={t('practice.reveal')}
        testID="reveal"
        onPress={reveal}
      />
      <Button
        {...common}
        icon={hasIcons ? 'forward-step' : undefined}
        label={t('practice.skip')}
        testID="skip"
        onPress={skip}
      />
      <Button
        {...common}
        icon={hasIcons ? 'circle-check' : undefined}
        label={t('practice.markKnown')}
        testID="mark-known"
        onPress={markKnown}
      />
    </Box>
  )
})
