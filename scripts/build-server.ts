import { readFileSync } from 'node:fs'
import { build } from 'esbuild'

/** Bundles the workspaces into dist/. The root package's dependencies stay outside, since npm installs those. */
export async function buildServer(): Promise<void> {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8')) as { dependencies: Record<string, string> }
  await build({
    entryPoints: ['backend/src/cli/tandem.ts', 'backend/src/**/*.worker.ts'],
    entryNames: '[name]',
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
    logLevel: 'error',
  })
}
