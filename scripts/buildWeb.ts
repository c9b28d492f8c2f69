import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { writeFile } from 'node:fs/promises'
import path from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, constants, gzip } from 'node:zlib'
import { palettes } from '@vocab/theme'
import { buildServiceWorker } from './buildServiceWorker'
import { expoExport } from './expo'

const [outputDir = 'dist/web'] = process.argv.slice(2)

const MANIFEST = {
  name: 'Vocabulary Flashcard Practice',
  short_name: 'Vocabulary',
  start_url: '/',
  display: 'standalone',
  background_color: palettes.light.page,
  theme_color: palettes.light.page,
  icons: [192, 512].flatMap((size) =>
    ['any', 'maskable'].map((purpose) => ({
      src: `/icon-${size}.png`,
      sizes: `${size}x${size}`,
      type: 'image/png',
      purpose,
    })),
  ),
}

/** The page and the browser's bar have the theme's colour before any other file has loaded. */
function colorPage(file: string): void {
  const tags = Object.entries(palettes).map(([scheme, { page }]) => {
    const media = `media="(prefers-color-scheme: ${scheme})"`
    return `<meta name="theme-color" ${media} content="${page}"><style ${media}>html{background:${page}}</style>`
  })
  writeFileSync(
    file,
    readFileSync(file, 'utf8').replace(/<meta name="theme-color".*?>/, tags.join('')),
  )
}

async function compress(file: string): Promise<void> {
  const content = readFileSync(file)
  const brotliOptions = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }))
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, brotliOptions))
}

async function buildWeb(): Promise<void> {
  expoExport(['web'], outputDir)
  colorPage(path.join(outputDir, 'index.html'))
  writeFileSync(path.join(outputDir, 'manifest.webmanifest'), JSON.stringify(MANIFEST))
  await buildServiceWorker(outputDir)
  const files = readdirSync(outputDir, { recursive: true, encoding: 'utf8' })
  const texts = files.filter((file) => /\.(html|js|css|ttf)$/.test(file))
  await Promise.all(texts.map((file) => compress(path.join(outputDir, file))))
  console.log(`Built the web app in ${outputDir}`)
}

void buildWeb()
