import {
  askedWordId,
  practiceStateOf,
  recoverSession,
  stepPractice,
  type ActivityLog,
  type Grader,
  type PracticeEffect,
  type PracticeEvent,
  type SessionRequest,
  type Streak,
  type WordMark,
} from '../src'
import type { Grade } from '../src/grading'
import { describeTurn } from '../src/practice/turn'
import type { Memory } from '../src/review'
import { NOW, wordOf } from './support'

const WORDS = ['Schule', 'Fenster', 'Wasser', 'Garten', 'Himmel', 'Butter', 'Kuchen', 'Lehrer'].map(
  (term) => wordOf(term),
)
export const POOL = { words: WORDS, byId: new Map(WORDS.map((word) => [word.id, word])) }

const miss = (couldBeTypo: boolean, couldBeSynonym: boolean): Grade => ({
  verdict: 'wrong',
  reason: 'different',
  expected: '',
  couldBeTypo,
  couldBeSynonym,
})

/** The grader has tests of its own. Here a few texts stand for its verdicts. */
const grade: Grader = (typed, wordId) => {
  if (typed === POOL.byId.get(wordId)?.term) return { verdict: 'exact', reason: 'exact' }
  if (typed === 'near') return { verdict: 'lenient', reason: 'digraph', expected: '' }
  if (typed === '?') return { verdict: 'retry', reason: 'empty' }
  return miss(typed === 'typo', typed === 'synonym')
}

function applyTo<T>(table: Record<string, T>, updates: Record<string, T | null> = {}) {
  for (const [key, value] of Object.entries(updates)) {
    if (value === null) Reflect.deleteProperty(table, key)
    else table[key] = value
  }
}

/** Plays the rules as the app does, with its records in memory. */
export class Learner {
  state = practiceStateOf(null)
  now = NOW
  canHear = false
  marks: Record<string, WordMark> = {}
  memories: Record<string, Memory> = {}
  activity: Record<string, ActivityLog> = {}
  streak: Streak | undefined
  effects: PracticeEffect[] = []

  get session() {
    return this.state.session!
  }

  get turn() {
    return describeTurn(this.state, { pool: POOL, grade, canHear: this.canHear })!
  }

  get askedId() {
    return askedWordId(this.session)!
  }

  start(count: number, reps: number, more: Partial<SessionRequest> = {}) {
    const request: SessionRequest = {
      id: 'seed',
      nativeLang: 'en',
      targetLang: 'de',
      wordIds: WORDS.slice(0, count).map(({ id }) => id),
      modes: ['writing'],
      reps,
      showsNewFirst: false,
      includesKnown: false,
      dictation: false,
      ...more,
    }
    return this.send({ type: 'start', request })
  }

  send(...events: (PracticeEvent | PracticeEvent['type'])[]) {
    for (const event of events) {
      const whole = (typeof event === 'string' ? { type: event } : event) as PracticeEvent
      const {
        state,
        records = {},
        effects = [],
      } = stepPractice(this.state, whole, {
        now: this.now,
        markOf: (id) => this.marks[id],
        memoryOf: (id) => this.memories[id],
        logOn: (date) => this.activity[date],
        streak: this.streak,
      })
      this.state = state
      this.effects = effects
      applyTo(this.marks, records.marks)
      applyTo(this.memories, records.memories)
      applyTo(this.activity, records.activity)
      if (records.streak !== undefined) this.streak = records.streak ?? undefined
    }
    return this
  }

  type(text: string) {
    return this.send({ type: 'type', text })
  }

  /** Types and submits, and leaves a finished word on screen. */
  enter(text: string) {
    return this.type(text).send({ type: 'submit', grade, canHear: this.canHear })
  }

  /** Each text in turn, where `right` is the word that is asked. */
  answer(...texts: string[]) {
    for (const text of texts) {
      this.enter(text === 'right' ? (POOL.byId.get(this.askedId)?.term ?? '') : text).send(
        'showNext',
      )
    }
    return this
  }

  changeReps(by: number) {
    return this.send({ type: 'changeReps', by })
  }

  finish() {
    this.send('showNext')
    while (this.state.session && this.askedId) {
      const { kind, word } = this.turn
      if (kind === 'flashcard') this.send({ type: 'judge', correct: true })
      else if (kind === 'quiz')
        this.send({ type: 'choose', optionId: word.id, term: '' }, 'showNext')
      else this.answer('right')
    }
    return this
  }

  /** A kill and a restart, with the named records lost to damage. */
  restart(...lost: ('results' | 'notes' | 'counted' | 'cursor')[]) {
    const { session, snapshot } = this.state
    if (!session) return this
    const kept = <Name extends 'results' | 'notes' | 'counted'>(name: Name) =>
      (lost.includes(name) ? {} : session[name]) as (typeof session)[Name]
    const cursor = lost.includes('cursor')
      ? undefined
      : { ...session, askedId: this.askedId ?? null }
    const records = { results: kept('results'), notes: kept('notes'), counted: kept('counted') }
    this.state = practiceStateOf(recoverSession(session, cursor, records), snapshot)
    return this
  }

  wait(ms: number) {
    this.now = new Date(this.now.getTime() + ms)
    return this
  }
}

export const start = (...request: Parameters<Learner['start']>) => new Learner().start(...request)

export const teach = (count: number, reps: number) => start(count, reps, { showsNewFirst: true })
