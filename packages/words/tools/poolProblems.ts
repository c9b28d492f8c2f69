import { LANGUAGES, type LangCode } from '@vocab/core'
import { cellProblems } from './cellProblems'
import { conceptProblems } from './conceptProblems'
import { readConcepts, SECTIONS, type Section } from './source'

/** Everything that is wrong with the source. The pool builds only where there is nothing. */
export function poolProblems(
  languages: readonly LangCode[] = LANGUAGES,
  sections: readonly Section[] = SECTIONS,
): string[] {
  const concepts = readConcepts()
  return conceptProblems(concepts).concat(
    languages.flatMap((lang) =>
      sections.flatMap((section) => cellProblems(lang, section, concepts)),
    ),
  )
}
