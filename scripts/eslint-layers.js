import { existsSync, readFileSync, statSync } from 'node:fs'
import { dirname, join, normalize, relative, resolve, sep } from 'node:path'
import ts from 'typescript'

// eslint-plugin-import has similar rules, but its search for circles parses every file again and skips type imports.

const ROOT = resolve(import.meta.dirname, '..')
const ENDINGS = ['', '.web', '.native', '/index'].flatMap((variant) => [`${variant}.ts`, `${variant}.tsx`])

const fromRoot = (path) => relative(ROOT, path).replaceAll(sep, '/')

/** A source's imports from its own workspace, as paths without an ending. */
function importsIn(text, file) {
  return ts.preProcessFile(text).importedFiles.flatMap(({ fileName, pos }) => {
    if (fileName.startsWith('.')) return { path: resolve(dirname(file), fileName), pos }
    return fileName.startsWith('@/') ? { path: join(ROOT, 'mobile/src', fileName.slice(2)), pos } : []
  })
}

/** More than one where a module has a twin for the web. */
const filesAt = (path) =>
  ENDINGS.map((ending) => path + ending)
    .filter(existsSync)
    .map(normalize)

const known = new Map()

function filesImportedBy(file) {
  const changedAt = statSync(file, { throwIfNoEntry: false })?.mtimeMs
  if (changedAt === undefined) return []
  if (known.get(file)?.changedAt !== changedAt) {
    const files = importsIn(readFileSync(file, 'utf8'), file).flatMap(({ path }) => filesAt(path))
    known.set(file, { changedAt, files })
  }
  return known.get(file).files
}

/** A chain of imports from one of `files` to `goal`, if there is one. */
function findChain(files, goal, visited) {
  for (const file of files) {
    if (file === goal) return [file]
    if (visited.has(file)) continue
    const rest = findChain(filesImportedBy(file), goal, visited.add(file))
    if (rest) return [file, ...rest]
  }
}

const noCircle = {
  meta: { type: 'problem', messages: { circle: 'These files import each other in a circle: {{chain}}' } },
  create: (context) => ({
    Program() {
      const { filename, sourceCode } = context
      const visited = new Set()
      for (const { path, pos } of importsIn(sourceCode.text, filename)) {
        const others = filesAt(path).filter((file) => file !== filename)
        const chain = findChain(others, filename, visited)?.map(fromRoot).join(' → ')
        if (chain) context.report({ loc: sourceCode.getLocFromIndex(pos), messageId: 'circle', data: { chain } })
      }
    },
  }),
}

function checkOrder(context, parent, layers) {
  const { filename, sourceCode } = context
  const folderOf = (path) => new RegExp(`^${parent}/([^/.]+)`).exec(fromRoot(path))?.[1]
  const depthOf = (folder) => layers.findIndex((layer) => layer.includes(folder))
  const report = (pos, messageId, data) => context.report({ loc: sourceCode.getLocFromIndex(pos), messageId, data })

  const own = folderOf(filename)
  if (!own) return
  if (depthOf(own) < 0) return report(0, 'unlisted', { parent, own })
  for (const { path, pos } of importsIn(sourceCode.text, filename)) {
    const other = folderOf(path)
    if (other && other !== own && depthOf(other) <= depthOf(own)) report(pos, 'notBelow', { own, other })
  }
}

const order = {
  meta: {
    type: 'problem',
    schema: [{ type: 'object' }],
    messages: {
      unlisted: 'Give {{parent}}/{{own}} a place in layers.js.',
      notBelow: '"{{own}}" cannot import "{{other}}", which is not below it in layers.js.',
    },
  },
  create: (context) => ({
    Program() {
      for (const [parent, layers] of Object.entries(context.options[0])) checkOrder(context, parent, layers)
    },
  }),
}

export default { rules: { order, 'no-circle': noCircle } }
