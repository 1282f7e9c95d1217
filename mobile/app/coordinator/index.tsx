export { DashboardScreen as default } from '@/features/staff-dashboard/DashboardScreen'
