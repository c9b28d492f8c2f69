import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { useTranslator } from '@/i18n'
import { markKnown, reveal, skip } from '@/stores/practiceActions'
import type { TurnProps } from './turn'

export function WordActions({ turn, compact }: TurnProps): ReactElement {
  const { t } = useTranslator()
  // While a finished word is shown, these would act on the next one, unseen.
  const common = {
    small: true,
    square: compact,
    tone: 'plain',
    disabled: turn.finished !== null,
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
        onPress={() => markKnown(turn.word)}
      />
    </View>
  )
}
