import { buildSync } from 'esbuild'

// One file, so that an installed package needs neither the workspaces nor TypeScript.
buildSync({
  entryPoints: ['server/src/main.ts'],
  outfile: 'dist/server.mjs',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: ['better-sqlite3'],
  // Express and its kin are CommonJS, and call require.
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
})
