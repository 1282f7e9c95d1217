export { GroupLayout as default } from '@/navigation/stacks'
