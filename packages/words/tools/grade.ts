import { text } from 'node:stream/consumers'
import { agrees, gradeCase, readCases } from '../../core/tools/caseTable'
import { createPoolGrader } from './poolCases'

// A reader such as `head` may stop early.
process.stdout.on('error', () => process.exit())

try {
  const gradeInPool = createPoolGrader()
  for (const row of readCases(await text(process.stdin))) {
    const grade = row.word === undefined ? gradeCase(row) : gradeInPool(row)
    console.log(grade.verdict)
    if (!row.expect || agrees(grade, row.expect.trim())) continue
    const got = `${grade.verdict} (${grade.reason})`
    console.error(`${row.word ?? row.term} "${row.typed}": expected ${row.expect}, got ${got}`)
  }
} catch (error) {
  console.error((error as Error).message)
  process.exitCode = 1
}
