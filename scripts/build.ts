import { buildServer } from './build-server'
import { buildWeb } from './build-web'

await buildServer()
if (!process.argv.includes('--server-only')) await buildWeb()
