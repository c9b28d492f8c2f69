import { memo, type ReactElement } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { useTranslator } from '@/i18n'
import { markKnown, reveal, skip } from '@/stores/practiceActions'

interface WordActionsProps {
  compact: boolean
  /** While a finished word is shown, these would act on the next one, unseen. */
  disabled?: boolean
}

export const WordActions = memo(function WordActions(props: WordActionsProps): ReactElement {
  const { compact, disabled } = props
  const { t } = useTranslator()
  const common = {
    small: true,
    square: compact,
    tone: 'plain',
    disabled,
    className: compact ? '' : 'grow',
  } as const
  return (
    <View className={`flex-row ${compact ? 'gap-1' : 'flex-wrap gap-2'}`}>
      <Button
        {...common}
        icon="eye"
        label={t('practice.reveal')}
        testID="reveal"
        onPress={reveal}
      />
      <Button
        {...common}
        icon="forward-step"
        label={t('practice.skip')}
        testID="skip"
        onPress={skip}
      />
      <Button
        {...common}
        icon="circle-check"
        label={t('practice.markKnown')}
        testID="mark-known"
        onPress={markKnown}
      />
    </View>
  )
})
