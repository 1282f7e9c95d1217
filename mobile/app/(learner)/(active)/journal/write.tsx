export { WriteEntryScreen as default } from '@/features/journal/WriteEntryScreen'
