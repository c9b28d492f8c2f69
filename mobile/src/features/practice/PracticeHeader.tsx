import { isUnlocked, type Word } from '@vocab/core'
import { memo, useCallback, type ReactElement } from 'react'
import { Button } from '@/components/Button'
import { Label } from '@/components/Label'
import { Box } from '@/components/primitives'
import { ProgressBar } from '@/components/ProgressBar'
import { useTranslator } from '@/i18n'
import { setFavorite, useMark } from '@/stores/marks'
import { usePreference } from '@/stores/preferences'
import { MUTED } from '@/stores/tables'
import { useStores } from '@/stores/useStores'
import { goHome, openPaywall } from '@/widgets/leave'
import { LockBadge } from '@/widgets/LockBadge'
import { UndoBar, useUndoOffer } from '@/widgets/UndoBar'
import type { TurnPartProps } from './turnProps'

const FavoriteButton = memo(function FavoriteButton(props: {
  word: Word
  premium: boolean
}): ReactElement {
  const { word, premium } = props
  const { t } = useTranslator()
  const stores = useStores()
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
        onPress={unlocked ? () => setFavorite(stores, word, !favorite) : openPaywall}
      />
      {!unlocked && <LockBadge />}
    </Box>
  )
})

const MuteButton = memo(function MuteButton(): ReactElement {
  const [isMuted, setMuted] = usePreference(MUTED, false)
  return (
    <Button
      square
      role="switch"
      aria-checked={!isMuted}
      icon={isMuted ? 'volume-xmark' : 'volume-high'}
      tone={isMuted ? 'muted' : 'plain'}
      label={useTranslator().t('sound.title')}
      testID="mute"
      onPress={() => setMuted(!isMuted)}
    />
  )
})

export function PracticeHeader(props: TurnPartProps): ReactElement {
  const { turn, room, sound, premium, menuOpen, toggleMenu } = props
  const { t } = useTranslator()
  const { practice } = useStores()
  const { done, position, total } = turn.progress
  const showsUndo = useUndoOffer() !== null && room.isShort
  const exit = useCallback(() => practice.send({ type: 'pause' }).then(goHome), [practice])
  return (
    <Box className={`flex-row items-center ${room.isCramped ? 'gap-1' : 'gap-2'}`}>
      <Button
        square
        tone="plain"
        icon="xmark"
        label={t('practice.exit')}
        testID="exit-session"
        onPress={exit}
      />
      <Box className="flex-1 gap-0.5 px-0.5">
        <Label
          kind="caption"
          color="ink-soft"
          role="heading"
          aria-level={1}
          testID="progress"
          className="text-center"
        >
          {t('common.fraction', { done: position, total })}
        </Label>
        <ProgressBar label={t('practice.progress')} value={done} max={total} />
      </Box>
      {showsUndo ? (
        <UndoBar actionOnly />
      ) : (
        <>
          {sound.hasVoice && <MuteButton />}
          <FavoriteButton word={turn.word} premium={premium} />
        </>
      )}
      <Button
        square
        tone={menuOpen ? 'select' : 'plain'}
        icon="sliders"
        label={t('practice.menu')}
        aria-expanded={menuOpen}
        testID="practice-menu"
        onPress={toggleMenu}
      />
    </Box>
  )
}
