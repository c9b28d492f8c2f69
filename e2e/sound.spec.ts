import type { App } from './support/App'
import { profile } from './support/seeds'
import { expect, test } from './support/test'

const voice = (lang: string, localService = true) => ({
  lang,
  localService,
  voiceURI: lang,
  name: lang,
})

/** A stand-in for the browser's speech, which notes what it is asked to say. */
function installVoices(initial: object[]) {
  const speech = { voices: initial, said: [] as string[], fails: false }
  Object.assign(window, { speech, SpeechSynthesisUtterance: class {} })
  Object.assign(speechSynthesis, {
    getVoices: () => speech.voices,
    cancel: () => undefined,
    speak({ text, voice, onstart, onend, onerror }: Record<string, never>) {
      speech.said.push(`${(voice! as SpeechSynthesisVoice).lang} ${text}`)
      for (const handler of [onstart, speech.fails ? onerror : onend]) setTimeout(handler!)
    },
  })
}

const withVoices = (app: App, ...voices: object[]) => app.page.addInitScript(installVoices, voices)
const expectSaid = (app: App, ...texts: string[]) =>
  expect.poll(() => app.page.evaluate('speech.said')).toEqual(texts)

test('a word is spoken when it is taught, corrected and finished, until it is muted', async ({
  app,
}) => {
  await withVoices(app, voice('en-US'), voice('ja-JP'))
  await app.resume({ target: 'ja', concepts: ['school', 'cat'], teaches: true, reps: 1 })
  const said = ['ja-JP がっこう']
  await expectSaid(app, ...said)
  await app.answer('がつこう')
  await expectSaid(app, ...said, ...said)
  await app.answer('学校')
  await expectSaid(app, ...said, ...said, ...said)
  await app.tap('mute')
  await expect(app.id('mute')).not.toBeChecked()
  await app.page.reload()
  await app.tap('say-word')
  await expectSaid(app, 'ja-JP ねこ')
})

test('Word detail speaks the vowelled word and its example', async ({ app }) => {
  await withVoices(app, voice('ar-SA'))
  await app.open(profile('en', 'ar'), '/word/ar:school')
  await app.tap('say-word', 'say-example')
  const { marked, example } = app.pool.byId.get('ar:school')!
  await expectSaid(app, `ar-SA ${marked}`, `ar-SA ${example}`)
})

for (const [name, voices] of Object.entries({
  'no voice': [],
  'only a remote voice': [voice('zh-CN', false)],
  'only voices of other languages': [voice('en-US'), voice('zh-HK')],
})) {
  test(`with ${name} nothing is spoken or offered, and Settings says what to do`, async ({
    app,
  }) => {
    await withVoices(app, ...voices)
    await app.resume({ target: 'zh', concepts: ['cat'], reps: 1, dictation: true })
    await app.tap('reveal')
    await expect(app.id('shown-answer')).toBeVisible()
    await expect(app.id('say-word').or(app.id('mute'))).toHaveCount(0)
    await app.tap('exit-session', 'new-session')
    await expect(app.id('show-new-first')).toBeVisible()
    await expect(app.id('dictation')).toHaveCount(0)
    await app.tap('back', 'tab-settings')
    await expect(app.id('no-voice')).toContainText('no voice for Chinese')
    await expectSaid(app)
  })
}

test('a voice that arrives late is taken up', async ({ app }) => {
  await withVoices(app, voice('de-DE', false))
  await app.resume({ concepts: ['dog'], teaches: true })
  await expect(app.id('shown-answer')).toBeVisible()
  await app.page.evaluate(
    `speech.voices.push(${JSON.stringify(voice('de-AT'))}); speechSynthesis.dispatchEvent(new Event('voiceschanged'))`,
  )
  await expectSaid(app, 'de-AT Hund')
})

test('dictation asks by sound, spares a word that sounds the same, and then gives the meaning', async ({
  app,
}) => {
  await withVoices(app, voice('en-US'))
  await app.resume({ native: 'de', target: 'en', concepts: ['sea'], dictation: true })
  await app.answer('sea')
  await expect(app.id('listen')).toBeVisible()
  await expect(app.id('prompt').or(app.id('prompt-example'))).toHaveCount(0)
  await expectSaid(app, 'en-US sea')
  await app.answer('see')
  await expect(app.id('verdict-retry')).toBeVisible()
  await app.answer('sea')
  await expect(app.id('prompt')).toHaveText('Meer')
  await expect(app.id('summary-correct')).toHaveText('1')
})

test('an error in mid-word, or the mute, brings the prompt back and costs nothing', async ({
  app,
}) => {
  await withVoices(app, voice('de-DE'))
  await app.resume({ concepts: ['dog', 'cat'], dictation: true })
  await app.page.evaluate('speech.fails = true')
  await app.answer('Hund')
  await expectSaid(app, 'de-DE Hund')
  await app.page.evaluate('speech.fails = false')
  await app.writeWord()
  await app.answer('Katze')
  await expect(app.id('listen')).toBeVisible()
  await app.tap('mute')
  await app.writeWord()
  await expect(app.id('summary-correct')).toHaveText('2')
})
