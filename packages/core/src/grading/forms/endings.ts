/** The stem with each of the endings, which are a list or are split by spaces. */
export const withEndings = (stem: string, endings: string | readonly string[]): string[] =>
  (typeof endings === 'string' ? endings.split(' ') : endings).map((ending) => stem + ending)

/** Applies the first rule whose ending fits. */
export function replaceEnding(word: string, rules: readonly [RegExp, string][]): string {
  const rule = rules.find(([ending]) => ending.test(word))
  return rule ? word.replace(rule[0], rule[1]) : word
}
