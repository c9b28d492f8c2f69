import { memo, useRef, type ReactElement, type RefObject } from 'react'
import { TextInput, type TextInputProps } from 'react-native'
import { useLengthLimit, type LengthLimit } from './useLengthLimit'
import { usePalette } from './usePalette'
import { useWriting, writingStyle, type Writing } from './writing'

interface TextFieldProps extends TextInputProps {
  label: string
  writing?: Writing
  limit?: LengthLimit
  ref?: RefObject<TextInput | null>
}

/** A field that leaves typed text alone: no capitals, corrections or suggestions. */
export const TextField = memo(function TextField(props: TextFieldProps): ReactElement {
  const ownWriting = useWriting()
  const ownRef = useRef<TextInput>(null)
  const { label, writing = ownWriting, className = '', limit, ref = ownRef, ...input } = props
  const onChangeText = useLengthLimit(ref, limit, input.onChangeText)
  return (
    <TextInput
      ref={ref}
      aria-label={label}
      {...writing}
      style={writingStyle(writing)}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      placeholderTextColor={usePalette()['ink-soft']}
      className={`min-h-12 min-w-0 overflow-hidden rounded-md border-2 border-outline bg-surface px-3 text-[1.125rem] font-semibold text-ink focus:border-select-edge web:text-ellipsis web:outline-select-edge ${className}`}
      {...input}
      onChangeText={onChangeText}
    />
  )
})
