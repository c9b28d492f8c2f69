import { expoExport } from './expo'

// Hermes ships no bytecode compiler for Linux on Arm.
const flags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []

expoExport(['ios', 'android'], 'dist/native', ...flags)
console.log('Exported the iOS and Android bundles to dist/native')
