// npm runs this after every install in a checkout, where nothing needs building yet. It is also the only script that npm
// runs before it packs a git dependency, and only then was npm started outside this folder.
import { execSync } from 'node:child_process'
import { realpathSync } from 'node:fs'
import { sep } from 'node:path'

const startedIn = realpathSync(process.env.INIT_CWD ?? '.') + sep

if (!startedIn.startsWith(realpathSync('.') + sep)) execSync('npm run -s build', { stdio: 'inherit' })
