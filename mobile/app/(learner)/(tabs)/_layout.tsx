export { LearnerTabs as default } from '@/navigation/LearnerTabs'
