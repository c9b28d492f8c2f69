import { useRef, type ReactElement, type ReactNode } from 'react'
import { Button } from '@/components/Button'
import { Label } from '@/components/Label'
import { TextField } from '@/components/TextField'
import { useTranslator, WRITINGS } from '@/i18n'

const STEPS = {
  email: { action: 'signIn.sendCode', field: { inputMode: 'email', autoComplete: 'email' } },
  code: {
    action: 'signIn.title',
    field: { inputMode: 'numeric', autoComplete: 'one-time-code', autoFocus: true },
  },
} as const

interface SignInStepProps {
  kind: keyof typeof STEPS
  initial?: string
  busy: boolean
  problem: ReactNode
  onSubmit: (text: string) => unknown
}

export function SignInStep(props: SignInStepProps): ReactElement {
  const { kind, initial = '', busy, problem, onSubmit } = props
  const { t } = useTranslator()
  const text = useRef(initial)
  const label = t(`signIn.${kind}`)
  const submit = (): unknown => onSubmit(text.current)
  return (
    <>
      <Label kind="strong">{label}</Label>
      <TextField
        {...STEPS[kind].field}
        label={label}
        writing={WRITINGS.en}
        testID={`${kind}-input`}
        defaultValue={initial}
        onChangeText={(typed) => (text.current = typed)}
        onSubmitEditing={submit}
      />
      {problem}
      <Button
        label={t(busy ? 'common.loading' : STEPS[kind].action)}
        testID={`submit-${kind}`}
        disabled={busy}
        onPress={submit}
      />
    </>
  )
}
