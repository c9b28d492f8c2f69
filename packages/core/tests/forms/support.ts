import type { Inflectable, WordForms } from '../../src/grading/forms/inflection'

/** The forms are split by semicolons. */
export type Case = [
  term: string,
  pos: Inflectable['pos'],
  traits: Inflectable['traits'],
  real: string,
  invented: string,
]

export function testForms(inflect: (word: Inflectable) => WordForms, cases: Case[]): void {
  test.each(cases)(
    '%s has its real forms and no invented one',
    (term, pos, traits, real, invented) => {
      const { cited, other } = inflect({ term, pos, traits })
      const listed = (forms: string): string[] => forms.split(';').filter((form) => form !== '')
      const isKnown = (form: string): boolean => cited.includes(form) || other.includes(form)
      expect(listed(real).filter((form) => !isKnown(form))).toEqual([])
      expect(listed(invented).filter(isKnown)).toEqual([])
    },
  )
}
