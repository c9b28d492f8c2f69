import type { Offer } from '@vocab/core/turn'
import type { ReactElement } from 'react'
import { Button } from '@/components/Button'
import { useTranslator, type MessageKey } from '@/i18n'
import type { TurnProps } from './turnProps'

const OFFERS: Record<Offer, { label: MessageKey; testID: string }> = {
  claimKnowledge: { label: 'turn.claimKnowledge', testID: 'know-this' },
  hint: { label: 'turn.hint', testID: 'hint' },
  typo: { label: 'practice.typo', testID: 'typo' },
  synonym: { label: 'turn.synonym', testID: 'fits-too' },
}

export function OfferButton(props: TurnProps & { className?: string }): ReactElement | null {
  const {
    turn: { offer },
    sound: { canHear },
    press,
    className,
  } = props
  const { t } = useTranslator()
  if (!offer) return null
  const type = offer === 'typo' || offer === 'synonym' ? 'takeBackMiss' : offer
  return (
    <Button
      small
      tone="plain"
      icon={offer === 'hint' ? 'lightbulb' : undefined}
      label={t(OFFERS[offer].label)}
      testID={OFFERS[offer].testID}
      className={className}
      onPress={() => press({ type, canHear })}
    />
  )
}
