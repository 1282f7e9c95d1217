export { EventScreen as default } from '@/features/events/EventScreen'
