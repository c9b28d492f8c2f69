import { isLangCode, LANGUAGES } from '@vocab/core'
import { referenceDir } from '../reference'
import { MEASURES } from './measures'

const dir = referenceDir()
const named = process.argv.slice(3).filter(isLangCode)

const shares = (named.length > 0 ? named : LANGUAGES).map((lang) => {
  const row = Object.entries(MEASURES).flatMap(([name, measure]) => {
    const findings = measure(lang, dir)
    const misses = findings.filter((miss) => miss !== null)
    for (const miss of misses) console.log(`${lang} ${name}: ${miss}`)
    const share = (100 * (1 - misses.length / findings.length)).toFixed(1)
    return findings.length === 0 ? [] : [[name, `${share}% of ${findings.length}`]]
  })
  return [lang, Object.fromEntries(row)]
})
console.table(Object.fromEntries(shares), Object.keys(MEASURES))
