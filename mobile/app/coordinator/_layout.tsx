export { CoordinatorLayout as default } from '@/features/navigation/CoordinatorLayout'
