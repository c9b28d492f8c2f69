import { colors } from '@vocab/theme'
import { memo, type ReactElement, type Ref } from 'react'
import { TextInput, type TextInputProps } from 'react-native'
import { useWriting, writingStyle, type Writing } from './writing'

interface TextFieldProps extends TextInputProps {
  label: string
  writing?: Writing
  ref?: Ref<TextInput>
}

/** A field that leaves typed text alone: no capitals, corrections or suggestions. */
export const TextField = memo(function TextField(props: TextFieldProps): ReactElement {
  const ownWriting = useWriting()
  const { label, writing = ownWriting, className = '', ...input } = props
  return (
    <TextInput
      aria-label={label}
      {...writing}
      style={writingStyle(writing)}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      placeholderTextColor={colors['ink-soft']}
      className={`min-h-12 min-w-0 rounded-md border-2 border-outline bg-surface px-3 text-[1.125rem] font-semibold text-ink focus:border-select-edge web:outline-select-edge ${className}`}
      {...input}
    />
  )
})
