import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import { build } from 'esbuild'

/** Bundles the workspaces into dist/. The root package's dependencies stay outside, since npm installs those. */
export async function buildServer(): Promise<void> {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8')) as { dependencies: Record<string, string> }
  const { outputFiles } = await build({
    entryPoints: ['backend/src/cli/tandem.ts', 'backend/src/**/*.worker.ts'],
    entryNames: '[name]',
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
    logLevel: 'error',
    write: false,
  })
  mkdirSync('dist', { recursive: true })
  // A file that is current is left alone, since another test run may be starting it.
  for (const { path, contents } of outputFiles) {
    if (!existsSync(path) || !readFileSync(path).equals(contents)) writeFileSync(path, contents, { mode: 0o755 })
  }
}
