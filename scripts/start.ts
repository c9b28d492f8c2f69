import { spawn } from 'node:child_process'
import { EXPO_CLI, EXPO_ENV } from './expo'

const { PORT: appPort = '8081', API_PORT: apiPort = appPort === '3000' ? '3001' : '3000' } =
  process.env

const server = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
  env: { ...process.env, NODE_ENV: 'development', PORT: apiPort },
  stdio: ['ignore', 'inherit', 'inherit'],
})

// Expo gets the terminal: it draws the QR code and takes keys only there.
const expo = spawn(
  process.execPath,
  [EXPO_CLI, 'start', '--port', appPort, ...process.argv.slice(2)],
  {
    cwd: 'mobile',
    env: { ...EXPO_ENV, BILLING: 'test', DEVELOPMENT_API_PORT: apiPort, ...process.env },
    stdio: 'inherit',
  },
)

expo.on('exit', (code) => {
  server.kill()
  process.exitCode = code ?? 0
})
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal))
