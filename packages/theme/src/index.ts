/** Colours by role. White text stands only on fills that are dark enough for WCAG AA. */
const light = {
  page: '#f7fafc',
  surface: '#ffffff',
  sunken: '#eef5fb',
  line: '#d7e2ee',
  outline: '#7d8da3',
  scrim: '#172033',
  ink: '#172033',
  'ink-soft': '#5b6577',
  'on-fill': '#ffffff',
  'on-fill-edge': '#c9e4b6',
  'on-amber': '#172033',
  primary: '#2e8500',
  'primary-edge': '#236600',
  'primary-bright': '#58cc02',
  'primary-tint': '#ecffe4',
  'primary-ink': '#2b7000',
  select: '#0a78b5',
  'select-edge': '#0d8fcb',
  'select-bright': '#1cb0f6',
  'select-tint': '#e3f5fe',
  'select-ink': '#086a99',
  danger: '#ff4b4b',
  'danger-tint': '#ffeeee',
  'danger-ink': '#bd1c1c',
  amber: '#ffb020',
  'amber-tint': '#fff5dc',
  'amber-ink': '#855400',
  flame: '#e86a00',
}

export type ColorRole = keyof typeof light
export type Palette = Record<ColorRole, string>

const dark: Palette = {
  ...light,
  page: '#111a22',
  surface: '#1a2631',
  sunken: '#233240',
  line: '#354859',
  outline: '#7f92a8',
  scrim: '#000000',
  ink: '#f1f6fa',
  'ink-soft': '#a9b8c8',
  'primary-tint': '#1d3619',
  'primary-ink': '#8fe04f',
  'select-edge': '#2fa8e6',
  'select-tint': '#13354a',
  'select-ink': '#72cdfb',
  'danger-tint': '#432026',
  'danger-ink': '#ff9c9c',
  'amber-tint': '#3b2f12',
  'amber-ink': '#ffcb66',
  flame: '#ff9430',
}

export const palettes = { light, dark }

export const motionMs = { quick: 120, usual: 220, slow: 320 } as const

export const radii = { sm: 10, md: 16, lg: 24, xl: 32, pill: 999 } as const

/** Size and line height, in px at the default text size. */
export const typeScale = {
  xs: [12, 16],
  sm: [14, 20],
  md: [16, 22],
  lg: [18, 26],
  xl: [24, 32],
  '2xl': [32, 42],
} as const

export const SPACE_STEP = 4
export const COLUMN_WIDTH = 560
