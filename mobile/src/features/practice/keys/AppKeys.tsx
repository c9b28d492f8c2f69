import type { KeyedLang } from '@vocab/core'
import { BACKSPACE, CHECK, LAYOUTS, nextKey, pressKey, type FieldText } from '@vocab/core/keys'
import { memo, useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react'
import { useWindowDimensions } from 'react-native'
import { Directed } from '@/components/Directed'
import { Icon } from '@/components/Icon'
import { Label } from '@/components/Label'
import { Box, Span } from '@/components/primitives'
import { Touch } from '@/components/Touch'
import { useTranslator, WRITINGS, type MessageKey } from '@/i18n'
import { Key } from './Key'
import { createKeyMarks } from './keyboard'

const LOW_WINDOW = 740
const REPEAT_AFTER_MS = 400
const REPEAT_EVERY_MS = 70
const FACE = 'flex-1 items-center justify-center rounded-sm border-b-2'
const PLAIN_FACE = `${FACE} border-outline bg-surface`
const DIM_FACE = `${FACE} border-outline bg-sunken`
const LETTER = 'text-[19px] font-semibold leading-[23px] text-ink'
const SOUND = 'h-[11px] text-[9px] font-semibold leading-[10px] text-ink-soft'

/** Signs that a screen reader passes over. */
const UNSPOKEN: Record<string, MessageKey> = {
  '-': 'keys.hyphen',
  ',': 'keys.comma',
  "'": 'keys.apostrophe',
  '\u094D': 'keys.virama',
  '\u093C': 'keys.nukta',
}

export interface KeysField {
  read(): FieldText
  edit(field: FieldText): void
  /** Calls back with the text now, and whenever it changes. */
  watch(listener: (text: string) => void): () => void
}

interface AppKeysProps {
  lang: KeyedLang
  field: KeysField
  /** The word that is in view to be copied. Its next key is marked. */
  copying: string | null
  onCheck(): unknown
  onClose(): unknown
}

export const AppKeys = memo(function AppKeys(props: AppKeysProps): ReactElement {
  const { lang, field, copying, onCheck, onClose } = props
  const { t } = useTranslator()
  const isLow = useWindowDimensions().height < LOW_WINDOW
  const [marks] = useState(createKeyMarks)
  const repeater = useRef<ReturnType<typeof setTimeout>>(undefined)

  useEffect(
    () => field.watch((text) => marks.mark(copying === null ? null : nextKey(text, copying))),
    [field, marks, copying],
  )
  const press = useCallback((key: string) => field.edit(pressKey(field.read(), key)), [field])
  const stopErasing = useCallback(() => clearTimeout(repeater.current), [])
  const startErasing = useCallback(() => {
    function erase(wait: number): void {
      press(BACKSPACE)
      stopErasing()
      repeater.current = setTimeout(() => erase(REPEAT_EVERY_MS), wait)
    }
    erase(REPEAT_AFTER_MS)
  }, [press, stopErasing])
  useEffect(() => stopErasing, [stopErasing])

  const height = !isLow ? 'h-[52px]' : LAYOUTS[lang].length > 4 ? 'h-[38px]' : 'h-11'
  const letterRows = useMemo(
    () =>
      LAYOUTS[lang].map((row, rowIndex) => (
        <Box key={rowIndex} className={`flex-row justify-center ${height}`}>
          {row.map(({ letter, sound }) => (
            <Key
              key={letter}
              value={letter}
              label={UNSPOKEN[letter] ? t(UNSPOKEN[letter]) : `${letter} ${sound}`}
              testID={`letter-${letter}`}
              className="max-w-[10%] flex-1 p-[1px]"
              marks={marks}
              onDown={press}
            >
              <Box className={PLAIN_FACE}>
                <Span {...WRITINGS[lang]} allowFontScaling={false} className={LETTER}>
                  {/\p{M}/u.test(letter) ? `◌${letter}` : letter}
                </Span>
                <Span allowFontScaling={false} className={SOUND}>
                  {sound}
                </Span>
              </Box>
            </Key>
          ))}
        </Box>
      )),
    [lang, height, marks, press, t],
  )

  return (
    <Directed
      dir="ltr"
      role="group"
      aria-label={t('keys.title')}
      testID="app-keys"
      className="bg-line p-0.5"
    >
      {letterRows}
      <Box className={`flex-row ${isLow ? 'h-11' : height}`}>
        <Touch
          aria-label={t('keys.useSystem')}
          testID="system-keyboard"
          className="w-14 p-[1px] active:pt-[3px]"
          onPress={onClose}
        >
          <Box className={DIM_FACE}>
            <Icon name="keyboard" />
          </Box>
        </Touch>
        <Key
          value=" "
          label={t('keys.space')}
          testID="key-space"
          className="flex-1 p-[1px]"
          marks={marks}
          onDown={press}
        >
          <Box className={PLAIN_FACE}>
            <Label kind="caption" color="ink-soft" maxFontSizeMultiplier={1}>
              {t('keys.space')}
            </Label>
          </Box>
        </Key>
        <Key
          value={BACKSPACE}
          label={t('keys.backspace')}
          testID="key-backspace"
          className="w-14 p-[1px]"
          marks={marks}
          onDown={startErasing}
          onUp={stopErasing}
        >
          <Box className={DIM_FACE}>
            <Icon name="delete-left" />
          </Box>
        </Key>
        <Key
          value={CHECK}
          label={t('practice.check')}
          testID="check"
          className="min-w-20 p-[1px]"
          marks={marks}
          onDown={onCheck}
        >
          <Box className={`${FACE} border-primary-edge bg-primary px-3`}>
            <Label kind="note" color="on-fill">
              {t('practice.check')}
            </Label>
          </Box>
        </Key>
      </Box>
    </Directed>
  )
})
