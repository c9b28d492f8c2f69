import type { LangCode } from '@vocab/core'
import { specialLettersOf } from '@vocab/core/grading'
import { memo, type ReactElement } from 'react'
import { ScrollView } from 'react-native'
import { Label } from '@/components/Label'
import { Box } from '@/components/primitives'
import { Touch } from '@/components/Touch'
import { useTranslator, WRITINGS } from '@/i18n'
import type { KeysField } from './keys/AppKeys'

/** A mark needs something to sit on. */
const shownForm = (letter: string): string => (/\p{M}/u.test(letter) ? `◌${letter}` : letter)

interface LetterKeysProps {
  lang: LangCode
  inOneRow: boolean
  field: KeysField
}

export const LetterKeys = memo(function LetterKeys({
  lang,
  inOneRow,
  field,
}: LetterKeysProps): ReactElement | null {
  const { t } = useTranslator()
  const letters = specialLettersOf(lang)
  if (letters.length === 0) return null

  function insert(letter: string): void {
    const { text, start, end } = field.read()
    const caret = start + letter.length
    field.edit({ text: text.slice(0, start) + letter + text.slice(end), start: caret, end: caret })
  }

  const keys = letters.map((letter) => (
    <Touch
      key={letter}
      aria-label={t('practice.insert', { letter })}
      testID={`letter-${letter}`}
      instant
      onPress={() => insert(letter)}
      className="min-h-11 min-w-11 items-center justify-center rounded-sm border-2 border-line bg-sunken active:bg-line"
    >
      <Label kind="title" writing={WRITINGS[lang]}>
        {shownForm(letter)}
      </Label>
    </Touch>
  ))
  if (!inOneRow) return <Box className="flex-1 flex-row flex-wrap gap-1">{keys}</Box>
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      className="shrink grow-0"
      contentContainerClassName="gap-1.5"
    >
      {keys}
    </ScrollView>
  )
})
