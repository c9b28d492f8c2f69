import { MAX_TYPED_LENGTH } from '@vocab/api'
import { useMemo, useState, type ReactElement } from 'react'
import { Label } from '@/components/Label'
import { Notice } from '@/components/Notice'
import { TextField } from '@/components/TextField'
import { useTranslator, WRITINGS } from '@/i18n'

const KEYBOARDS = {
  email: { inputMode: 'email', autoComplete: 'email' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code', autoFocus: true },
} as const

interface SignInFieldProps {
  kind: keyof typeof KEYBOARDS
  initial?: string
  onChange: (text: string) => void
  onSubmit: () => unknown
}

export function SignInField({ kind, initial, onChange, onSubmit }: SignInFieldProps): ReactElement {
  const { t } = useTranslator()
  const [wasTooLong, setTooLong] = useState(false)
  const limit = useMemo(() => ({ length: MAX_TYPED_LENGTH, onRefused: () => setTooLong(true) }), [])
  const label = t(`signIn.${kind}`)
  return (
    <>
      <Label kind="strong">{label}</Label>
      <TextField
        {...KEYBOARDS[kind]}
        label={label}
        writing={WRITINGS.en}
        testID={`${kind}-input`}
        defaultValue={initial}
        limit={limit}
        onChangeText={(text) => {
          setTooLong(false)
          onChange(text)
        }}
        onSubmitEditing={onSubmit}
      />
      {wasTooLong && <Notice testID="too-long" message={t('signIn.tooLong')} />}
    </>
  )
}
