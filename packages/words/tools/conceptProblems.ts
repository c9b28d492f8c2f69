import { isLangCode, LEVELS, PARTS_OF_SPEECH, TOPICS } from '@vocab/core'
import { EXAM_GROUPS } from './exams'
import type { Concept } from './source'

const SLUG = /^[a-z0-9]+(-[a-z0-9]+)*$/

/** Everything that is wrong with the lists of concepts. */
export function conceptProblems(concepts: Concept[]): string[] {
  const byId = new Map(concepts.map((concept) => [concept.id, concept]))
  return concepts.flatMap((concept) => {
    const { id, section, pos, level, topics, owner, after = '' } = concept
    const known: readonly string[] = section === 'exam' ? EXAM_GROUPS : TOPICS
    const checks: [failed: boolean, problem: string][] = [
      [!SLUG.test(id), 'is no slug'],
      [byId.get(id) !== concept, 'stands twice'],
      [!PARTS_OF_SPEECH.includes(pos), 'has an unknown part of speech'],
      [!LEVELS.includes(level), 'has an unknown level'],
      [!topics.every((topic) => known.includes(topic)), 'has an unknown topic'],
      [section === 'own' && !isLangCode(owner), 'needs the language that it belongs to'],
      [section === 'own' && !byId.has(after), 'needs the concept that it is taught after'],
    ]
    return checks
      .filter(([failed]) => failed)
      .map(([, problem]) => `${section}/concepts.txt ${id}: ${problem}`)
  })
}
