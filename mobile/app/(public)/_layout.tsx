export { PublicLayout as default } from '@/features/navigation/stacks'
