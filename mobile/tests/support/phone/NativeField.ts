import { Platform, StyleSheet, TextInput } from 'react-native'
import { NativeView, type NativeProps } from './NativeView'

export const keyboard = { isUp: false }

/** The shadow nodes send the `text` prop again when it changes, and also when its colour does. */
const contentOf = ({ text, style }: NativeProps) =>
  text ? `${text} ${StyleSheet.flatten(style).color}` : ''

/**
 * The native half of a text field, after RCTTextInputComponentView.mm and ReactEditText.kt. React
 * Native's real TextInput drives it. It keeps its own text and counts each edit, and it discards
 * whatever JavaScript sends with an older count.
 */
export class NativeField extends NativeView {
  hostName = 'TextInput'
  text: string = this.props.text ?? ''
  selection = { start: this.text.length, end: this.text.length }
  hasFocus = false
  private eventCount = 0
  private appliedProps = this.props
  private commands: [string, unknown[]][] = []
  private nextFrame: ReturnType<typeof setTimeout> | undefined

  focus() {
    TextInput.State.focusTextInput(this as never)
  }

  blur() {
    TextInput.State.blurTextInput(this as never)
  }

  receiveCommand(name: string, args: unknown[]) {
    this.commands.push([name, args])
    this.awaitFrame()
  }

  componentDidUpdate(earlier: NativeProps) {
    super.componentDidUpdate(earlier)
    this.awaitFrame()
  }

  componentWillUnmount() {
    super.componentWillUnmount()
    clearTimeout(this.nextFrame)
    if (this.hasFocus) keyboard.isUp = false
  }

  /** The keyboard changes the text. */
  edit(text: string, caret = text.length) {
    this.text = text
    this.eventCount += 1
    this.props.onChange({ nativeEvent: { text, eventCount: this.eventCount } })
    this.select(caret)
  }

  select(start: number, end = start) {
    this.selection = { start, end }
    this.props.onSelectionChange({ nativeEvent: { selection: this.selection } })
  }

  pressKey(key: string) {
    const { start, end } = this.selection
    this.props.onKeyPress?.({ nativeEvent: { key } })
    this.edit(this.text.slice(0, start) + key + this.text.slice(end), start + key.length)
  }

  pressEnter() {
    this.props.onSubmitEditing?.({ nativeEvent: { text: this.text } })
    if (this.props.submitBehavior !== 'submit') this.blur()
  }

  private awaitFrame() {
    this.nextFrame ??= setTimeout(() => {
      this.nextFrame = undefined
      // Android's MountItemDispatcher runs a frame's commands before its new props.
      if (Platform.OS === 'ios') this.applyProps()
      for (const [name, args] of this.commands.splice(0)) this.run(name, args)
      this.applyProps()
    })
  }

  private applyProps() {
    const { text = '', mostRecentEventCount } = this.props
    if (contentOf(this.props) !== contentOf(this.appliedProps))
      this.setText(mostRecentEventCount, text)
    this.appliedProps = this.props
  }

  private run(command: string, args: unknown[]) {
    if (command === 'setTextAndSelection') return this.setText(...(args as [number, string]))
    this.hasFocus = command === 'focus'
    keyboard.isUp = this.hasFocus && this.appliedProps.showSoftInputOnFocus !== false
    this.props[this.hasFocus ? 'onFocus' : 'onBlur']({ nativeEvent: {} })
  }

  private setText(eventCount: number, text: string | null, start = -1, end = -1) {
    if (eventCount !== this.eventCount) return
    if (text !== null && text !== this.text) {
      this.text = text
      this.selection = { start: text.length, end: text.length }
    }
    if (start >= 0) this.selection = { start, end }
  }
}
