import type { App } from './App'

export const voice = (lang: string, localService = true) => ({
  lang,
  localService,
  voiceURI: lang,
  name: lang,
})

/** A stand-in for the browser's speech, which notes what it is asked to say. */
function installVoices(initial: object[]) {
  const speech = { voices: initial, said: [] as string[], fails: false }
  Object.assign(window, { speech, SpeechSynthesisUtterance: Object })
  Object.assign(speechSynthesis, {
    getVoices: () => speech.voices,
    cancel: () => undefined,
    speak({ text, voice, onstart, onend, onerror }: Record<string, never>) {
      speech.said.push(`${(voice! as SpeechSynthesisVoice).lang} ${text}`)
      for (const handler of [onstart, speech.fails ? onerror : onend]) setTimeout(handler!)
    },
  })
}

export const withVoices = (app: App, ...voices: object[]) =>
  app.page.addInitScript(installVoices, voices)
