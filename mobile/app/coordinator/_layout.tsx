export { CoordinatorLayout as default } from '@/navigation/CoordinatorLayout'
