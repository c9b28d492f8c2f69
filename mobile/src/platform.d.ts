import 'react-native'

// Props that react-native-web passes to the DOM, and that the phone ignores.
declare module 'react-native' {
  interface WebProps {
    lang?: string
    dir?: 'ltr' | 'rtl'
    'aria-level'?: number
    onKeyDown?: (event: KeyboardEvent) => void
    onMouseDown?: (event: MouseEvent) => void
  }
  /* eslint-disable @typescript-eslint/no-empty-object-type */
  interface ViewProps extends WebProps {}
  interface TextProps extends WebProps {}
  /* eslint-enable @typescript-eslint/no-empty-object-type */
}
