export { OrganisedEventsScreen as default } from '@/features/events/OrganisedEventsScreen'
