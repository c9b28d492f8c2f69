import { createContext, use } from 'react'
import { Platform, type TextStyle } from 'react-native'

/** The language tag and direction of a piece of text. */
export interface Writing {
  lang: string
  dir: 'ltr' | 'rtl'
}

export const WritingContext = createContext<Writing>({ lang: 'en', dir: 'ltr' })

/** The interface's own language and direction. */
export const useWriting = (): Writing => use(WritingContext)

// iOS has no language tag for text, so the font is what picks each country's forms of a character.
const IOS_FONTS: Record<string, string> = {
  ja: 'Hiragino Sans',
  ko: 'Apple SD Gothic Neo',
  'zh-Hans': 'PingFang SC',
}

export const writingStyle = ({ lang, dir }: Writing): TextStyle | undefined =>
  Platform.OS === 'ios' ? { writingDirection: dir, fontFamily: IOS_FONTS[lang] } : undefined
