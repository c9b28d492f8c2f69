import { ENDONYMS, LANGUAGES, type LangCode, type LanguagePair } from '@vocab/core'
import type { ReactElement } from 'react'
import { useWindowDimensions } from 'react-native'
import { Button } from '@/components/Button'
import { Label } from '@/components/Label'
import { LimitTextScale } from '@/components/LimitTextScale'
import { LiveRegion } from '@/components/LiveRegion'
import { Box } from '@/components/primitives'
import { Touch } from '@/components/Touch'
import { useTextScale } from '@/components/useTextScale'
import { useTranslator, WRITINGS } from '@/i18n'
import { pairInWords } from './pairInWords'

const MIN_WIDTH_FOR_LARGER_NAMES = 380
const MAX_SCALE_FOR_THREE_COLUMNS = 1.2

interface LanguageListProps {
  side: 'native' | 'target'
  chosen: LangCode | undefined
  onChoose: (lang: LangCode) => void
}

/** A table with no gaps, so that both lists fit the smallest phone at once. */
export function LanguageList({ side, chosen, onChoose }: LanguageListProps): ReactElement {
  const { t } = useTranslator()
  const title = t(`pair.${side}`)
  const kind = useWindowDimensions().width >= MIN_WIDTH_FOR_LARGER_NAMES ? 'note' : 'caption'
  const share = useTextScale() > MAX_SCALE_FOR_THREE_COLUMNS ? 'min-w-[50%]' : 'min-w-[33%]'

  function cell(lang: LangCode): ReactElement {
    const isChosen = lang === chosen
    const name = t(`language.${lang}`)
    return (
      <Touch
        key={lang}
        role="radio"
        aria-checked={isChosen}
        testID={`${side}-${lang}`}
        onPress={() => onChoose(lang)}
        className={`min-h-11 ${share} grow items-center justify-center rounded-sm active:opacity-60 ${isChosen ? 'bg-select' : 'bg-surface'}`}
      >
        <Label kind={kind} color={isChosen ? 'on-fill' : 'ink'} writing={WRITINGS[lang]}>
          {ENDONYMS[lang]}
        </Label>
        {name.toLowerCase() !== ENDONYMS[lang].toLowerCase() && (
          <Label kind="fine" color={isChosen ? 'on-fill' : 'ink-soft'} className="text-center">
            {name}
          </Label>
        )}
      </Touch>
    )
  }

  return (
    <Box>
      <Label kind="strong" role="heading" aria-level={2} className="px-2">
        {title}
      </Label>
      <Box
        role="radiogroup"
        aria-label={title}
        className="flex-row flex-wrap overflow-hidden rounded-md border-2 border-line bg-surface"
      >
        {LANGUAGES.map(cell)}
      </Box>
    </Box>
  )
}

interface PairFooterProps extends Partial<LanguagePair> {
  note: string
  testID: string
  onContinue: (pair: LanguagePair) => unknown
}

export function PairFooter(props: PairFooterProps): ReactElement {
  const { nativeLang, targetLang, note, testID, onContinue } = props
  const translator = useTranslator()
  const { t } = translator
  const isSame = nativeLang !== undefined && nativeLang === targetLang
  const pair = nativeLang && targetLang && !isSame ? { nativeLang, targetLang } : null
  const heading = pair ? pairInWords(translator, pair) : t(isSame ? 'pair.same' : 'pair.incomplete')
  return (
    <LimitTextScale>
      <Box className="flex-row flex-wrap items-center justify-end gap-x-2 border-t-2 border-line bg-surface px-3 py-1">
        <LiveRegion says={heading} className="min-h-14 shrink grow basis-32 justify-center">
          <Label
            kind="note"
            color={isSame ? 'danger-ink' : pair ? 'ink' : 'ink-soft'}
            testID={isSame ? 'pair-error' : 'chosen-pair'}
          >
            {heading}
          </Label>
          {pair && (
            <Label kind="fine" color="ink-soft">
              {note}
            </Label>
          )}
        </LiveRegion>
        <Button
          label={t('common.continue')}
          testID={testID}
          disabled={!pair}
          onPress={() => pair && onContinue(pair)}
        />
      </Box>
    </LimitTextScale>
  )
}
