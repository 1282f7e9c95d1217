export { MatchingScreen as default } from '@/features/staff-matching/MatchingScreen'
