import { isLangCode, LANGUAGES } from '@vocab/core'
import { poolProblems } from './poolProblems'
import { SECTIONS } from './source'

const args = process.argv.slice(2)
const languages = args.filter(isLangCode)
const sections = SECTIONS.filter((section) => args.includes(section))

const problems = poolProblems(
  languages.length > 0 ? languages : LANGUAGES,
  sections.length > 0 ? sections : SECTIONS,
)
console.log([...problems, `${problems.length} problems`].join('\n'))
process.exitCode = problems.length > 0 ? 1 : 0
