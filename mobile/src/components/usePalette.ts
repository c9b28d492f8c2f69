import { palettes, type Palette } from '@vocab/theme'
import { useColorScheme } from 'react-native'

/** For props that take a colour and no class. */
export const usePalette = (): Palette => palettes[useColorScheme() === 'dark' ? 'dark' : 'light']
