/** Tells sessions and tabs of one device apart. It is no secret, so it needs no strong randomness. */
export const randomId = (): string =>
  `${Date.now().toString(36)}-${Math.random().toString(36).slice(2, 10)}`
