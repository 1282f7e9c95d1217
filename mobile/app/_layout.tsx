import '../global.css'

export { CrashScreen as ErrorBoundary } from '@/navigation/CrashScreen'
export { RootStack as default } from '@/navigation/stacks'
