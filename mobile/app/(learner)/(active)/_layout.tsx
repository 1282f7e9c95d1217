export { GroupLayout as default } from '@/features/navigation/stacks'
