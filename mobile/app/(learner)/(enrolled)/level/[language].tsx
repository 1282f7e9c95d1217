export { LevelScreen as default } from '@/features/onboarding/LevelScreen'
