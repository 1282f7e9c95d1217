export { MatchingScreen as default } from '@/features/matching/MatchingScreen'
