import { inflectGreek } from '../../src/grading/forms/el'
import type { Inflectable } from '../../src/grading/forms/inflection'

type Case = [string, Inflectable['pos'], Inflectable['traits'], real: string, invented: string]

// prettier-ignore
const CASES: Case[] = [
  ['γράφω', 'verb', {}, 'γράφουμε;έγραψα;γράψαμε;γράψε;έγραφε;γραμμένο', 'γράψα;εγράψαμε'],
  ['αγαπάω', 'verb', {}, 'αγαπάς;αγαπούσα;αγάπησε;αγαπήσω', 'αγαπείς;αγαπήσα'],
  ['αποδεικνύω', 'verb', { parts: ['απέδειξα'] }, 'απέδειξε;αποδείξω;αποδείξαμε', 'απεδείξω;αποδείκνυσα'],
  ['βλέπω', 'verb', { parts: ['είδα', 'δω'] }, 'είδαμε;δεις;δούμε;έβλεπα', 'έβλεψα;δείς'],
  ['λέω', 'verb', { parts: ['είπα', 'πω'] }, 'λες;λέμε;είπε;έλεγα', 'λέεις;λέουμε'],
  ['χρειάζομαι', 'verb', {}, 'χρειάζεται;χρειάστηκα;χρειαστεί;χρειαζόμουν', 'χρειάζεις'],
  ['μου αρέσει', 'verb', { parts: ['μου άρεσε'] }, 'σου αρέσει;μου αρέσουν;μου άρεσε', 'μου αρέσω'],
  ['άνθρωπος', 'noun', { g: ['m'] }, 'ανθρώπου;άνθρωποι;ανθρώπους', 'άνθρωπες'],
  ['μάθημα', 'noun', { g: ['n'] }, 'μαθήματος;μαθήματα;μαθημάτων', 'μάθηματα;μάθημες'],
  ['ερώτηση', 'noun', { g: ['f'] }, 'ερώτησης;ερωτήσεις;ερωτήσεων', 'ερώτησες'],
  ['πιστωτική κάρτα', 'noun', { g: ['f'], class: ['adj'] }, 'πιστωτικές κάρτες', 'πιστωτική κάρτες'],
  ['ωραίος', 'adjective', {}, 'ωραίας;ωραίοι;ωραιότερος', 'ωραίη'],
]

test.each(CASES)(
  '%s has its real forms and no invented one',
  (term, pos, traits, real, invented) => {
    const { other } = inflectGreek({ term, pos, traits })
    expect(real.split(';').filter((form) => !other.includes(form))).toEqual([])
    expect(invented.split(';').filter((form) => other.includes(form))).toEqual([])
  },
)

test('an adjective is cited in its three genders', () => {
  const { cited } = inflectGreek({ term: 'βαθύς', pos: 'adjective', traits: {} })
  expect(cited).toEqual(['βαθύς', 'βαθιά', 'βαθύ'])
})
