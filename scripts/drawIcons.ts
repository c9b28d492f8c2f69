import { readFileSync } from 'node:fs'
import { chromium } from '@playwright/test'
import { palettes } from '@vocab/theme'
import { findChromium } from './chromium'

const ICONS = [
  {
    path: 'assets/icon.png',
    size: 1024,
    scale: 1.1,
    radius: 0,
    fill: palettes.light['primary-bright'],
  },
  // Android crops its icon to the middle two thirds, and fills the rest itself.
  { path: 'assets/adaptive-icon.png', size: 1024, scale: 0.75, radius: 0, fill: 'transparent' },
  {
    path: 'assets/logo.png',
    size: 360,
    scale: 1.2,
    radius: 24,
    fill: palettes.light['primary-bright'],
  },
  {
    path: 'public/icon-192.png',
    size: 192,
    scale: 1,
    radius: 0,
    fill: palettes.light['primary-bright'],
  },
  {
    path: 'public/icon-512.png',
    size: 512,
    scale: 1,
    radius: 0,
    fill: palettes.light['primary-bright'],
  },
]

async function drawIcons(): Promise<void> {
  const mark = readFileSync('mobile/assets/logo.svg', 'utf8')
  const browser = await chromium.launch({ executablePath: findChromium() })
  for (const { path, size, scale, radius, fill } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } })
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block; scale: ${scale} }</style>
       <div style="overflow: hidden; border-radius: ${radius}%; background: ${fill}">${mark}</div>`,
    )
    await page.screenshot({ path: `mobile/${path}`, omitBackground: true })
  }
  await browser.close()
}

void drawIcons()
