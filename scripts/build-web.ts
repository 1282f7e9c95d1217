import { execSync } from 'node:child_process'
import { createHash } from 'node:crypto'
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { readFile, writeFile } from 'node:fs/promises'
import { join, sep } from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, constants, gzip } from 'node:zlib'
import { localeCodes } from '@tandem/i18n/locales'
import { build } from 'esbuild'
import { buildFonts } from './build-fonts'

const OUTPUT = 'dist/web'
const SCRIPTS = '/_expo/static/js/web'
const PAGE = join(OUTPUT, 'index.html')
const ALSO_SAVED = /\/(lazyScreens|mediaTools)-|-(latin|icons)\.\w+\.woff2$/
const LOCALE_PRELOADER = 'scripts/preload-locale.js'
const STAMP = 'dist/web.sha256'
const NOT_SOURCE = /^(\.|node_modules$|dist$|test$|ios$|android$|expo-env)|\.test\.tsx?$/

function filesIn(folder: string, skip?: RegExp): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter((entry) => !skip?.test(entry.name))
    .flatMap((entry) => (entry.isDirectory() ? filesIn(join(folder, entry.name), skip) : join(folder, entry.name)))
}

function fingerprint(brotliQuality: number): string {
  const hash = createHash('sha256').update(String(brotliQuality))
  const sources = [
    'package-lock.json',
    LOCALE_PRELOADER,
    'scripts/build-web.ts',
    'scripts/build-fonts.ts',
    ...filesIn('mobile', NOT_SOURCE),
    ...filesIn('packages', NOT_SOURCE),
  ]
  for (const file of sources.sort()) hash.update(file).update(readFileSync(file))
  return hash.digest('hex')
}

async function precompress(file: string, brotliQuality: number) {
  const content = await readFile(file)
  const params = { [constants.BROTLI_PARAM_QUALITY]: brotliQuality }
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, { params }))
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }))
}

/** Metro gives each language's catalogue a script of its own. The page gets their addresses, and what preloads one. */
function localePreloader(): string {
  const scripts = readdirSync(OUTPUT + SCRIPTS)
  const catalogues = localeCodes.map((locale) => {
    const script = scripts.find((name) => readFileSync(join(OUTPUT, SCRIPTS, name)).includes(`catalogue:${locale}`))
    if (!script) throw new Error(`The web build has no script for the language "${locale}".`)
    return [locale, `${SCRIPTS}/${script}`]
  })
  const preloader = readFileSync(LOCALE_PRELOADER)
  const src = `${SCRIPTS}/preload-locale-${createHash('md5').update(preloader).digest('hex')}.js`
  writeFileSync(OUTPUT + src, preloader)
  return `<script async src="${src}" data-catalogues='${JSON.stringify(Object.fromEntries(catalogues))}'></script>`
}

async function completePage(): Promise<void> {
  const fonts = await buildFonts(OUTPUT, filesIn('mobile/src', NOT_SOURCE))
  const additions = `${localePreloader()}<style>${fonts}</style>`
  writeFileSync(PAGE, readFileSync(PAGE, 'utf8').replace('</title>', `</title>${additions}`))
}

/** It saves what every screen needs: the page, the scripts and styles that it names, the lazy screens and the main fonts. */
async function buildServiceWorker(): Promise<void> {
  const page = readFileSync(PAGE, 'utf8')
  const urls = filesIn(OUTPUT)
    .map((file) => file.slice(OUTPUT.length).replaceAll(sep, '/'))
    .filter((url) => (url.startsWith('/_expo/') && page.includes(`="${url}"`)) || ALSO_SAVED.test(url))
  const precache = [
    { url: '/index.html', revision: createHash('md5').update(page).digest('hex') },
    ...urls.map((url) => ({ url, revision: null })),
  ]
  await build({
    entryPoints: ['mobile/service-worker.js'],
    outdir: OUTPUT,
    bundle: true,
    minify: true,
    define: { PRECACHE: JSON.stringify(precache) },
    logLevel: 'error',
  })
}

/** Exports the web app into dist/web, unless it was built from these very sources. */
export async function buildWeb(): Promise<void> {
  const brotliQuality = Number(process.env.BROTLI_QUALITY ?? constants.BROTLI_MAX_QUALITY)
  const stamp = fingerprint(brotliQuality)
  if (existsSync(OUTPUT) && existsSync(STAMP) && readFileSync(STAMP, 'utf8') === stamp) return

  console.error('Building the web app. This takes about a minute.')
  writeFileSync(STAMP, '')
  execSync(`npx expo export --platform web --output-dir ../${OUTPUT}`, {
    cwd: 'mobile',
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  })
  await completePage()
  await buildServiceWorker()
  const compressible = filesIn(OUTPUT).filter((file) => /\.(js|css|svg|ico)$/.test(file))
  await Promise.all(compressible.map((file) => precompress(file, brotliQuality)))
  writeFileSync(STAMP, stamp)
}
