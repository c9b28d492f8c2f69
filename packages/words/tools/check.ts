import { isLangCode, LANGUAGES } from '@vocab/core'
import { cellProblems } from './cellProblems'
import { SECTIONS } from './source'

const args = process.argv.slice(2)
const languages = args.filter(isLangCode)
const sections = SECTIONS.filter((section) => args.includes(section))

const problems = (languages.length > 0 ? languages : LANGUAGES).flatMap((lang) =>
  (sections.length > 0 ? sections : SECTIONS).flatMap((section) => cellProblems(lang, section)),
)
console.log([...problems, `${problems.length} problems`].join('\n'))
process.exitCode = problems.length > 0 ? 1 : 0
