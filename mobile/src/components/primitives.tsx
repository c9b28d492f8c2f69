/** Plain layout and text. Use `View` itself where layout events or the responder system are needed. */
export { Text as Span, View as Box } from 'react-native'
