export * from './languages'
export * from './word'
