export { LearnScreen as default } from '@/features/home/LearnScreen'
