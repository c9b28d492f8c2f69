import { ApiError, type Refusal } from '@vocab/api'
import express, { type RequestHandler } from 'express'
import { body, validationResult, type ValidationChain } from 'express-validator'

const MAX_BODY_BYTES = 64 * 1024

// The JSON parser enforces the limit too, but answers only after the whole upload.
export const refuseLargeBody: RequestHandler = (request, _response, next) => {
  if (Number(request.get('Content-Length')) > MAX_BODY_BYTES) throw new ApiError('too_large')
  next()
}

const parseJson = express.json({ limit: MAX_BODY_BYTES, inflate: false })

const refuseInvalidFields: RequestHandler = (request, _response, next) => {
  const [firstProblem] = validationResult(request).array()
  if (firstProblem) throw new ApiError(firstProblem.msg)
  next()
}

export const textField = (name: string): ValidationChain =>
  body(name, 'bad_request' satisfies Refusal)
    .isString()
    .bail()

/** The field is replaced by its cleaned form, or refused when it has none. */
export const cleanedField = (
  name: string,
  clean: (text: string) => string | null,
  refusal: Refusal,
): ValidationChain => textField(name).customSanitizer(clean).isString().withMessage(refusal)

export const jsonBody = (...fields: ValidationChain[]): RequestHandler[] => [
  parseJson,
  ...fields,
  refuseInvalidFields,
]
