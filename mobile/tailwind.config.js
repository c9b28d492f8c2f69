const theme = require('../packages/theme/src')

const { palettes, motionMs, radii, typeScale, SPACE_STEP, COLUMN_WIDTH } = theme

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]))

const variablesOf = (palette) =>
  Object.fromEntries(Object.entries(palette).map(([role, color]) => [`--color-${role}`, color]))

const steps = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10, 11, 12, 14, 16, 20, 24, 32, 40, 56]

module.exports = {
  presets: [require('nativewind/preset')],
  content: ['./app/**/*.tsx', './src/**/*.{ts,tsx}'],
  // With 'media', NativeWind throws in a browser in development. No class is ever set: the colours
  // follow the system by the media query below.
  darkMode: 'class',
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variablesOf(palettes.light),
        '@media (prefers-color-scheme: dark)': { ':root': variablesOf(palettes.dark) },
      }),
  ],
  theme: {
    colors: {
      ...mapValues(palettes.light, (_, role) => `var(--color-${role})`),
      transparent: 'transparent',
    },
    borderRadius: mapValues(radii, (radius) => `${radius}px`),
    // Type is in rem and space in px: larger text must not push the margins out as well.
    fontSize: mapValues(typeScale, (sizes) => sizes.map((size) => `${size / 16}rem`)),
    spacing: Object.fromEntries(steps.map((step) => [step, `${step * SPACE_STEP}px`])),
    extend: {
      maxWidth: { column: `${COLUMN_WIDTH}px` },
      transitionDuration: mapValues(motionMs, (ms) => `${ms}ms`),
    },
  },
}
