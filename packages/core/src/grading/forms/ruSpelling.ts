export const withoutStress = (text: string): string => text.replace(/\u0301/g, '')

/** Joins a stem and an ending by the spelling rules: no ы, я or ю after the letters that bar them. */
export function join(stem: string, ending: string): string {
  if (/[гкхжшчщ]$/.test(stem) && ending.startsWith('ы')) return `${stem}и${ending.slice(1)}`
  if (/[жшчщ]$/.test(stem)) return stem + ending.replace(/^я/, 'а').replace(/^ю/, 'у')
  return stem + ending
}

/** The stem with each of the endings, which are split by spaces. A hyphen is no ending. */
export const joinAll = (stem: string, endings: string): string[] =>
  endings.split(' ').map((ending) => join(stem, ending === '-' ? '' : ending))

export const syllableCount = (text: string): number => text.match(/[аеёиоуыэюя]/gi)?.length ?? 0
