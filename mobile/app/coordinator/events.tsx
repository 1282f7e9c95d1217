export { OrganisedEventsScreen as default } from '@/features/staff-events/OrganisedEventsScreen'
