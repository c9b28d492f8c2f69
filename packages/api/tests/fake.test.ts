import { createFakeApi } from '../src/fake'
import { describeContract, expectRefusal } from './contract'

describeContract('the in-memory fake', async (conditions) => {
  const api = createFakeApi(conditions)
  return {
    api,
    lastCode: (email) => api.lastCode(email)!,
    mintIdToken: api.mintIdToken,
    stop: async () => undefined,
  }
})

test.each(['timeout', 'rate_limited'] as const)(
  'set to %s, every call fails and changes nothing',
  async (behaviour) => {
    const api = createFakeApi()
    await api.requestCode('ana@example.com', 'tr')
    const code = api.lastCode('ana@example.com')!

    api.behaviour = behaviour
    await expectRefusal(api.requestCode('ana@example.com', 'en'), behaviour)
    await expectRefusal(api.verifyCode('ana@example.com', code), behaviour)
    await expectRefusal(api.signInWithProvider('google', 'token'), behaviour)
    await expectRefusal(api.deleteAccount(), behaviour)
    await expectRefusal(api.verifyEntitlement('receipt'), behaviour)

    api.behaviour = 'succeed'
    expect(api.sentCodes).toEqual([{ email: 'ana@example.com', code, lang: 'tr' }])
    await expect(api.verifyCode('ana@example.com', code)).resolves.toHaveProperty('token')
  },
)
