export { ModerationScreen as default } from '@/features/staff-sheets/ModerationScreen'
