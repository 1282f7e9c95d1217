import { lazyScreen } from '@/navigation/lazyScreen'

export default lazyScreen('NotificationsScreen')
