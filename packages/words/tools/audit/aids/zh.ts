// Needs aids/zh-cedict.tsv in the reference folder: CC-CEDICT with a header row, and the columns
// term (simplified), pinyin (tone marks, by syllable) and measure (measure words, split by `;`).
import { groupBy, readTable } from '../../reference'
import { synonymsOf, type Cell } from '../../source'
import type { AidAgreement } from '../aidAudits'

export function auditChineseAids(cells: Cell[], referenceDir: string): AidAgreement[] {
  const entries = groupBy(readTable(referenceDir, 'aids/zh-cedict.tsv'), ([term = '']) => [term])
  const columnOf = (term: string, column: number): string[] =>
    (entries.get(term) ?? []).flatMap((entry) => entry[column]?.split(';') ?? []).filter(Boolean)

  const measured = cells.filter(({ term, fields }) => fields.mw && columnOf(term, 2).length > 0)
  const synonyms = cells.flatMap(synonymsOf).filter(({ term }) => entries.has(term))
  return [
    {
      name: 'measure word',
      checked: measured.length,
      misses: measured
        .filter(({ term, fields }) => !fields.mw?.some((mw) => columnOf(term, 2).includes(mw)))
        .map(({ term, fields }) => `${term}: ${fields.mw}, not ${columnOf(term, 2)}`),
    },
    {
      name: "synonyms' pinyin",
      checked: synonyms.length,
      misses: synonyms
        .filter(({ term, readings }) => !readings.some((ours) => columnOf(term, 1).includes(ours)))
        .map(({ term, readings }) => `${term}: ${readings}, not ${columnOf(term, 1)}`),
    },
  ]
}
