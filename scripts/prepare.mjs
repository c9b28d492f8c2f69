import { execSync } from 'node:child_process'

// npm runs `prepare` to pack this package and to install it from git, but also after any install
// in a checkout, which needs no production build.
const { npm_command: command, INIT_CWD: startedIn = '' } = process.env
const isInstallInCheckout =
  !['pack', 'publish'].includes(command) && startedIn.startsWith(process.cwd())

if (!isInstallInCheckout) {
  // The outer command's flags, such as --global, must not reach the inner install.
  const env = Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) => !/^npm_config_(global|prefix|location|dry_run|omit|json)$/i.test(name),
    ),
  )
  // Standard output is left to npm, which prints the package's file name there.
  execSync('npm run -s build:package', { env, stdio: ['ignore', 2, 2] })
}
