export { InboxScreen as default } from '@/features/staff-inbox/InboxScreen'
