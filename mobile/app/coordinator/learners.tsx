export { LearnersScreen as default } from '@/features/learners/LearnersScreen'
