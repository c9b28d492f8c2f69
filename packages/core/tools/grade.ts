import { text } from 'node:stream/consumers'
import { gradeCase, readCases } from './caseTable'

// A reader such as `head` may stop early.
process.stdout.on('error', () => process.exit())

try {
  for (const row of readCases(await text(process.stdin))) console.log(gradeCase(row).verdict)
} catch (error) {
  console.error((error as Error).message)
  process.exitCode = 1
}
