import { isUnlocked } from '@vocab/core'
import { memo, type ReactElement } from 'react'
import { Button } from '@/components/Button'
import { Icon } from '@/components/Icon'
import { Label } from '@/components/Label'
import { Box } from '@/components/primitives'
import { ProgressBar } from '@/components/ProgressBar'
import { useTranslator } from '@/i18n'
import { setMark, useMark } from '@/stores/marksStore'
import { pause } from '@/stores/practiceActions'
import { goHome, openPaywall } from '@/widgets/leave'
import type { Turn } from './turn'

const exit = (): Promise<void> => pause().then(goHome)

const FavoriteButton = memo(function FavoriteButton(
  props: Pick<Turn, 'word' | 'premium'>,
): ReactElement {
  const { word, premium } = props
  const { t } = useTranslator()
  const unlocked = isUnlocked('favorites', premium)
  const favorite = (useMark(word)?.favorite ?? false) && unlocked
  const label = t('word.favorite')
  return (
    <Box>
      <Button
        square
        icon="star"
        tone={favorite ? 'amber' : 'muted'}
        label={unlocked ? label : t('common.locked', { name: label })}
        testID="favorite"
        {...(unlocked && { role: 'checkbox', 'aria-checked': favorite })}
        onPress={unlocked ? () => setMark(word, { favorite: !favorite }) : openPaywall}
      />
      {!unlocked && (
        <Box
          testID="lock"
          className="pointer-events-none absolute -end-1 -top-1 rounded-pill bg-amber p-0.5"
        >
          <Icon name="lock" size={10} />
        </Box>
      )}
    </Box>
  )
})

interface PracticeHeaderProps {
  turn: Turn
  menuOpen: boolean
  onToggleMenu: () => void
}

export function PracticeHeader({
  turn,
  menuOpen,
  onToggleMenu,
}: PracticeHeaderProps): ReactElement {
  const { t } = useTranslator()
  const { index, wordIds } = turn.session
  const total = wordIds.length
  return (
    <Box className="flex-row items-center gap-2">
      <Button
        square
        tone="plain"
        icon="xmark"
        label={t('practice.exit')}
        testID="exit-session"
        onPress={exit}
      />
      <Box className="flex-1 gap-0.5">
        <Label
          kind="caption"
          color="ink-soft"
          role="heading"
          aria-level={1}
          testID="progress"
          className="text-center"
        >
          {t('common.fraction', { done: turn.finished ? index : index + 1, total })}
        </Label>
        <ProgressBar label={t('practice.progress')} value={index} max={total} />
      </Box>
      <FavoriteButton word={turn.word} premium={turn.premium} />
      <Button
        square
        tone={menuOpen ? 'select' : 'plain'}
        icon="sliders"
        label={t('practice.menu')}
        aria-expanded={menuOpen}
        testID="practice-menu"
        onPress={onToggleMenu}
      />
    </Box>
  )
}
