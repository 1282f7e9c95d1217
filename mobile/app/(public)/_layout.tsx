export { PublicLayout as default } from '@/navigation/stacks'
