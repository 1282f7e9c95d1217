export { LearnerTabs as default } from '@/features/navigation/LearnerTabs'
