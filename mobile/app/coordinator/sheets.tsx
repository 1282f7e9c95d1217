export { ModerationScreen as default } from '@/features/sheets/ModerationScreen'
