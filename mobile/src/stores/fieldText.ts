/** The answer field's text. It is kept out of React, so that a key press renders nothing. */
let fieldText = ''
let writeField: ((text: string) => void) | null = null

export const readFieldText = (): string => fieldText

/** For text that the field already shows. */
export function noteFieldText(text: string): void {
  fieldText = text
}

export function writeFieldText(text: string): void {
  fieldText = text
  writeField?.(text)
}

/** Lets the stores rewrite the answer field when an action changes the draft. */
export function connectField(write: (text: string) => void): () => void {
  writeField = write
  return () => {
    if (writeField === write) writeField = null
  }
}
