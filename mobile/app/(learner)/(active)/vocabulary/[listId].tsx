export { WordListScreen as default } from '@/features/vocabulary/WordListScreen'
