export { LearnersScreen as default } from '@/features/staff-learners/LearnersScreen'
