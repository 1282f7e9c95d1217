import { execFileSync } from 'node:child_process'
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, join, resolve } from 'node:path'
import { expect, test } from '@playwright/test'
import { build } from 'esbuild'
import { spawnListener } from '../backend/test/helpers/process'

let project: string
test.beforeEach(() => void (project = mkdtempSync(join(tmpdir(), 'tandem-package-'))))
test.afterEach(() => rmSync(project, { recursive: true, force: true }))

/** What npm install would do, with links to the declared dependencies in place of minutes of downloading and compiling. */
function installTarball() {
  const packing = ['pack', '--ignore-scripts', '--foreground-scripts=false', '--json', '--pack-destination', project]
  const [{ filename, files }] = JSON.parse(execFileSync('npm', packing, { encoding: 'utf8' }))
  execFileSync('tar', ['-xzf', filename], { cwd: project })
  const folder = join(project, 'package')
  const manifest = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'))
  for (const name of Object.keys(manifest.dependencies)) {
    const link = join(project, 'node_modules', name)
    mkdirSync(dirname(link), { recursive: true })
    symlinkSync(resolve('node_modules', name), link)
  }
  return { folder, manifest, paths: files.map(({ path }) => path) }
}

test('the packed tarball needs only its declared dependencies, and serves the demo outside the checkout', async ({
  page,
}) => {
  const { folder, manifest, paths } = installTarball()
  const shipped = /^(dist\/(tandem\.js|[\w-]+\.worker\.js|web\/.+)|infra\/.+|\.env\.example|package\.json|README\.md)$/
  expect(paths.filter((path) => !shipped.test(path))).toEqual([])
  expect(paths).toEqual(expect.arrayContaining(['.env.example', 'dist/matching.worker.js', 'dist/web/index.html']))
  expect(
    Object.keys(manifest.dependencies).filter((name) => /expo$|^expo-|react|esbuild|^tsx$|^@tandem/.test(name)),
  ).toEqual([])

  // This fails on any import that cannot be found from there, also in a worker that the demo does not start.
  const entryPoints = [join(folder, 'dist/*.js')]
  const external = Object.keys(manifest.dependencies)
  await build({ entryPoints, external, bundle: true, platform: 'node', format: 'esm', outdir: project, write: false })

  const contents = () => readdirSync(folder, { recursive: true })
  const asInstalled = contents()
  const atHome = { HOME: join(project, 'home'), XDG_DATA_HOME: '', DATA_DIR: '', PORT: '0' }
  const demo = await spawnListener([join(folder, manifest.bin.tandem), 'demo'], atHome)
  try {
    await page.goto(demo.url)
    await expect(page.getByText(/Harrowmere/).first()).toBeVisible()
  } finally {
    await demo.stop()
  }
  expect(demo.output()).toContain(`kept in ${atHome.HOME}`)
  expect(contents()).toEqual(asInstalled)
})
